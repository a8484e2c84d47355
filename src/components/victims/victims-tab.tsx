import { FlashList } from '@shopify/flash-list';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { listVictims, TRIAGE_LEVELS } from '@/domain/victims/victims';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';

import { TriageTile } from './triage-tile';
import { VictimRow } from './victim-row';
import { VictimSheet } from './victim-sheet';

// Below this height the summary follows the list, which leaves room for one more victim.
const SHORT_WINDOW_HEIGHT = 700;
// Lets the last row scroll clear of the Undo toast.
const LIST_BOTTOM_PADDING = 72;

export function VictimsTab(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isShortWindow = useWindowDimensions().height / useFontScale() < SHORT_WINDOW_HEIGHT;
  const isReadOnly = useIsReadOnly();
  const victims = useIncidentState(listVictims);
  const [isAdding, setIsAdding] = useState(false);
  const [openVictimId, setOpenVictimId] = useState<string | null>(null);
  const openVictim = victims.find(({ id }) => id === openVictimId);
  const transportedCount = victims.filter(({ status }) => status === 'transported').length;

  const summary = (
    <View className="min-h-13 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
      <View className="shrink">
        {!isShortWindow && (
          <Text role="heading" variant="heading">
            {t('victims.title')}
          </Text>
        )}
        <Text variant="detail" tone="muted">
          {t('victims.summary', { count: victims.length, transportedCount })}
        </Text>
      </View>
      {!isReadOnly && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('victims.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
    </View>
  );
  const header = (
    <View className={isShortWindow ? 'pb-2' : 'gap-3 pb-3'}>
      {!isShortWindow && summary}
      <View className={isTablet ? 'flex-row flex-wrap gap-3' : 'flex-row flex-wrap gap-2'}>
        {TRIAGE_LEVELS.map((triage) => (
          <TriageTile key={triage} triage={triage} />
        ))}
      </View>
    </View>
  );

  return (
    <View className="flex-1">
      <FlashList
        data={victims}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{
          flexGrow: 1,
          padding: isTablet ? 16 : 12,
          ...(victims.length > 0 && { paddingBottom: LIST_BOTTOM_PADDING }),
        }}
        ListHeaderComponent={header}
        ListFooterComponent={isShortWindow ? summary : null}
        ListEmptyComponent={
          <EmptyState
            icon={HeartPulse}
            title={t('victims.empty.title')}
            description={t(isReadOnly ? 'victims.empty.readOnly' : 'victims.empty.description')}
          />
        }
        renderItem={({ item }) => (
          <View className="pb-2">
            <VictimRow victim={item} onOpen={() => setOpenVictimId(item.id)} />
          </View>
        )}
      />
      {isAdding && <VictimSheet onClose={() => setIsAdding(false)} />}
      {openVictim && <VictimSheet victim={openVictim} onClose={() => setOpenVictimId(null)} />}
    </View>
  );
}
