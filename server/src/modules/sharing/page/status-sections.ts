import type { SharedDashboard } from '../schemas.js';
import {
  countPeopleWithoutUnit,
  getIncident,
  listOpenMaydays,
  listOpenMissingAlerts,
  selectRecords,
  type UnitCard,
  type ViewerRecord,
} from './board.js';
import { formatTime, renderRunningClock } from './clocks.js';
import { type Html, html } from './html.js';

const STRATEGY_LABELS = { offensive: 'Offensive', defensive: 'Defensive' };

function renderEmergency(
  dashboard: SharedDashboard,
  title: string,
  since: string | undefined,
  details: (string | undefined)[],
): Html {
  return html`<div class="emergency">
    <p class="content">
      <b>${title} ${since && renderRunningClock(dashboard, since)}</b>
      ${details.filter(Boolean).join(' · ')}
    </p>
  </div>`;
}

export function renderEmergencies(dashboard: SharedDashboard): Html[] {
  const evacuation = selectRecords(dashboard, 'evacuation').at(-1);
  const insideNames = selectRecords(dashboard, 'evacuationCrew')
    .filter(({ evacuationId, outAt }) => evacuationId === evacuation?.id && !outAt)
    .map(({ crewName }) => crewName);
  const isEvacuating = insideNames.length > 0 && !evacuation?.cancelledAt;
  return [
    ...listOpenMaydays(dashboard).map((mayday) =>
      renderEmergency(dashboard, 'MAYDAY', mayday.declaredAt, [
        mayday.crewName,
        mayday.lastLocation,
        mayday.taskName,
      ]),
    ),
    ...listOpenMissingAlerts(dashboard).map((alert) =>
      renderEmergency(dashboard, 'MISSING', alert.openedAt, [alert.crewName]),
    ),
    ...(isEvacuating
      ? [
          renderEmergency(dashboard, 'EVACUATION', evacuation?.orderedAt, [
            `Still inside: ${insideNames.join(', ')}`,
          ]),
        ]
      : []),
  ];
}

function sumHeadCounts(units: UnitCard[]): number {
  return units.reduce((total, unit) => total + unit.headCount, 0);
}

export function renderTotals(dashboard: SharedDashboard, units: UnitCard[]): Html {
  const { icName, strategy } = getIncident(dashboard);
  const unitsOnScene = units.filter(({ status }) => status !== 'enroute');
  const ritCallSigns = units
    .filter((unit) => unit.isRit && !unit.emergency)
    .map((unit) => unit.callSign);
  const totals = {
    Command: icName ?? 'Not yet taken',
    Strategy: strategy ? STRATEGY_LABELS[strategy] : 'Not declared',
    'In hazard zone': sumHeadCounts(units.filter((unit) => unit.isInHazardZone)),
    'On scene': sumHeadCounts(unitsOnScene) + countPeopleWithoutUnit(dashboard, units),
    RIT: ritCallSigns.join(', ') || 'None',
  };
  return html`<ul class="totals">
    ${Object.entries(totals).map(([label, value]) => html`<li class="card"><span class="label">${label}</span><strong>${value}</strong></li>`)}
  </ul>`;
}

function renderList(
  title: string,
  rows: [label: string, value: Html | string | number][],
): Html | null {
  if (rows.length === 0) return null;
  return html`<section>
    <h2>${title}</h2>
    <ul class="card list">
      ${rows.map(([label, value]) => html`<li class="row">${label} <span class="number">${value}</span></li>`)}
    </ul>
  </section>`;
}

export function renderBenchmarks(dashboard: SharedDashboard): Html | null {
  return renderList(
    'Benchmarks',
    selectRecords(dashboard, 'benchmark').map(({ kind = '', reachedAt }) => [
      kind,
      reachedAt
        ? html`<span class="reached">✓ ${formatTime(dashboard, reachedAt)}</span>`
        : html`<span class="muted">Not yet</span>`,
    ]),
  );
}

function getCrewId(crew: ViewerRecord<'parResult' | 'missingAlert'>): string | null | undefined {
  return crew.unitOnSceneId ?? crew.crewMembershipId;
}

export function renderLatestPar(dashboard: SharedDashboard): Html | null {
  const check = selectRecords(dashboard, 'parCheck').at(-1);
  if (!check?.startedAt) return null;
  const results = selectRecords(dashboard, 'parResult').filter(
    ({ parCheckId }) => parCheckId === check.id,
  );
  // Only Found or Marked in error closes a Missing; a later Accounted does not.
  const missingCrewIds = listOpenMissingAlerts(dashboard).map(getCrewId);
  const accountedCount = results.filter(
    (result) => result.state === 'accounted' && !missingCrewIds.includes(getCrewId(result)),
  ).length;
  return renderList('Latest PAR', [
    ['Started', formatTime(dashboard, check.startedAt)],
    ['Crews accounted for', `${accountedCount} of ${results.length}`],
  ]);
}

export function renderVictimCounts({ victimCounts }: SharedDashboard): Html | null {
  const { total, immediate, delayed, minor, deceased, transported } = victimCounts;
  const counts = {
    Immediate: immediate,
    Delayed: delayed,
    Minor: minor,
    Deceased: deceased,
    Transported: transported,
  };
  return renderList('Victims', [
    ['Total', total],
    ...Object.entries(counts).filter(([, count]) => count > 0),
  ]);
}
