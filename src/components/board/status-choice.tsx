import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/form';
import { canSetStatus, type SettableStatus, setUnitStatus } from '@/domain/units/set-unit-status';
import type { UnitSummary } from '@/domain/units/types';
import { useRunCommand } from '@/hooks/use-run-command';

const ARRIVING_STATUSES: readonly SettableStatus[] = ['enroute', 'onScene', 'staged'];
const ARRIVED_STATUSES: readonly SettableStatus[] = ['available', 'staged', 'rehab', 'enroute'];

interface StatusChoiceProps {
  unit: UnitSummary;
  onDone: () => void;
}

export function StatusChoice({ unit, onDone }: StatusChoiceProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const statuses = unit.status === 'enroute' ? ARRIVING_STATUSES : ARRIVED_STATUSES;

  function getHint(): string | undefined {
    if (unit.emergency) return t('board.sheet.cannotRelease');
    return unit.task ? t('board.sheet.endsTask', { task: unit.task.name }) : undefined;
  }

  return (
    <Field label={t('board.sheet.status')} hint={getHint()}>
      <View
        role="radiogroup"
        aria-label={t('board.sheet.status')}
        className="flex-row flex-wrap gap-2"
      >
        {statuses.map((status) => (
          <Chip
            key={status}
            label={t(`board.status.${status}`)}
            isSelected={status === unit.status}
            isDisabled={!canSetStatus(unit, status)}
            className="grow px-2"
            onPress={() => {
              runCommand(setUnitStatus, { unitOnSceneId: unit.id, status });
              onDone();
            }}
          />
        ))}
      </View>
    </Field>
  );
}
