import { createRecord, updateRecord } from '@/domain/log/changes';
import { isRepeatedTap } from '@/domain/log/repeated-tap';
import type { Command, IncidentState, RecordFields } from '@/domain/log/types';
import { buildParStart } from '@/domain/par/start-par';
import { buildCrewFields, type Crew, findCrew } from '@/domain/safety/crews';
import { getCrewId, listOpenMaydays, type Mayday } from '@/domain/safety/open-emergencies';
import { formatElapsed } from '@/lib/time';

import { getMaydayChecklistItems } from './mayday-checklist';

export type AirLevel = NonNullable<Mayday['air']>;
export type MaydayOutcome = NonNullable<Mayday['outcome']>;
export type MaydayDetails = Pick<RecordFields<'mayday'>, 'who' | 'what' | 'where' | 'air'>;

const AIR_LOG_TEXT: Record<AirLevel, string> = {
  full: 'full',
  threeQuarters: 'three quarters',
  half: 'half',
  quarter: 'a quarter',
  empty: 'out',
};

const OUTCOME_LOG_TEXT: Record<MaydayOutcome, string> = {
  selfRescued: 'got out unaided',
  rescued: 'rescued',
  recovered: 'recovered',
  falseAlarm: 'false alarm',
  duplicate: 'duplicate of another Mayday',
};

function findOpenMayday(state: IncidentState, maydayId: string): Mayday | undefined {
  return listOpenMaydays(state).find(({ id }) => id === maydayId);
}

function describeMayday({ crewName }: Mayday): string {
  return crewName ? `Mayday (${crewName})` : 'Mayday';
}

function describeCrew({ name, division, taskName }: Crew): string {
  return [name, division?.name, taskName].filter(Boolean).join(', ');
}

/** Copies what command knows of `crew` now, because the board changes during a rescue. */
function buildCrewSnapshot(crew: Crew): RecordFields<'mayday'> {
  return {
    ...buildCrewFields(crew),
    crewMemberNames: crew.memberNames,
    lastLocation: crew.division?.name ?? '',
    taskName: crew.taskName,
    timerStartedAt: crew.timerStartedAt,
  };
}

function pickCrewSnapshot(mayday: Mayday): RecordFields<'mayday'> {
  const { unitOnSceneId, crewMembershipId, crewName, crewMemberNames } = mayday;
  const { lastLocation, taskName, timerStartedAt } = mayday;
  return {
    unitOnSceneId,
    crewMembershipId,
    crewName,
    crewMemberNames,
    lastLocation,
    taskName,
    timerStartedAt,
  };
}

/** Logs a Mayday and supersedes the open PAR. It needs no detail: `input` may be empty. */
export const declareMayday: Command<{ crewId?: string; who?: readonly string[] }> = (
  state,
  { crewId, who = [] },
  { at, createId, deviceTime, member },
) => {
  const crew = findCrew(state, crewId);
  const isAlreadyDeclared = listOpenMaydays(state).some(
    (mayday) =>
      mayday.createdByMemberId === member.id &&
      getCrewId(mayday) === (crew?.id ?? null) &&
      isRepeatedTap(state, mayday.createdByEntryId, deviceTime),
  );
  if (isAlreadyDeclared) return null;

  const parChanges = buildParStart(state, { id: createId(), reason: 'mayday', startedAt: at });
  const declaration = crew ? `MAYDAY declared: ${describeCrew(crew)}` : 'MAYDAY declared';
  return {
    kind: 'maydayDeclared',
    text: parChanges.length > 0 ? `${declaration}. PAR started` : declaration,
    changes: [
      createRecord(state, 'mayday', createId(), {
        ...(crew && buildCrewSnapshot(crew)),
        declaredAt: at,
        who: [...who],
        checklistItems: getMaydayChecklistItems(state),
      }),
      ...parChanges,
    ],
  };
};

export const setMaydayCrew: Command<{ maydayId: string; crewId: string }> = (state, input) => {
  const mayday = findOpenMayday(state, input.maydayId);
  const crew = findCrew(state, input.crewId);
  if (!mayday || !crew || getCrewId(mayday) === crew.id) return null;

  const replacedCrewId = getCrewId(mayday);
  if (replacedCrewId === null) {
    // The first crew named keeps the Mayday. Another device's different crew gets its own.
    const change = updateRecord('mayday', mayday.id, buildCrewSnapshot(crew));
    return {
      kind: 'maydayUpdated',
      text: `Mayday is from ${describeCrew(crew)}`,
      changes: [mayday.fieldWrites.crewName ? change : { ...change, isInitial: true }],
    };
  }
  return {
    kind: 'maydayUpdated',
    text: `${describeMayday(mayday)} corrected to ${describeCrew(crew)}`,
    changes: [
      updateRecord('mayday', mayday.id, {
        ...buildCrewSnapshot(crew),
        replacedCrewId,
        who: mayday.who.filter((name) => !mayday.crewMemberNames.includes(name)),
        removedNames: mayday.crewMemberNames,
        // A resolution that this device has not seen was for the replaced crew.
        resolvedAt: null,
        outcome: null,
      }),
    ],
  };
};

/** Writes only the details that differ, so two devices can each add one. */
export const updateMayday: Command<{ maydayId: string } & MaydayDetails> = (
  state,
  { maydayId, who, what, where, air },
) => {
  const mayday = findOpenMayday(state, maydayId);
  if (!mayday) return null;

  const fields: RecordFields<'mayday'> = {};
  const clauses: string[] = [];
  if (who !== undefined && who.join() !== mayday.who.join()) {
    fields.who = who;
    fields.removedNames = mayday.who.filter((name) => !who.includes(name));
    clauses.push(`who: ${who.join(', ') || 'unknown'}`);
  }
  if (what !== undefined && what !== mayday.what) {
    fields.what = what;
    clauses.push(`what: ${what || 'unknown'}`);
  }
  if (where !== undefined && where !== mayday.where) {
    fields.where = where;
    clauses.push(`where: ${where || 'unknown'}`);
  }
  if (air !== undefined && air !== mayday.air) {
    fields.air = air;
    clauses.push(`air: ${air ? AIR_LOG_TEXT[air] : 'unknown'}`);
  }
  if (clauses.length === 0) return null;

  return {
    kind: 'maydayUpdated',
    text: `${describeMayday(mayday)}, ${clauses.join('; ')}`,
    changes: [updateRecord('mayday', maydayId, fields)],
  };
};

/** Restates the crew, so the outcome never applies to one that another device has named. */
export const resolveMayday: Command<{ maydayId: string; outcome: MaydayOutcome }> = (
  state,
  { maydayId, outcome },
  { at },
) => {
  const mayday = findOpenMayday(state, maydayId);
  if (!mayday) return null;
  const duration = formatElapsed(Date.parse(at) - Date.parse(mayday.declaredAt));
  return {
    kind: 'maydayResolved',
    text: `${describeMayday(mayday)} resolved after ${duration}: ${OUTCOME_LOG_TEXT[outcome]}`,
    changes: [
      updateRecord('mayday', maydayId, { ...pickCrewSnapshot(mayday), resolvedAt: at, outcome }),
    ],
  };
};
