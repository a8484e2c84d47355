import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesName, MAX_NAME_LENGTH } from '@/components/staffing/person-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/form';
import { SearchInput } from '@/components/ui/input/search-input';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import {
  removeDivision,
  setSupervisor,
  type Supervisor,
} from '@/domain/divisions/division-commands';
import { listSupervisorCandidates } from '@/domain/divisions/supervisor-candidates';
import type { Division } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSettings } from '@/hooks/use-settings';
import { joinDetails } from '@/lib/join-details';
import { formatMemberName } from '@/lib/member-name';

import { DivisionNameSheet } from './division-name-sheet';

const MAX_ROW_COUNT = 40;

interface DivisionSheetProps {
  division: Division;
  onClose: () => void;
}

export function DivisionSheet({ division, onClose }: DivisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const state = useIncidentState((value) => value);
  const members = useSettings((settings) => settings.members);
  const [search, setSearch] = useState('');
  const [isRenaming, setIsRenaming] = useState(false);
  const divisionId = division.id;
  const typedName = search.trim();
  const candidates = listSupervisorCandidates(state, members, divisionId)
    .filter(({ name }) => matchesName(name, search))
    .slice(0, MAX_ROW_COUNT);

  function chooseSupervisor(supervisor: Supervisor | null): void {
    runCommand(setSupervisor, { divisionId, supervisor });
    onClose();
  }

  function removeAndClose(): void {
    runCommand(removeDivision, { divisionId });
    onClose();
  }

  return (
    <Sheet
      title={division.name}
      subtitle={
        division.supervisorName
          ? t('divisions.supervisedBy', { name: division.supervisorName })
          : undefined
      }
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('divisions.remove')}
            icon={Trash}
            variant="destructive"
            className="flex-1"
            onPress={removeAndClose}
          />
          <Button
            label={t('divisions.rename')}
            icon={Pencil}
            variant="secondary"
            className="flex-1"
            onPress={() => setIsRenaming(true)}
          />
        </>
      }
    >
      <Field label={t('divisions.supervisor')}>
        <SearchInput
          label={t('staffing.checkIn.search')}
          value={search}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setSearch}
        />
      </Field>
      <Card className="p-0">
        {candidates.map((candidate, index) => (
          <ListRow
            key={candidate.key}
            title={candidate.name}
            subtitle={joinDetails(candidate.rank, candidate.callSign)}
            trailing={null}
            isSelected={
              candidate.memberId !== null && candidate.memberId === division.supervisorMemberId
            }
            hasDivider={index > 0}
            className="min-h-13 py-1.5"
            onPress={() =>
              chooseSupervisor({ memberId: candidate.memberId, name: formatMemberName(candidate) })
            }
          />
        ))}
        <ListRow
          title={
            typedName ? t('divisions.useName', { name: typedName }) : t('divisions.noSupervisor')
          }
          tone="accent"
          trailing={null}
          hasDivider={candidates.length > 0}
          onPress={() => chooseSupervisor(typedName ? { memberId: null, name: typedName } : null)}
        />
      </Card>
      {isRenaming && <DivisionNameSheet division={division} onClose={() => setIsRenaming(false)} />}
    </Sheet>
  );
}
