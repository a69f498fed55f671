import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/server/localDatabase.js';
import { migrateDatabase } from '../../server/db/migrate.js';

/** Creates a migrated database of its own beside the dev one. Returns `{ url, drop }`. */
export async function createScratchDatabase() {
  const url = replaceDatabaseName(
    getDevDatabaseUrl(),
    `nightlot_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(url).catch((cause) => {
    throw new Error(
      `The tests need a running PostgreSQL and a role that can create databases. Start one, or set DATABASE_URL. (${cause.message})`,
    );
  });
  await migrateDatabase(url);
  return {
    url,
    drop: () => runMaintenanceStatement(url, (name) => `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
