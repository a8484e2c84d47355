import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { EntryGroup } from '@/domain/log/entry-kinds';

interface LogFilterProps {
  groups: readonly EntryGroup[];
  selectedGroup: EntryGroup | null;
  onSelect: (group: EntryGroup | null) => void;
}

export function LogFilter({ groups, selectedGroup, onSelect }: LogFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="flex-1">
      <View role="radiogroup" aria-label={t('log.filter.label')} className="flex-row gap-2">
        {[null, ...groups].map((group) => (
          <Chip
            key={group ?? 'all'}
            label={group ? t(`log.groups.${group}`) : t('log.filter.all')}
            isSelected={group === selectedGroup}
            className={group === selectedGroup ? undefined : 'bg-surface'}
            onPress={() => onSelect(group)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
