import { z } from 'zod';

import { removeLesson } from '../modules/lessons/catalog.js';
import { videoIdSchema } from '../modules/lessons/schemas.js';
import { parseOptions, runCommand, useDatabase } from './command.js';

await runCommand(async () => {
  const { 'video-id': videoId } = parseOptions(z.object({ 'video-id': videoIdSchema }));
  await useDatabase((database) => removeLesson(database, videoId));
  console.log(JSON.stringify({ videoId }));
});
