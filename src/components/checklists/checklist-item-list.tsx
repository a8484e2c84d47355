import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Checkbox } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import { type ChecklistItem, setChecklistItemChecked } from '@/domain/checklists/checklist-items';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';
import { formatTimeWithSeconds } from '@/lib/time';

interface ChecklistItemListProps {
  /** The id of the checklist or Mayday. */
  ownerId: string;
  items: readonly ChecklistItem[];
  /** Offers Undo. Without it, a second tap still unchecks the item. */
  hasToast?: boolean;
}

export function ChecklistItemList({
  ownerId,
  items,
  hasToast = false,
}: ChecklistItemListProps): ReactElement {
  const { timezone } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  return (
    <View>
      {items.map(({ index, text, checkedAt }) => (
        <Checkbox
          key={index}
          label={text}
          isChecked={checkedAt !== null}
          isDisabled={isReadOnly}
          className="border-t border-outline"
          onChange={(isChecked) =>
            runCommand(
              setChecklistItemChecked,
              { ownerId, itemIndex: index, isChecked },
              { hasToast },
            )
          }
          trailing={
            checkedAt !== null && (
              <Text
                variant="detail"
                tone="muted"
                isTabular
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatTimeWithSeconds(checkedAt, timezone)}
              </Text>
            )
          }
        />
      ))}
    </View>
  );
}
