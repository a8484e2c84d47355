import type { ClockAdapter } from './types';

export const nativeClock: ClockAdapter = { getTime: () => Date.now() };
