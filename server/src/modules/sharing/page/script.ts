/**
 * Runs in the viewer's browser. It reloads the report in place, which keeps the scroll position
 * and survives a lost connection, and advances the clocks between reloads.
 */
export const PAGE_SCRIPT = `
const REFRESH_INTERVAL_MS = 3000;
const STALE_AFTER_SEC = 15;
let loadedAt = Date.now();

function formatElapsed(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = new Date(totalSeconds * 1000).toISOString().slice(14, 19);
  return hours > 0 ? hours + ':' + minutesAndSeconds : minutesAndSeconds;
}

function updateClocks() {
  const ageSec = Math.max(0, Math.floor((Date.now() - loadedAt) / 1000));
  for (const element of document.querySelectorAll('[data-elapsed-sec]')) {
    element.textContent = formatElapsed(Number(element.dataset.elapsedSec) + ageSec);
  }
  for (const element of document.querySelectorAll('[data-age]')) {
    element.textContent = ageSec < 60 ? ageSec + ' s' : Math.floor(ageSec / 60) + ' min';
  }
  document.body.classList.toggle('is-stale', ageSec >= STALE_AFTER_SEC);
}

async function refreshReport() {
  try {
    const response = await fetch(location.href, { signal: AbortSignal.timeout(10000) });
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const report = page.getElementById('report');
    if (report) {
      document.getElementById('report').replaceWith(report);
      document.title = page.title;
      loadedAt = Date.now();
      updateClocks();
      if (!response.ok) return;
    }
  } catch {
    // updateClocks shows the stale notice while requests fail.
  }
  setTimeout(refreshReport, REFRESH_INTERVAL_MS);
}

setInterval(updateClocks, 1000);
setTimeout(refreshReport, REFRESH_INTERVAL_MS);
`;
