import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { Person } from '@/domain/units/types';

import { PersonSheet } from './person-sheet';

interface PeopleListProps {
  people: readonly Person[];
  isEditable: boolean;
}

export function PeopleList({ people, isEditable }: PeopleListProps): ReactElement | null {
  const { t } = useTranslation();
  const [openPersonId, setOpenPersonId] = useState<string | null>(null);
  const openPerson = people.find(({ id }) => id === openPersonId);
  if (people.length === 0) return null;

  return (
    <Card className="p-0">
      {people.map((person, index) => (
        <ListRow
          key={person.id}
          title={person.name ?? t('staffing.unnamed')}
          subtitle={person.rank ?? undefined}
          hasDivider={index > 0}
          className="min-h-13 py-1.5"
          onPress={isEditable ? () => setOpenPersonId(person.id) : undefined}
        />
      ))}
      {openPerson && <PersonSheet person={openPerson} onClose={() => setOpenPersonId(null)} />}
    </Card>
  );
}
