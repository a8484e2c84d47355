import { formatDuration } from '../../../lib/time-format.js';
import { getRecord, type IncidentSummary, listRecords } from '../../log/summary.js';
import { defineColumns, getCallSign, toDateCell, toLabelCell, toTextCell } from './cells.js';
import { listCommandTerms } from './command-table.js';
import type { ReportTable } from './types.js';

interface Milestone {
  kind?: string;
  nerisCode?: string | null;
  reachedAt?: string | null;
}

/** NERIS times that the log already holds, so that nobody has to mark them as benchmarks. */
function listDerivedMilestones(summary: IncidentSummary): Milestone[] {
  const firstSearch = listRecords(summary, 'assignment').find(
    ({ taskId }) => getRecord(summary, 'task', taskId)?.name?.toLowerCase() === 'primary search',
  );
  return [
    {
      kind: 'Command established',
      nerisCode: 'command_established',
      reachedAt: listCommandTerms(summary)[0]?.startedAt,
    },
    {
      kind: 'Primary search assigned',
      nerisCode: 'primary_search_begin',
      reachedAt: firstSearch?.assignedAt,
    },
  ].filter(({ reachedAt }) => reachedAt);
}

/** Reached benchmarks in time order, then the rest in template order. */
export function buildBenchmarkTable(summary: IncidentSummary, startedAt: Date): ReportTable {
  const benchmarks = listRecords(summary, 'benchmark');
  const derivedMilestones = listDerivedMilestones(summary).filter(
    ({ nerisCode }) => !benchmarks.some((benchmark) => benchmark.nerisCode === nerisCode),
  );
  const getSortTime = ({ reachedAt }: Milestone): number =>
    reachedAt ? Date.parse(reachedAt) : Number.MAX_SAFE_INTEGER;
  return {
    title: 'Benchmarks',
    columns: defineColumns({ Benchmark: 32, 'NERIS time': 36, Reached: 20, Elapsed: 12 }),
    rows: [...derivedMilestones, ...benchmarks]
      .sort((first, second) => getSortTime(first) - getSortTime(second))
      .map(({ kind, nerisCode, reachedAt }) => ({
        cells: [
          kind ?? null,
          nerisCode ?? null,
          toDateCell(reachedAt) ?? 'Not recorded',
          reachedAt ? formatDuration(startedAt, reachedAt) : null,
        ],
        tone: reachedAt ? undefined : 'muted',
      })),
    emptyText: 'No benchmarks were recorded.',
  };
}

export function buildVictimTable(summary: IncidentSummary): ReportTable {
  return {
    title: 'Victims',
    columns: defineColumns({
      Tag: 9,
      Triage: 12,
      Found: 11,
      Location: 22,
      Status: 13,
      Unit: 13,
      Destination: 20,
    }),
    rows: listRecords(summary, 'victim').map((victim) => ({
      cells: [
        victim.tag ?? null,
        toLabelCell(victim.triage),
        toDateCell(victim.foundAt),
        toTextCell(victim.location),
        toLabelCell(victim.status ?? 'found'),
        getCallSign(summary, victim.unitOnSceneId),
        toTextCell(victim.destination),
      ],
    })),
    emptyText: 'No victims were recorded.',
  };
}

export function buildResourceRequestTable(summary: IncidentSummary): ReportTable {
  return {
    title: 'EOC requests',
    columns: defineColumns({ Resource: 48, Quantity: 12, Sent: 20, Status: 20 }),
    rows: listRecords(summary, 'resourceRequest').map(({ resourceType, qty, sentAt, status }) => ({
      cells: [resourceType ?? null, qty ?? null, toDateCell(sentAt), toLabelCell(status)],
    })),
    emptyText: 'No resources were requested.',
  };
}
