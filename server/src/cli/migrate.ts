import { loadDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './command.js';

await runCommand(async () => {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log('The database is up to date');
});
