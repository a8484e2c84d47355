import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import {
  isEvacuationImpliedByDefensive,
  type Strategy,
} from '@/domain/evacuation/evacuation-commands';
import { getOpenEvacuation } from '@/domain/evacuation/open-evacuation';
import { useEmergencyCommands } from '@/hooks/use-emergency-commands';
import { useIncidentState } from '@/hooks/use-incident-state';

import { useEvacuationSummary } from './use-evacuation-summary';

const STRATEGIES: readonly Strategy[] = ['offensive', 'defensive'];

interface StrategySheetProps {
  onClose: () => void;
}

/** Sets the strategy or orders an evacuation. Each option says what it does and acts at once. */
export function StrategySheet({ onClose }: StrategySheetProps): ReactElement {
  const { t } = useTranslation();
  const { setStrategy, orderEvacuation } = useEmergencyCommands();
  const summary = useEvacuationSummary();
  const currentStrategy = useIncidentState((state) => state.incident.strategy);
  const isEvacuationImplied = useIncidentState(isEvacuationImpliedByDefensive);
  const isEvacuating = useIncidentState((state) => getOpenEvacuation(state) !== undefined);

  function renderOption(strategy: Strategy): ReactElement {
    const isSelected = strategy === currentStrategy;
    const isEvacuation = strategy === 'defensive' && !isSelected && isEvacuationImplied;
    const detail = isEvacuation
      ? t('mayday.strategy.defensiveEvacuates')
      : t(`mayday.strategy.${strategy}Detail`);
    return (
      <Pressable
        key={strategy}
        role="radio"
        aria-label={t(`mayday.strategy.${strategy}`)}
        aria-checked={isSelected}
        accessibilityHint={detail}
        className={`min-h-16 justify-center rounded-control border px-4 py-2 ${isSelected ? 'border-accent bg-accent-soft' : 'border-outline bg-surface-raised'}`}
        onPress={() => {
          onClose();
          setStrategy(strategy);
        }}
      >
        <Text variant="subheading" tone={isSelected ? 'accent' : 'default'}>
          {t(`mayday.strategy.${strategy}`)}
        </Text>
        <Text variant="detail" tone={isEvacuation ? 'danger' : 'muted'}>
          {detail}
        </Text>
      </Pressable>
    );
  }

  return (
    <Sheet size="sm" title={t('mayday.strategy.title')} onClose={onClose}>
      <View role="radiogroup" className="gap-2">
        {STRATEGIES.map(renderOption)}
      </View>
      {!isEvacuating && (
        <View className="gap-3 border-t border-outline pt-4">
          <Text variant="detail" tone="muted">
            {`${summary} ${t('mayday.evacuation.notTransmitted')}`}
          </Text>
          <Button
            label={t('mayday.evacuation.confirm')}
            icon={Megaphone}
            variant="danger"
            onPress={() => {
              onClose();
              orderEvacuation();
            }}
          />
        </View>
      )}
    </Sheet>
  );
}
