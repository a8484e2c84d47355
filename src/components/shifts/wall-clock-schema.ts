import { z } from 'zod';

export const DEFAULT_SHIFT_CHANGE_TIME = '07:00';

export const wallClockSchema = z.object({ date: z.string(), time: z.string() });
