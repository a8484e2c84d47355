import type { SharedDashboard } from '../schemas.js';
import { selectRecords, type UnitCard } from './board.js';
import { renderRunningClock } from './clocks.js';
import { type Html, html } from './html.js';

const STATUS_LABELS: Record<UnitCard['status'], string> = {
  enroute: 'En route',
  onScene: 'On scene',
  assigned: 'Assigned',
  available: 'Available',
  staged: 'Staged',
  rehab: 'Rehab',
  released: 'Released',
};

const TIMER_LABELS: Partial<Record<UnitCard['timerLevel'], string>> = {
  warning: 'Relief due',
  alarm: 'Overdue',
};

function renderUnit(dashboard: SharedDashboard, unit: UnitCard): Html {
  const classNames = [
    unit.timerLevel,
    unit.isInHazardZone && 'hazard',
    unit.emergency && 'in-trouble',
  ];
  const details = [
    unit.headCount > 0 && `Crew of ${unit.headCount}`,
    unit.emergency?.toUpperCase() ?? (unit.taskName && TIMER_LABELS[unit.timerLevel]),
  ];
  return html`<li class="card unit ${classNames.filter(Boolean).join(' ')}">
    <div class="row">
      <h3>${unit.callSign}</h3>
      ${unit.timerStartedAt && renderRunningClock(dashboard, unit.timerStartedAt)}
    </div>
    <p>
      ${unit.isInHazardZone && html`<span class="risk" role="img" aria-label="Hazard zone">▲</span>`}
      ${unit.taskName ? html`<b>${unit.taskName}</b>` : STATUS_LABELS[unit.status]}
    </p>
    <p class="muted">${details.filter(Boolean).join(' · ')}</p>
  </li>`;
}

/** One section for each division that has units, then one for the units in none. */
export function renderUnitSections(dashboard: SharedDashboard, units: UnitCard[]): Html[] {
  const divisions = selectRecords(dashboard, 'division');
  const groups = [
    ...divisions.map(({ id, name, supervisorName }) => ({
      id,
      title: [name, supervisorName].filter(Boolean).join(' · '),
    })),
    { id: undefined, title: divisions.length > 0 ? 'No division' : 'Units' },
  ];
  return groups.flatMap(({ id, title }) => {
    const groupUnits = units.filter(({ divisionId }) => divisionId === id);
    if (groupUnits.length === 0) return [];
    return html`<section>
      <h2>${title}</h2>
      <ul class="units">
        ${groupUnits.map((unit) => renderUnit(dashboard, unit))}
      </ul>
    </section>`;
  });
}
