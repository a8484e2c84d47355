import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardGrid } from '@/components/common/card-grid';
import { SectionLabel } from '@/components/ui/section-label';
import type { ParRow } from '@/domain/par/current-par';
import { type Crew, CREW_GROUPS } from '@/domain/safety/crews';
import { useEmergencyPanel } from '@/hooks/use-emergency-panel';

import { CorrectAnswerSheet } from './correct-answer-sheet';
import { AnsweredRow, PendingRow } from './par-crew-row';

interface ParCrewListProps {
  rows: readonly ParRow[];
  isOverdue: boolean;
  columnCount: number;
}

export function ParCrewList({ rows, isOverdue, columnCount }: ParCrewListProps): ReactElement {
  const { t } = useTranslation();
  const setMissingCrewId = useEmergencyPanel((state) => state.setMissingCrewId);
  const [correctedCrew, setCorrectedCrew] = useState<Crew | null>(null);

  function renderRow(row: ParRow): ReactElement {
    const { crew, state } = row;
    if (state === 'pending') return <PendingRow key={crew.id} row={row} isOverdue={isOverdue} />;
    return (
      <AnsweredRow
        key={crew.id}
        row={row}
        onPress={() => (state === 'missing' ? setMissingCrewId(crew.id) : setCorrectedCrew(crew))}
      />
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
      {correctedCrew && (
        <CorrectAnswerSheet crew={correctedCrew} onClose={() => setCorrectedCrew(null)} />
      )}
    </>
  );
}
