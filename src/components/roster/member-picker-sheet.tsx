import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Member } from '@/api/generated';
import { NoMatches } from '@/components/settings/no-matches';
import { useScrollReset } from '@/components/settings/use-scroll-reset';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { SearchInput } from '@/components/ui/input/search-input';
import { Sheet } from '@/components/ui/sheet';

import { useRoster } from './use-roster';

interface MemberPickerSheetProps {
  title: string;
  selectedIds: readonly string[];
  capacity?: number;
  /** The unit that a member is already on, by member id. */
  callSignsByMemberId?: ReadonlyMap<string, string>;
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

export function MemberPickerSheet({
  title,
  selectedIds,
  capacity,
  callSignsByMemberId,
  onChange,
  onClose,
}: MemberPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const listRef = useScrollReset<Member>(search);
  // The initial selection sorts first. Later changes do not reorder rows under a finger.
  const [initialIds] = useState(() => new Set(selectedIds));
  const activeMembers = useRoster(search).filter(({ isActive }) => isActive);
  const members = [
    ...activeMembers.filter(({ id }) => initialIds.has(id)),
    ...activeMembers.filter(({ id }) => !initialIds.has(id)),
  ];
  const count = selectedIds.length;
  const isFull = capacity !== undefined && count >= capacity;

  return (
    <Sheet
      title={title}
      subtitle={
        capacity === undefined
          ? t('roster.picker.selectedCount', { count })
          : t('roster.picker.seatCount', { count, capacity })
      }
      size="sm"
      isScrollable={false}
      onClose={onClose}
      footer={<Button label={t('common.done')} className="flex-1" onPress={onClose} />}
    >
      <View className="px-5 pb-2">
        <SearchInput label={t('roster.search')} value={search} onChangeText={setSearch} />
      </View>
      <View className="h-[440px] shrink">
        <FlashList
          ref={listRef}
          data={members}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { id, name, rank } }) => {
            const isChecked = selectedIds.includes(id);
            const callSign = isChecked ? undefined : callSignsByMemberId?.get(id);
            return (
              <Checkbox
                label={name}
                description={rank}
                isChecked={isChecked}
                isDisabled={isFull && !isChecked}
                trailing={callSign && <Badge label={callSign} className="max-w-36" />}
                className="px-5"
                onChange={() =>
                  onChange(
                    isChecked
                      ? selectedIds.filter((otherId) => otherId !== id)
                      : [...selectedIds, id],
                  )
                }
              />
            );
          }}
          ListEmptyComponent={NoMatches}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
        />
      </View>
    </Sheet>
  );
}
