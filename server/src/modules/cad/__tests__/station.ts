import { createUnit } from '../../../testing/test-roster.js';
import type { TestServer } from '../../../testing/test-server.js';
import { type IncidentSummary, listRecords } from '../../log/summary.js';
import { listCrew, type UnitRecord } from '../../scene-units/unit-records.js';
import type { DispatchedUnit } from '../schemas.js';
import { createLinkedCad, type LinkedCad } from './linked-cad.js';

interface Station extends LinkedCad {
  unitId: string;
  reportEngine: (report?: Partial<DispatchedUnit>) => Promise<IncidentSummary>;
}

export function getUnit(summary: IncidentSummary, callSign = 'Engine 1'): UnitRecord {
  const unit = listRecords(summary, 'unitOnScene').find((record) => record.callSign === callSign);
  if (!unit) throw new Error(`No unit has callSign ${callSign}`);
  return unit;
}

export function listCrewNames(summary: IncidentSummary, callSign?: string): unknown[] {
  return listCrew(summary, getUnit(summary, callSign).id).map(({ name }) => name);
}

/** A linked department whose Engine 1 has Dana Morgan as its default crew. */
export async function createStation(server: TestServer): Promise<Station> {
  const cad = await createLinkedCad(server);
  const unitId = await createUnit(cad.admin, 'Engine 1', {
    defaultCrewMemberIds: [cad.admin.member.id],
  });
  const reportEngine: Station['reportEngine'] = (report) =>
    cad.dispatch({ units: [{ callSign: 'E1', ...report }] });
  return { ...cad, unitId, reportEngine };
}
