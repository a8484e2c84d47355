import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/form';
import { moveUnitToDivision } from '@/domain/divisions/division-commands';
import { listRecords } from '@/domain/log/records';
import type { UnitSummary } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

interface DivisionChoiceProps {
  unit: UnitSummary;
}

export function DivisionChoice({ unit }: DivisionChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const divisions = useIncidentState((state) => listRecords(state, 'division'));
  if (divisions.length === 0) return null;

  const options = [...divisions, { id: null, name: t('board.group.unassigned') }];
  return (
    <Field label={t('divisions.division')}>
      <View
        role="radiogroup"
        aria-label={t('divisions.division')}
        className="flex-row flex-wrap gap-2"
      >
        {options.map(({ id, name }) => (
          <Chip
            key={id ?? ''}
            label={name}
            isSelected={id === (unit.division?.id ?? null)}
            onPress={() =>
              runCommand(moveUnitToDivision, { unitOnSceneId: unit.id, divisionId: id })
            }
          />
        ))}
      </View>
    </Field>
  );
}
