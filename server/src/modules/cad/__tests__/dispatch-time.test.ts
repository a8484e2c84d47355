import { expect, test } from 'vitest';

import { resolveDispatchTime } from '../dispatch-time.js';

const NOW = new Date('2026-12-01T00:00:00Z');

test.each([
  [
    "a winter time without a zone is the department's",
    '2026-02-13T20:14:57',
    '2026-02-14T04:14:57.000Z',
  ],
  [
    'a summer time without a zone takes daylight saving',
    '2026-07-04T20:00:00',
    '2026-07-05T03:00:00.000Z',
  ],
  ['an offset is kept', '2026-02-13T20:00:00-05:00', '2026-02-14T01:00:00.000Z'],
  ['Z is kept', '2026-02-13T20:00:00Z', '2026-02-13T20:00:00.000Z'],
  ['a future time is clamped', '2027-01-01T00:00:00Z', '2026-12-01T00:00:00.000Z'],
])('%s', (_title, time, expected) => {
  expect(resolveDispatchTime(time, 'America/Los_Angeles', NOW)).toBe(expected);
});
