import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Template } from '@/api/generated/types.gen';
import { CardGrid } from '@/components/common/card-grid';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SkeletonList } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFontScale } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';
import { useSettingsStatus } from '@/hooks/use-settings-status';

import { CATEGORY_ICONS } from './category-icons';
import { useActiveTemplates } from './use-active-templates';

/** Larger text would break a word such as "Commercial", so the grid loses a column. */
const MAX_FULL_GRID_FONT_SCALE = 1.05;

interface TemplateGridProps {
  onSelect: (template: Template) => void;
}

export function TemplateGrid({ onSelect }: TemplateGridProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const columnCount = (isTablet ? 3 : 2) - (useFontScale() > MAX_FULL_GRID_FONT_SCALE ? 1 : 0);
  const templates = useActiveTemplates();
  const status = useSettingsStatus();

  if (templates.length === 0) {
    return status === 'loading' ? (
      <SkeletonList rowCount={2} />
    ) : (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t('incidents.new.noTemplates')}
        description={t('incidents.new.noTemplatesDescription')}
      />
    );
  }

  return (
    <CardGrid columnCount={columnCount}>
      {templates.map((template) => (
        <Card
          key={template.id}
          aria-label={t('incidents.new.start', { type: template.incidentType })}
          onPress={() => onSelect(template)}
          className={`grow flex-row items-center gap-2.5 bg-surface-raised px-3 ${isTablet ? 'min-h-[72px] py-2' : 'min-h-14 py-1.5'}`}
        >
          <Icon as={CATEGORY_ICONS[template.category]} size={24} tone="danger" />
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={3}>
              {template.incidentType}
            </Text>
            {isTablet && (
              <Text variant="detail" tone="muted">
                {t('incidents.new.parInterval', { count: template.parIntervalMin })}
              </Text>
            )}
          </View>
        </Card>
      ))}
    </CardGrid>
  );
}
