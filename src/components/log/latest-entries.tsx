import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { getSeverity, listLatestEntries } from '@/domain/notes/log-items';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useSession } from '@/hooks/use-session';
import { formatTimeWithSeconds } from '@/lib/time';

import { AddNoteSheet } from './add-note-sheet';

const ENTRY_COUNT = 3;
/** The Add note button's width at the default text size. */
const BUTTON_WIDTH = 96;

/** The last few log entries, under the board on a tablet. */
export function LatestEntries(): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().department;
  const fontScale = useFontScale();
  const isReadOnly = useIsReadOnly();
  const entries = useIncidentState((state) => listLatestEntries(state, ENTRY_COUNT));
  const [isAddingNote, setIsAddingNote] = useState(false);

  // The minimum height fits every row, so the board above never moves as the log grows.
  return (
    <Card className="min-h-[126px] gap-1.5 py-3">
      <SectionLabel className="mb-0.5">{t('log.latest')}</SectionLabel>
      {entries.map((entry) => {
        const severity = getSeverity(entry);
        return (
          <View
            key={entry.id}
            className="flex-row gap-3.5"
            style={{ paddingRight: BUTTON_WIDTH * fontScale }}
          >
            <Text isTabular tone="muted">
              {formatTimeWithSeconds(entry.at, timezone)}
            </Text>
            <Text
              numberOfLines={1}
              tone={severity === 'normal' ? 'default' : severity}
              className={severity === 'normal' ? 'flex-1' : 'flex-1 font-semibold'}
            >
              {entry.text}
            </Text>
          </View>
        );
      })}
      {!isReadOnly && (
        <Pressable
          className="absolute right-0 top-0 min-h-13 px-4 pt-2.5"
          onPress={() => setIsAddingNote(true)}
        >
          <Text tone="accent" className="font-semibold">
            {t('log.addNote')}
          </Text>
        </Pressable>
      )}
      {isAddingNote && <AddNoteSheet onClose={() => setIsAddingNote(false)} />}
    </Card>
  );
}
