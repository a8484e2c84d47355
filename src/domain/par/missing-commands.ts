import type { Change } from '@/api/generated/types.gen';
import { createRecord, updateRecord } from '@/domain/log/changes';
import { getRecord } from '@/domain/log/records';
import type { Command, IncidentState, RecordFields } from '@/domain/log/types';
import { buildCrewFields } from '@/domain/safety/crews';
import type { MissingAlert } from '@/domain/safety/open-emergencies';

import { getCurrentPar } from './current-par';
import { findMissingCrew, type MissingCrew } from './missing-crews';
import { buildResultChange, getParResultId } from './par-results';

export type MissingResolution = NonNullable<MissingAlert['resolution']>;

/** Opens the alert at once. The count and the names follow with `updateMissing`. */
export const markMissing: Command<{ crewId: string }> = (state, { crewId }, { at, createId }) => {
  const par = getCurrentPar(state);
  const row = par?.rows.find(({ crew }) => crew.id === crewId);
  if (!par || !row || row.state === 'missing') return null;

  const { crew } = row;
  const lastLocation = [crew.division?.name, crew.taskName].filter(Boolean).join(', ');
  return {
    kind: 'parMissing',
    text: `${crew.name} marked missing${lastLocation ? ` (${lastLocation})` : ''}`,
    changes: [
      buildResultChange(state, par.check.id, crew, {
        state: 'missing',
        at,
        presentCount: null,
        deletedAt: null,
      }),
      createRecord(state, 'missingAlert', createId(), {
        ...buildCrewFields(crew),
        parCheckId: par.check.id,
        openedAt: at,
        expectedCount: crew.headCount,
      }),
    ],
  };
};

/** Writes `fields` to the crew's result in the current PAR, if that result is Missing. */
function buildMissingResultChanges(
  state: IncidentState,
  { crewId }: MissingCrew,
  fields: RecordFields<'parResult'>,
): Change[] {
  const parCheckId = getCurrentPar(state)?.check.id;
  const resultId = parCheckId ? getParResultId(state, parCheckId, crewId) : null;
  const result = getRecord(state, 'parResult', resultId);
  return result?.state === 'missing' ? [updateRecord('parResult', result.id, fields)] : [];
}

export const updateMissing: Command<{
  crewId: string;
  presentCount: number | null;
  missingNames: readonly string[];
}> = (state, { crewId, presentCount, missingNames }) => {
  const crew = findMissingCrew(state, crewId);
  if (!crew) return null;
  const names = missingNames.join(', ');
  if (crew.presentCount === presentCount && crew.missingNames.join(', ') === names) return null;

  const removedNames = crew.missingNames.filter((name) => !missingNames.includes(name));
  const count =
    presentCount === null ? 'count unknown' : `${presentCount} of ${crew.expectedCount} present`;
  return {
    kind: 'missingUpdated',
    text: `${crew.name}: ${count}${names ? `, missing ${names}` : ''}`,
    changes: [
      ...crew.alerts.map(({ id }) =>
        updateRecord('missingAlert', id, {
          presentCount,
          missingNames: [...missingNames],
          removedNames,
        }),
      ),
      ...buildMissingResultChanges(state, crew, { presentCount }),
    ],
  };
};

/** Closes the crew's alerts that this device knows. One that it has not yet seen stays open. */
export const resolveMissing: Command<{ crewId: string; resolution: MissingResolution }> = (
  state,
  { crewId, resolution },
  { at },
) => {
  const crew = findMissingCrew(state, crewId);
  if (!crew) return null;

  const isFound = resolution === 'found';
  const names = crew.missingNames.join(', ');
  const subject = names ? `${names} (${crew.name})` : crew.name;
  return {
    kind: 'missingResolved',
    text: isFound ? `${subject} found` : `${crew.name} was marked missing in error`,
    changes: [
      ...crew.alerts.map(({ id }) =>
        updateRecord('missingAlert', id, { resolvedAt: at, resolution }),
      ),
      // A crew marked in error has not answered yet.
      ...buildMissingResultChanges(state, crew, {
        state: isFound ? 'accounted' : 'pending',
        at: isFound ? at : null,
        presentCount: isFound ? crew.expectedCount : null,
      }),
    ],
  };
};
