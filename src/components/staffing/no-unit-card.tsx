import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSize } from '@/components/board/board-layout';
import { CrewLine } from '@/components/board/crew-line';
import { unitCardStyle } from '@/components/board/unit-card-style';
import { listLastNames } from '@/components/board/unit-text';
import { Button } from '@/components/ui/button';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';
import { isInEmergency } from '@/domain/staffing/staffing-commands';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';

import { FormCrewSheet } from './form-crew-sheet';
import { PeopleList } from './people-list';

interface NoUnitCardProps {
  size: CardSize;
}

/** The people who are on scene without a unit, as one card on the board. */
export function NoUnitCard({ size }: NoUnitCardProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const people = useIncidentState(listPeopleWithoutUnit);
  const hasEmergency = useIncidentState((state) =>
    people.some((person) => isInEmergency(state, person)),
  );
  const [isOpen, setIsOpen] = useState(false);
  const [isFormingCrew, setIsFormingCrew] = useState(false);
  const tone = hasEmergency ? 'on-danger' : undefined;
  const countText = t('board.people', { count: people.length });

  function closeSheets(): void {
    setIsFormingCrew(false);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        aria-label={`${t('staffing.noUnit')}, ${countText}`}
        className={unitCardStyle({ size, hasEmergency })}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="heading" tone={tone} className={size === 'regular' ? '' : 'text-lg'}>
          {t('staffing.noUnit')}
        </Text>
        {size === 'regular' && (
          <Text
            variant="subheading"
            tone={tone ?? 'muted'}
            numberOfLines={1}
            className="font-medium"
          >
            {t(hasEmergency ? 'staffing.notAccounted' : 'staffing.needsCrew')}
          </Text>
        )}
        <CrewLine headCount={people.length} details={listLastNames(people)} tone={tone} />
      </Pressable>
      <Sheet
        isOpen={isOpen}
        title={t('staffing.noUnit')}
        subtitle={countText}
        onClose={() => setIsOpen(false)}
        footer={
          !isReadOnly && (
            <Button
              label={t('staffing.crew.title')}
              icon={Users}
              className="flex-1"
              onPress={() => setIsFormingCrew(true)}
            />
          )
        }
      >
        <PeopleList people={people} isEditable={!isReadOnly} />
        {isFormingCrew && (
          <FormCrewSheet
            people={people}
            onDone={closeSheets}
            onClose={() => setIsFormingCrew(false)}
          />
        )}
      </Sheet>
    </>
  );
}
