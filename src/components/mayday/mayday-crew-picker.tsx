import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { type Crew, CREW_GROUPS, listCrews } from '@/domain/safety/crews';
import { useIncidentState } from '@/hooks/use-incident-state';

interface MaydayCrewPickerProps {
  onSelect: (crewId: string) => void;
}

/** Everyone on scene, hazard zone first, each one tap away. */
export function MaydayCrewPicker({ onSelect }: MaydayCrewPickerProps): ReactElement {
  const { t } = useTranslation();
  const crews = useIncidentState(listCrews);

  function renderCrew({ id, name, group, division, taskName, lastNames }: Crew): ReactElement {
    const borderClassName =
      group === 'hazardZone' ? 'border-2 border-danger-solid' : 'border border-outline';
    return (
      <Pressable
        key={id}
        aria-label={t('mayday.calledBy', { name })}
        className={`min-h-16 w-[48.5%] justify-center rounded-control bg-surface-raised px-3 py-1.5 ${borderClassName}`}
        onPress={() => onSelect(id)}
      >
        <Text variant="heading" numberOfLines={2} className="text-[18px]">
          {name}
        </Text>
        {group !== 'noUnit' && (
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {division?.name ?? (taskName || lastNames.join(', '))}
          </Text>
        )}
      </Pressable>
    );
  }

  if (crews.length === 0) return <Text tone="muted">{t('mayday.noCrews')}</Text>;
  return (
    <>
      {CREW_GROUPS.filter((group) => crews.some((crew) => crew.group === group)).map((group) => (
        <View key={group} className="gap-2">
          <SectionLabel>{t(`par.groups.${group}`)}</SectionLabel>
          <View className="flex-row flex-wrap justify-between gap-y-2">
            {crews.filter((crew) => crew.group === group).map(renderCrew)}
          </View>
        </View>
      ))}
    </>
  );
}
