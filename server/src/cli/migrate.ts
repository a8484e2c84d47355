import { loadDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { installBuiltInLessons } from '../modules/lessons/catalog.js';
import { runCommand, useDatabase } from './command.js';

await runCommand(async () => {
  await migrateDatabase(loadDatabaseUrl(process.env));
  await useDatabase(installBuiltInLessons);
  console.log('The database is up to date');
});
