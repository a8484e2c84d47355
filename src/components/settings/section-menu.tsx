import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useLayout } from '@/hooks/use-layout';

import { SETTINGS_GROUPS } from './types';
import { useSettingsSections } from './use-settings-sections';

interface SectionMenuProps {
  selectedSectionId?: string;
  onSelect: (sectionId: string) => void;
}

export function SectionMenu({ selectedSectionId, onSelect }: SectionMenuProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const sections = useSettingsSections();

  return (
    <View role="navigation" aria-label={t('settings.title')} className="gap-4">
      {SETTINGS_GROUPS.map((group) => (
        <View key={group} className="gap-2">
          <SectionLabel>{t(`settings.groups.${group}`)}</SectionLabel>
          <Card className="p-0">
            {sections
              .filter((section) => section.group === group)
              .map(({ id, labelKey, icon }, index) => (
                <ListRow
                  key={id}
                  title={t(labelKey)}
                  icon={icon}
                  trailing={isTablet ? null : undefined}
                  hasDivider={index > 0}
                  isSelected={id === selectedSectionId}
                  className="min-h-13"
                  onPress={() => onSelect(id)}
                />
              ))}
          </Card>
        </View>
      ))}
    </View>
  );
}
