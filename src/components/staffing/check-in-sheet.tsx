import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/form';
import { Icon } from '@/components/ui/icon';
import { SearchInput } from '@/components/ui/input/search-input';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { listPeople, listPeopleWithoutUnit } from '@/domain/staffing/people';
import type { PersonInput } from '@/domain/staffing/person-changes';
import { checkInPerson, isInEmergency, movePerson } from '@/domain/staffing/staffing-commands';
import type { UnitSummary } from '@/domain/units/types';
import { getPersonUnit } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSettings } from '@/hooks/use-settings';

import { matchesName, MAX_NAME_LENGTH } from './person-text';

// A long roster is narrowed by typing, not by scrolling.
const MAX_ROW_COUNT = 40;

interface Candidate {
  id: string;
  title: string;
  subtitle?: string;
  /** Omitted for a person who is listed only to prevent a second check-in. */
  onPress?: () => void;
}

interface CandidateListProps {
  label: string;
  candidates: readonly Candidate[];
}

function CandidateList({ label, candidates }: CandidateListProps): ReactElement | null {
  const { t } = useTranslation();
  const hiddenCount = candidates.length - MAX_ROW_COUNT;
  if (candidates.length === 0) return null;
  return (
    <Field
      label={label}
      hint={hiddenCount > 0 ? t('staffing.checkIn.more', { count: hiddenCount }) : undefined}
    >
      <Card className="p-0">
        {candidates.slice(0, MAX_ROW_COUNT).map(({ id, ...row }, index) => (
          <ListRow
            key={id}
            {...row}
            trailing={row.onPress ? <Icon as={Plus} tone="accent" /> : null}
            hasDivider={index > 0}
            className="min-h-13 py-1.5"
          />
        ))}
      </Card>
    </Field>
  );
}

interface CheckInSheetProps {
  /** The unit that the person joins, or null to check in with no unit. */
  unit: UnitSummary | null;
  onDone: () => void;
  onClose: () => void;
}

export function CheckInSheet({ unit, onDone, onClose }: CheckInSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const state = useIncidentState((value) => value);
  const members = useSettings((settings) => settings.members);
  const [search, setSearch] = useState('');
  const typedName = search.trim();
  const unitOnSceneId = unit?.id ?? null;

  function checkIn(person: PersonInput): void {
    if (runCommand(checkInPerson, { person, unitOnSceneId })) onDone();
  }

  const presentMemberIds = new Set(listPeople(state).map((person) => person.memberId));
  const absentMembers = members
    .filter(
      ({ id, name, isActive }) =>
        isActive && matchesName(name, search) && !presentMemberIds.has(id),
    )
    .map((member) => ({
      id: member.id,
      title: member.name,
      subtitle: member.rank,
      onPress: () => checkIn(member),
    }));

  // People on other units are offered only by name, which keeps the usual choices at the top.
  const movablePeople = (typedName ? listPeople(state) : listPeopleWithoutUnit(state))
    .filter(
      (person) =>
        matchesName(person.name, search) &&
        !unit?.crew.includes(person) &&
        !isInEmergency(state, person),
    )
    .map((person) => ({
      id: person.id,
      title: person.name ?? t('staffing.unnamed'),
      subtitle: getPersonUnit(state, person)?.callSign ?? t('staffing.noUnit'),
      onPress: unit
        ? () => runCommand(movePerson, { personId: person.id, unitOnSceneId }) && onDone()
        : undefined,
    }));

  return (
    <Sheet
      title={
        unit
          ? t('staffing.checkIn.titleForUnit', { callSign: unit.callSign })
          : t('staffing.checkIn.title')
      }
      subtitle={unit ? undefined : t('staffing.checkIn.subtitle')}
      onClose={onClose}
      footer={
        (typedName !== '' || unit !== null) && (
          <Button
            label={
              typedName
                ? t('staffing.checkIn.guest', { name: typedName })
                : t('staffing.checkIn.unnamed')
            }
            icon={UserPlus}
            variant="secondary"
            className="flex-1"
            onPress={() => checkIn({ name: typedName || null })}
          />
        )
      }
    >
      <SearchInput
        label={t('staffing.checkIn.search')}
        value={search}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setSearch}
      />
      {(unit !== null || typedName !== '') && (
        <CandidateList label={t('staffing.checkIn.onIncident')} candidates={movablePeople} />
      )}
      <CandidateList label={t('staffing.checkIn.roster')} candidates={absentMembers} />
    </Sheet>
  );
}
