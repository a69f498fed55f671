import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { runWithDatabase } from './database.js';

export function migrateDatabase(databaseUrl) {
  return runWithDatabase(databaseUrl, (database) =>
    database.runWithClient((dbClient) =>
      runner({
        dbClient,
        dir: path.join(import.meta.dirname, '..', 'migrations'),
        direction: 'up',
        migrationsTable: 'schema_migrations',
        singleTransaction: true,
        // Several copies of the server can start at once.
        advisoryLockMode: 'wait',
        log: () => {},
      }),
    ),
  );
}
