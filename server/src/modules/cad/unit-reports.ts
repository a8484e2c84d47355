import type { RecordFields } from '../log/changes.js';
import { type IncidentSummary, listRecords } from '../log/summary.js';
import type { Member } from '../members/schemas.js';
import type { Person } from '../scene-units/changes.js';
import { deriveMembershipId, deriveUnitOnSceneId } from '../scene-units/unit-records.js';
import type { Unit } from '../units/schemas.js';
import { CallSignMatcher, inferUnitType, type NamedUnit } from './call-signs.js';
import { createMemberMatcher, normalizePersonName } from './crew-names.js';
import type { DispatchedUnit } from './schemas.js';

export type DispatchStatus = NonNullable<RecordFields<'dispatchUnit'>['status']>;

const STATUSES_BY_SPELLING = new Map<string, DispatchStatus>([
  ['dispatched', 'dispatched'],
  ['assigned', 'dispatched'],
  ['enroute', 'enroute'],
  ['responding', 'enroute'],
  ['staged', 'staged'],
  ['onscene', 'onScene'],
  ['arrived', 'onScene'],
  ['released', 'released'],
  ['available', 'released'],
  ['clear', 'released'],
  ['cleared', 'released'],
  ['cancelled', 'released'],
  ['canceled', 'released'],
]);

export function parseDispatchStatus(status: string): DispatchStatus | undefined {
  return STATUSES_BY_SPELLING.get(status.toLowerCase().replace(/[^a-z]/g, ''));
}

export interface Roster {
  units: Unit[];
  members: Member[];
  crewsOnDuty: Map<string, Member[]>;
}

interface KnownUnit extends NamedUnit {
  unitOnSceneId: string;
  /** Null for mutual aid. */
  unitId: string | null;
}

/** People by the id of their crew membership. */
export type Crew = Map<string, Person>;

/** What one message says about one unit, in the incident's own ids. */
export interface UnitReport extends KnownUnit {
  status: DispatchStatus | undefined;
  statusAt: string | undefined;
  /** Undefined when the message names nobody. */
  crew: Crew | undefined;
  crewOnDuty: Crew;
}

function listKnownUnits(summary: IncidentSummary, roster: Roster): KnownUnit[] {
  const unitsOnIncident = listRecords(summary, 'unitOnScene').map(
    ({ id, unitId = null, callSign = '', type = 'other' }) => ({
      unitOnSceneId: id,
      unitId,
      callSign,
      type,
    }),
  );
  const otherRosterUnits = roster.units
    .filter(
      ({ id, isRetired }) => !isRetired && !unitsOnIncident.some(({ unitId }) => unitId === id),
    )
    .map(({ id: unitId, callSign, type }) => {
      return {
        unitOnSceneId: deriveUnitOnSceneId(summary.incidentId, unitId, callSign),
        unitId,
        callSign,
        type,
      };
    });
  return [...unitsOnIncident, ...otherRosterUnits];
}

/** Matches units and names to the roster. A unit that the message lists twice is reported once. */
export function buildUnitReports(
  summary: IncidentSummary,
  units: DispatchedUnit[],
  roster: Roster,
  resolveTime: (time: string) => string,
): UnitReport[] {
  const { incidentId } = summary;
  const unitMatcher = new CallSignMatcher(listKnownUnits(summary, roster));
  const findMember = createMemberMatcher(roster.members);

  function resolveUnit(callSign: string): KnownUnit {
    const knownUnit = unitMatcher.find(callSign);
    if (knownUnit) return knownUnit;
    const unitOnSceneId = deriveUnitOnSceneId(incidentId, null, callSign);
    const externalUnit = { unitOnSceneId, unitId: null, callSign, type: inferUnitType(callSign) };
    unitMatcher.add(externalUnit);
    return externalUnit;
  }

  function toCrewEntry({ id: memberId, name, rank }: Member): [string, Person] {
    return [deriveMembershipId(incidentId, memberId), { memberId, name, rank }];
  }

  function resolveCrew(unitOnSceneId: string, crew: NonNullable<DispatchedUnit['crew']>): Crew {
    const nameCounts = new Map<string, number>();
    return new Map(
      crew.map((input) => {
        const { name, rank = null } = typeof input === 'string' ? { name: input } : input;
        const member = findMember(name);
        if (member) return toCrewEntry(member);
        // Two people from outside the roster can share a name, on one unit or on two.
        const nameKey = normalizePersonName(name);
        const nameCount = (nameCounts.get(nameKey) ?? 0) + 1;
        nameCounts.set(nameKey, nameCount);
        const personKey = `${unitOnSceneId}:${nameKey}:${nameCount}`;
        return [deriveMembershipId(incidentId, personKey), { memberId: null, name, rank }];
      }),
    );
  }

  const reports = units.map(({ callSign, status, statusAt, crew }): UnitReport => {
    const unit = resolveUnit(callSign);
    return {
      ...unit,
      status: status ? parseDispatchStatus(status) : undefined,
      statusAt: statusAt ? resolveTime(statusAt) : undefined,
      crew: crew?.length ? resolveCrew(unit.unitOnSceneId, crew) : undefined,
      crewOnDuty: new Map(roster.crewsOnDuty.get(unit.unitId ?? '')?.map(toCrewEntry)),
    };
  });
  return [...new Map(reports.map((report) => [report.unitOnSceneId, report])).values()];
}
