import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardGrid } from '@/components/common/card-grid';
import { SectionLabel } from '@/components/ui/section-label';
import { markAccounted } from '@/domain/par/answer-par';
import type { ParRow } from '@/domain/par/current-par';
import { type Crew, CREW_GROUPS } from '@/domain/safety/crews';
import { useEmergencyCommands } from '@/hooks/use-emergency-commands';
import { useEmergencyPanel } from '@/hooks/use-emergency-panel';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';

import { CorrectAnswerSheet } from './correct-answer-sheet';
import { AnsweredRow, type ParRowActions, PendingRow } from './par-crew-row';

interface ParCrewListProps {
  rows: readonly ParRow[];
  isOverdue: boolean;
  columnCount: number;
}

interface CrewGroupsProps extends ParCrewListProps {
  actions?: ParRowActions;
}

function CrewGroups({ rows, isOverdue, columnCount, actions }: CrewGroupsProps): ReactElement {
  const { t } = useTranslation();

  function renderRow(row: ParRow): ReactElement {
    return row.state === 'pending' ? (
      <PendingRow key={row.crew.id} row={row} isOverdue={isOverdue} actions={actions} />
    ) : (
      <AnsweredRow key={row.crew.id} row={row} actions={actions} />
    );
  }

  return (
    <>
      {CREW_GROUPS.filter((group) => rows.some((row) => row.group === group)).map((group) => (
        <View key={group} className="gap-2">
          <SectionLabel>{t(`par.groups.${group}`)}</SectionLabel>
          <CardGrid columnCount={columnCount}>
            {rows.filter((row) => row.group === group).map(renderRow)}
          </CardGrid>
        </View>
      ))}
    </>
  );
}

/** Its hooks need a session, which the viewer of a shared dashboard does not have. */
function WritableCrewGroups(props: ParCrewListProps): ReactElement {
  const runCommand = useRunCommand();
  const { markMissing } = useEmergencyCommands();
  const setMissingCrewId = useEmergencyPanel((state) => state.setMissingCrewId);
  const [correctedCrew, setCorrectedCrew] = useState<Crew | null>(null);
  const actions: ParRowActions = {
    markMissing,
    markAccounted: (crewId) => runCommand(markAccounted, { crewId }),
    openAnswer: ({ crew, state }) =>
      state === 'missing' ? setMissingCrewId(crew.id) : setCorrectedCrew(crew),
  };
  return (
    <>
      <CrewGroups {...props} actions={actions} />
      {correctedCrew && (
        <CorrectAnswerSheet crew={correctedCrew} onClose={() => setCorrectedCrew(null)} />
      )}
    </>
  );
}

export function ParCrewList(props: ParCrewListProps): ReactElement {
  return useIsReadOnly() ? <CrewGroups {...props} /> : <WritableCrewGroups {...props} />;
}
