import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { addLesson } from '../modules/lessons/catalog.js';
import { lessonDetailsSchema, videoIdSchema } from '../modules/lessons/schemas.js';
import { parseOptions, runCommand, useDatabase } from './command.js';

const optionsSchema = z.object({
  'video-id': videoIdSchema,
  title: lessonDetailsSchema.shape.title,
  summary: lessonDetailsSchema.shape.summary.default(''),
  video: z.string(),
  thumbnail: z.string().optional(),
  captions: z.string().optional(),
});

/** npm runs scripts in the package directory, and keeps the caller's directory in INIT_CWD. */
function readInputFile(filePath: string): Promise<Buffer> {
  return readFile(path.resolve(process.env.INIT_CWD ?? '', filePath));
}

await runCommand(async () => {
  const { 'video-id': videoId, title, summary, ...paths } = parseOptions(optionsSchema);
  const lesson = {
    videoId,
    title,
    summary,
    video: await readInputFile(paths.video),
    thumbnail: paths.thumbnail ? await readInputFile(paths.thumbnail) : null,
    captions: paths.captions ? String(await readInputFile(paths.captions)) : null,
  };
  await useDatabase((database) => addLesson(database, lesson));
  console.log(JSON.stringify({ videoId }));
});
