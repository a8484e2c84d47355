import { differenceInSeconds } from 'date-fns';

import { formatDuration, formatInZone } from '../../../lib/time-format.js';
import type { SharedDashboard } from '../schemas.js';
import { type Html, html } from './html.js';

/** A duration that the page's script keeps running. */
export function renderRunningClock({ generatedAt }: SharedDashboard, since: string): Html {
  const elapsedSec = Math.max(0, differenceInSeconds(generatedAt, since));
  const text = formatDuration(since, generatedAt).replace(/^0:/, '');
  return html`<time data-elapsed-sec="${elapsedSec}">${text}</time>`;
}

export function formatTime({ timezone }: SharedDashboard, time: string, pattern = 'HH:mm'): string {
  return formatInZone(new Date(time), timezone, pattern);
}
