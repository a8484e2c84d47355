import { createRecord, updateRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import { getRecord, listRecords } from '@/domain/log/records';
import type { Command, IncidentState } from '@/domain/log/types';
import type { Division } from '@/domain/units/types';
import { getUnitSummary } from '@/domain/units/unit-summary';
import { normalizeName } from '@/lib/normalize-name';

export interface Supervisor {
  /** Null for a supervisor who is not on the roster. */
  memberId: string | null;
  name: string;
}

function getDivisionKey(name: string): string {
  return normalizeName(name).replace(/\s+/g, ' ');
}

export function findDivision(state: IncidentState, name: string): Division | undefined {
  return listRecords(state, 'division').find(
    (division) => getDivisionKey(division.name) === getDivisionKey(name),
  );
}

/** Two devices that create "Floor 2" get the same id. A renamed or removed one keeps its own. */
function deriveDivisionId(state: IncidentState, name: string, attempt = 0): string {
  const id = deriveId(state.incidentId, 'division', getDivisionKey(name), attempt);
  return state.records.division.has(id) ? deriveDivisionId(state, name, attempt + 1) : id;
}

export const createDivision: Command<{ name: string }> = (state, input) => {
  const name = input.name.trim();
  if (name === '' || findDivision(state, name)) return null;
  return {
    kind: 'divisionChanged',
    text: `${name} established`,
    changes: [createRecord(state, 'division', deriveDivisionId(state, name), { name })],
  };
};

export const renameDivision: Command<{ divisionId: string; name: string }> = (state, input) => {
  const division = getRecord(state, 'division', input.divisionId);
  const name = input.name.trim();
  if (!division || name === '' || name === division.name) return null;
  if ((findDivision(state, name) ?? division) !== division) return null;
  return {
    kind: 'divisionChanged',
    text: `${division.name} renamed ${name}`,
    changes: [updateRecord('division', division.id, { name })],
  };
};

export const setSupervisor: Command<{ divisionId: string; supervisor: Supervisor | null }> = (
  state,
  { divisionId, supervisor },
) => {
  const division = getRecord(state, 'division', divisionId);
  const supervisorName = supervisor?.name ?? null;
  const supervisorMemberId = supervisor?.memberId ?? null;
  const isUnchanged =
    division?.supervisorName === supervisorName &&
    division.supervisorMemberId === supervisorMemberId;
  if (!division || isUnchanged) return null;
  return {
    kind: 'divisionChanged',
    text: supervisor
      ? `${supervisor.name} supervises ${division.name}`
      : `${division.name} has no supervisor`,
    changes: [updateRecord('division', divisionId, { supervisorMemberId, supervisorName })],
  };
};

/** The division's units keep their tasks and are listed under no division. */
export const removeDivision: Command<{ divisionId: string }> = (state, { divisionId }, { at }) => {
  const division = getRecord(state, 'division', divisionId);
  if (!division) return null;
  return {
    kind: 'divisionChanged',
    text: `${division.name} removed`,
    changes: [updateRecord('division', divisionId, { deletedAt: at })],
  };
};

export const moveUnitToDivision: Command<{ unitOnSceneId: string; divisionId: string | null }> = (
  state,
  { unitOnSceneId, divisionId },
) => {
  const unit = getUnitSummary(state, unitOnSceneId);
  const division = getRecord(state, 'division', divisionId) ?? null;
  if (!unit || unit.status === 'released' || unit.division?.id === division?.id) return null;
  if (divisionId !== null && !division) return null;
  return {
    kind: 'unitMoved',
    text: division
      ? `${unit.callSign} moved to ${division.name}`
      : `${unit.callSign} left ${unit.division?.name}`,
    changes: [updateRecord('unitOnScene', unit.id, { divisionId })],
  };
};
