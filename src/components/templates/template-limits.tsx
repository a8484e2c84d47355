import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Template } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { getRehabMin } from '@/domain/incidents/template-changes';

interface TemplateLimitsProps {
  template: Template;
}

export function TemplateLimits({ template }: TemplateLimitsProps): ReactElement {
  const { t } = useTranslation();
  const limits = [
    { key: 'par', minutes: template.parIntervalMin, tone: 'default' },
    { key: 'rehab', minutes: getRehabMin(template), tone: 'default' },
    { key: 'warning', minutes: template.unitTimerWarnMin, tone: 'warning' },
    { key: 'alarm', minutes: template.unitTimerAlarmMin, tone: 'danger' },
  ] as const;

  return (
    <Card className="flex-row flex-wrap p-0">
      {limits.map(({ key, minutes, tone }, index) => (
        <View
          key={key}
          accessible
          className={`w-1/2 justify-between gap-0.5 border-outline px-4 py-3 ${index % 2 === 1 ? 'border-l' : ''} ${index >= 2 ? 'border-t' : ''}`}
        >
          <Text variant="caption" tone="muted" className="font-semibold">
            {t(`templates.limits.${key}`)}
          </Text>
          <Text variant="heading" tone={tone} isTabular>
            {t('templates.minutes', { minutes })}
          </Text>
        </View>
      ))}
    </Card>
  );
}
