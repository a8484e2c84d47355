/** The app's design tokens, for a page that has no build step. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #eef1f5; --surface: #fff; --outline: #d5dbe4; --text: #0f172a; --muted: #475569;
  --primary: #1e293b; --on-primary: #fff; --success: #166534; --success-soft: #dcf5e4;
  --warning: #7c4304; --warning-soft: #ffefc7; --danger: #b91c1c; --danger-soft: #fde3e3;
  --danger-solid: #c81e1e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1018; --surface: #151c28; --outline: #2c384b; --text: #f1f5f9; --muted: #a3b1c4;
    --primary: #e2e8f0; --on-primary: #0f172a; --success: #5fdd94; --success-soft: #11301f;
    --warning: #ffc655; --warning-soft: #3a2b0b; --danger: #ff8a8a; --danger-soft: #42161a;
    --danger-solid: #d92626;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.4 Inter, system-ui, sans-serif;
}
ul { list-style: none; }
time, .number { font-variant-numeric: tabular-nums; white-space: nowrap; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
h2, .label {
  color: var(--muted); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.04em;
  text-transform: uppercase;
}
h3 { font-size: 1rem; }
section { display: grid; gap: 10px; align-content: start; }
.muted { color: var(--muted); }
.content { max-width: 1180px; margin: 0 auto; padding: 16px; }
.row { display: flex; align-items: center; justify-content: space-between; gap: 4px 16px; }
header { background: var(--surface); border-bottom: 1px solid var(--outline); }
header .row { flex-wrap: wrap; }
.clock { font-size: 2.25rem; font-weight: 700; }
.freshness { color: var(--success); font-weight: 600; }
.stale-notice { display: none; background: var(--warning-soft); color: var(--warning); font-weight: 600; }
.is-stale .stale-notice { display: block; }
.is-stale .freshness { display: none; }
.emergency { background: var(--danger-solid); color: #fff; font-size: 1.125rem; }
.layout { display: grid; gap: 20px; }
.column { display: grid; gap: 20px; align-content: start; }
.card { background: var(--surface); border: 1px solid var(--outline); border-radius: 14px; padding: 12px 14px; }
.totals { display: flex; flex-wrap: wrap; gap: 10px; }
.totals li { flex: 1 1 140px; }
.totals strong { display: block; font-size: 1.25rem; }
.units { display: grid; gap: 10px; grid-template-columns: repeat(auto-fill, minmax(168px, 1fr)); }
.unit { border-width: 2px; padding: 10px; }
.unit .row { gap: 6px; }
.unit .muted { font-size: 0.875rem; }
.unit time { color: var(--muted); font-size: 1rem; font-weight: 700; }
.unit.hazard { border-color: var(--danger-solid); }
.unit.normal time { color: var(--success); }
.unit.warning { background: var(--warning-soft); }
.unit.warning time { color: var(--warning); }
.unit.alarm { background: var(--danger-soft); }
.unit.alarm time, .risk { color: var(--danger); }
.unit.in-trouble { background: var(--danger-solid); border-color: var(--danger-solid); }
.unit.in-trouble * { color: #fff; }
.list li + li { border-top: 1px solid var(--outline); margin-top: 8px; padding-top: 8px; }
.reached { color: var(--success); font-weight: 600; }
footer .row { flex-wrap: wrap; gap: 12px; }
.button {
  background: var(--primary); color: var(--on-primary); border-radius: 12px; font-weight: 600;
  padding: 14px 20px; text-decoration: none;
}
.ended { display: grid; gap: 8px; max-width: 460px; margin: 25vh auto 0; padding: 16px; text-align: center; }
@media (min-width: 860px) {
  .layout { grid-template-columns: 1fr 290px; }
  .totals { grid-column: 1 / -1; }
  .divisions { grid-template-columns: repeat(auto-fit, minmax(400px, 1fr)); }
  .units { grid-template-columns: repeat(auto-fill, minmax(190px, 1fr)); }
}
`;
