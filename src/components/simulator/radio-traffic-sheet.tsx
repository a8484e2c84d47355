import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listDeliveredEvents } from '@/domain/simulator/script';
import { useIncidentState } from '@/hooks/use-incident-state';
import { formatElapsed } from '@/lib/time';

interface RadioTrafficSheetProps {
  onClose: () => void;
}

/** Every transmission so far, newest first, for a trainee who missed one. */
export function RadioTrafficSheet({ onClose }: RadioTrafficSheetProps): ReactElement {
  const { t } = useTranslation();
  const events = useIncidentState(listDeliveredEvents);
  const startedAt = useIncidentState(({ incident }) => Date.parse(incident.startedAt));
  return (
    <Sheet title={t('simulator.radio.title')} onClose={onClose}>
      {[...events].reverse().map(({ id, deliveredAt, speaker, message, isUrgent }) => (
        <View key={id} className="flex-row gap-4">
          <Text tone="muted" isTabular>
            {formatElapsed(Date.parse(deliveredAt) - startedAt)}
          </Text>
          <View className="flex-1">
            <Text tone={isUrgent ? 'danger' : 'default'} className="font-semibold">
              {speaker}
            </Text>
            <Text tone={isUrgent ? 'danger' : 'default'}>{message}</Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
