import { groupBy } from '../../../lib/group-by.js';
import { formatDuration } from '../../../lib/time-format.js';
import {
  getRecord,
  type IncidentSummary,
  listRecords,
  type SummaryRecord,
} from '../../log/summary.js';
import { defineColumns, getCallSign, joinParts, toDateCell, toLabelCell } from './cells.js';
import type { ReportRow, ReportTable } from './types.js';
import { listPersonnel, mapAssignmentEndTimes } from './unit-history.js';

type Person = SummaryRecord<'crewMembership'>;

/** Groups people by the id of their last unit, which is undefined for those who had none. */
function groupCrews(summary: IncidentSummary): Map<string | undefined, Person[]> {
  return groupBy(
    listPersonnel(summary),
    (person) => getRecord(summary, 'unitOnScene', person.unitOnSceneId)?.id,
  );
}

function describeCrew(crew: Person[]): string | null {
  const unnamedCount = crew.filter((person) => !person.name).length;
  return joinParts(
    [...crew.map((person) => person.name), unnamedCount > 0 && `${unnamedCount} unnamed`],
    ', ',
  );
}

export function buildUnitTable(summary: IncidentSummary): ReportTable {
  const crews = groupCrews(summary);
  const rows: ReportRow[] = listRecords(summary, 'unitOnScene').map((unit) => {
    const crew = crews.get(unit.id) ?? [];
    // The close releases only the units that its device knew.
    const clearedAt = unit.releasedAt ?? summary.incident.closedAt;
    const times = [unit.dispatchedAt, unit.enrouteAt, unit.arrivedAt, clearedAt];
    const name = joinParts([unit.callSign, unit.agency], '\n');
    return { cells: [name, crew.length || null, describeCrew(crew), ...times.map(toDateCell)] };
  });
  const individuals = crews.get(undefined) ?? [];
  if (individuals.length > 0) {
    rows.push({
      cells: ['No unit', individuals.length, describeCrew(individuals), null, null, null, null],
    });
  }
  return {
    title: 'Units',
    columns: defineColumns({
      Unit: 15,
      Staffing: 8,
      Crew: 32,
      Dispatched: 11,
      'En route': 11,
      'On scene': 11,
      Clear: 11,
    }),
    rows,
    emptyText: 'No units were recorded.',
  };
}

export function buildAssignmentTable(summary: IncidentSummary): ReportTable {
  const assignments = listRecords(summary, 'assignment');
  const endTimesById = mapAssignmentEndTimes(summary);
  return {
    title: 'Assignments',
    columns: defineColumns({ Unit: 18, Task: 26, Risk: 12, Assigned: 16, Ended: 16, Duration: 12 }),
    rows: assignments.map(({ id, unitOnSceneId, taskId, assignedAt, endedAt }) => {
      const task = getRecord(summary, 'task', taskId);
      const endTime = endedAt ?? endTimesById.get(id) ?? summary.incident.closedAt;
      return {
        cells: [
          getCallSign(summary, unitOnSceneId),
          task?.name ?? null,
          task?.riskLevel === 'high' ? 'High' : 'Normal',
          toDateCell(assignedAt),
          toDateCell(endTime),
          assignedAt && endTime ? formatDuration(assignedAt, endTime) : null,
        ],
      };
    }),
    emptyText: 'No tasks were assigned.',
  };
}

export function buildDivisionTable(summary: IncidentSummary): ReportTable {
  return {
    title: 'Divisions and groups',
    columns: defineColumns({ Name: 44, Supervisor: 56 }),
    rows: listRecords(summary, 'division').map(({ name, supervisorName }) => ({
      cells: [name ?? null, supervisorName ?? null],
    })),
    emptyText: 'None were set up.',
  };
}

/** Block 6 of ICS 214. */
export function buildResourceTable(summary: IncidentSummary, departmentName: string): ReportTable {
  const crews = groupCrews(summary);
  const unitRows = listRecords(summary, 'unitOnScene').map((unit) => {
    const name = joinParts([unit.callSign, describeCrew(crews.get(unit.id) ?? [])], ': ');
    const position =
      unit.type && unit.type !== 'other' ? toLabelCell(unit.type) : 'Single resource';
    return {
      cells: [name, position, unit.agency ?? (unit.isExternal ? 'Outside agency' : departmentName)],
    };
  });
  const individualRows = (crews.get(undefined) ?? []).map((person) => ({
    cells: [describeCrew([person]), person.rank ?? null, person.memberId ? departmentName : null],
  }));
  return {
    title: 'Resources assigned',
    columns: defineColumns({ Name: 54, 'ICS Position': 18, 'Home Agency (and Unit)': 28 }),
    rows: [...unitRows, ...individualRows],
    emptyText: 'No resources were recorded.',
  };
}
