import type { BaseRecord, IncidentState } from '@/domain/log/types';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import type { Division, Person, UnitSummary } from '@/domain/units/types';
import { listUnitsOnScene } from '@/domain/units/unit-summary';
import { formatMemberName, getLastName } from '@/lib/member-name';

export type CrewGroup = 'hazardZone' | 'outside' | 'noTask' | 'noUnit';

/** The order in which a PAR calls crews. */
export const CREW_GROUPS: readonly CrewGroup[] = ['hazardZone', 'outside', 'noTask', 'noUnit'];

/** Whoever answers a PAR or calls a Mayday: a unit on scene, or one person with no unit. */
export interface Crew {
  id: string;
  name: string;
  group: CrewGroup;
  headCount: number;
  /** Radio names ("FF Kim") of the members whose name is known. Unique within the crew. */
  memberNames: string[];
  lastNames: string[];
  division: Division | null;
  taskName: string;
  timerStartedAt: string | null;
  /** Null for a person with no unit. */
  arrivedAt: string | null;
  /** When the log recorded the crew as present, in epoch milliseconds. */
  presentSince: number;
  /** When its latest member joined, in epoch milliseconds. */
  lastJoinTime: number;
}

export interface CrewFields {
  unitOnSceneId: string | null;
  crewMembershipId: string | null;
  crewName: string;
}

function getLatestWriteTime(record: BaseRecord | undefined, fields: readonly string[]): number {
  const writeTimes = fields.map((field) => Date.parse(record?.fieldWrites[field]?.at ?? '') || 0);
  return Math.max(...writeTimes);
}

function getJoinTime(person: Person): number {
  return getLatestWriteTime(person, ['unitOnSceneId', 'checkedOutAt']);
}

function listMemberNames(people: readonly Person[]): Pick<Crew, 'memberNames' | 'lastNames'> {
  const members = people.flatMap(({ name, rank }) =>
    name ? [{ name, radioName: formatMemberName({ name, rank }) }] : [],
  );
  const memberNames = members.map(({ name, radioName }) =>
    members.filter((member) => member.radioName === radioName).length > 1 ? name : radioName,
  );
  return {
    memberNames: [...new Set(memberNames)],
    lastNames: members.map(({ name }) => getLastName(name)),
  };
}

function getUnitGroup(unit: UnitSummary): CrewGroup {
  if (unit.isInHazardZone) return 'hazardZone';
  return unit.task ? 'outside' : 'noTask';
}

function buildUnitCrew(state: IncidentState, unit: UnitSummary): Crew {
  const record = state.records.unitOnScene.get(unit.id);
  return {
    id: unit.id,
    name: unit.callSign,
    group: getUnitGroup(unit),
    headCount: unit.headCount,
    ...listMemberNames(unit.crew),
    division: unit.division,
    taskName: unit.task?.name ?? '',
    timerStartedAt: unit.timerStartedAt,
    arrivedAt: record?.arrivedAt ?? null,
    presentSince: getLatestWriteTime(record, ['callSign', 'arrivedAt', 'releasedAt']),
    lastJoinTime: Math.max(0, ...unit.crew.map(getJoinTime)),
  };
}

function buildPersonCrew(person: Person): Crew {
  const names = listMemberNames([person]);
  return {
    id: person.id,
    // Crew names become log text, which is always in English.
    name: names.memberNames[0] ?? 'Unnamed person',
    group: 'noUnit',
    headCount: 1,
    ...names,
    division: null,
    taskName: '',
    timerStartedAt: null,
    arrivedAt: null,
    presentSince: getLatestWriteTime(person, ['name', 'unitOnSceneId', 'checkedOutAt']),
    lastJoinTime: getJoinTime(person),
  };
}

export function compareCrewGroups(
  first: { group: CrewGroup },
  second: { group: CrewGroup },
): number {
  return CREW_GROUPS.indexOf(first.group) - CREW_GROUPS.indexOf(second.group);
}

/** Lists everyone on scene exactly once, hazard zone first. */
export const listCrews = memoizeByState((state): readonly Crew[] =>
  [
    ...listUnitsOnScene(state).map((unit) => buildUnitCrew(state, unit)),
    ...listPeopleWithoutUnit(state).map(buildPersonCrew),
  ].sort(compareCrewGroups),
);

export function findCrew(
  state: IncidentState,
  crewId: string | null | undefined,
): Crew | undefined {
  return listCrews(state).find(({ id }) => id === crewId);
}

/** Builds the fields with which a record names `crew`. */
export function buildCrewFields({ id, name, group }: Crew): CrewFields {
  const isPerson = group === 'noUnit';
  return {
    unitOnSceneId: isPerson ? null : id,
    crewMembershipId: isPerson ? id : null,
    crewName: name,
  };
}
