import type { FileResponse } from '../../../http/route.js';
import { formatDuration, formatTimeZone } from '../../../lib/time-format.js';
import type { SharedDashboard } from '../schemas.js';
import { getIncident, listUnitCards } from './board.js';
import { formatTime, renderRunningClock } from './clocks.js';
import { type Html, html } from './html.js';
import { renderPage } from './layout.js';
import {
  renderBenchmarks,
  renderEmergencies,
  renderLatestPar,
  renderTotals,
  renderVictimCounts,
} from './status-sections.js';
import { renderUnitSections } from './unit-sections.js';

const APP_URL_SCHEME = 'bugle';

function renderHeader(dashboard: SharedDashboard, title: string): Html {
  const { type, startedAt = dashboard.generatedAt, closedAt } = getIncident(dashboard);
  return html`<header>
      <div class="content row">
        <div>
          <p class="label">${dashboard.departmentName} · Situation report</p>
          <h1>${title}</h1>
          <p class="muted">${type} · started ${formatTime(dashboard, startedAt, 'MMM d, HH:mm')}</p>
        </div>
        <div>
          <p class="clock">
            ${closedAt ? formatDuration(startedAt, closedAt) : renderRunningClock(dashboard, startedAt)}
          </p>
          <p class="freshness">Updated <span class="number" data-age>0 s</span> ago</p>
          <p class="muted">Last change ${formatTime(dashboard, dashboard.changedAt, 'HH:mm:ss')}</p>
        </div>
      </div>
    </header>
    <div class="stale-notice">
      <p class="content">No connection. This report is <span data-age>0 s</span> old.</p>
    </div>`;
}

/** Built from the viewer's JSON alone, so the page can show nothing that the JSON withholds. */
export function renderSituationReport(dashboard: SharedDashboard, token: string): FileResponse {
  const { address, type = '', closedAt } = getIncident(dashboard);
  const title = address?.length ? address : type;
  const units = listUnitCards(dashboard);
  const emptyText = closedAt
    ? `This incident closed at ${formatTime(dashboard, closedAt)} and all units were released.`
    : 'No units are on this incident yet.';
  const content = html`${renderHeader(dashboard, title)}
    ${!closedAt && renderEmergencies(dashboard)}
    <main class="content layout">
      ${!closedAt && renderTotals(dashboard, units)}
      <div class="column divisions">
        ${units.length > 0 ? renderUnitSections(dashboard, units) : html`<p class="card">${emptyText}</p>`}
      </div>
      <div class="column">
        ${renderVictimCounts(dashboard)} ${renderLatestPar(dashboard)}
        ${renderBenchmarks(dashboard)}
      </div>
    </main>
    <footer>
      <div class="content row">
        <p class="muted">
          Read-only. Times are
          ${formatTimeZone(new Date(dashboard.generatedAt), dashboard.timezone)}.
        </p>
        <a class="button" href="${APP_URL_SCHEME}://shared/${token}">Open in Bugle</a>
      </div>
    </footer>`;
  return renderPage(title, content, { isLive: true });
}
