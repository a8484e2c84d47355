import { z } from 'zod';

import { createTextSchema, idSchema } from '../../lib/schemas.js';

export const videoIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,59}$/, 'must be 1 to 60 lowercase letters, digits or hyphens');

export const lessonParamsSchema = z.object({ videoId: videoIdSchema });

export const lessonDetailsSchema = z.object({
  title: createTextSchema(80).min(1),
  summary: createTextSchema(200),
});

export const mediaGrantSchema = z.object({
  expires: z.coerce.number().int().describe('Epoch milliseconds.'),
  signature: z.string().max(100),
});

const lessonSchema = z
  .object({
    id: idSchema,
    videoId: videoIdSchema,
    ...lessonDetailsSchema.shape,
    durationSec: z.int(),
    playerUrl: z.string().describe('A page that plays the video. Needs no session, and expires.'),
    thumbnailUrl: z.string().nullable(),
    transcript: z.array(z.string()).describe('The text of each caption, in order.'),
    isWatched: z.boolean(),
  })
  .meta({ id: 'Lesson' });

export const lessonListSchema = z
  .object({ lessons: z.array(lessonSchema) })
  .meta({ id: 'LessonList' });

export type Lesson = z.infer<typeof lessonSchema>;
export type MediaGrant = z.infer<typeof mediaGrantSchema>;
