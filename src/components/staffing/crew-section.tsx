import Split from 'lucide-react-native/icons/split';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/form';
import type { UnitSummary } from '@/domain/units/types';

import { CheckInSheet } from './check-in-sheet';
import { FormCrewSheet } from './form-crew-sheet';
import { PeopleList } from './people-list';

interface CrewSectionProps {
  unit: UnitSummary;
  isEditable: boolean;
}

export function CrewSection({ unit, isEditable }: CrewSectionProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'checkIn' | 'split' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Field label={t('staffing.crewCount', { count: unit.headCount })}>
      <PeopleList people={unit.crew} isEditable={isEditable} />
      {isEditable && (
        <View className="flex-row gap-2 pt-0.5">
          <Button
            label={t('staffing.addPerson')}
            icon={UserPlus}
            variant="outline"
            className="flex-1 px-2"
            onPress={() => setOpenSheet('checkIn')}
          />
          {unit.headCount > 1 && unit.emergency === null && (
            <Button
              label={t('staffing.splitCrew')}
              icon={Split}
              variant="outline"
              className="flex-1 px-2"
              onPress={() => setOpenSheet('split')}
            />
          )}
        </View>
      )}
      {openSheet === 'checkIn' && (
        <CheckInSheet unit={unit} onDone={closeSheet} onClose={closeSheet} />
      )}
      {openSheet === 'split' && <FormCrewSheet people={unit.crew} onClose={closeSheet} />}
    </Field>
  );
}
