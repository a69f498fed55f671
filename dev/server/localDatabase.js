import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { runWithDatabase } from '../../server/db/database.js';

const MISSING_DATABASE_SQL_STATE = '3D000';
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

/** DATABASE_URL, or else the database "nightlot" as `psql` would reach it: local, as this user. */
export function getDevDatabaseUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = existsSync(LINUX_SOCKET_DIRECTORY) ? LINUX_SOCKET_DIRECTORY : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/nightlot`;
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

/** Runs a statement about the database at `databaseUrl`, such as CREATE DATABASE, from outside it. */
export function runMaintenanceStatement(databaseUrl, createStatement) {
  const identifier = pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
  return runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (database) =>
    database.query(createStatement(identifier)),
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithDatabase(databaseUrl, (database) => database.query('SELECT 1'));
  } catch (error) {
    if (error.cause?.code !== MISSING_DATABASE_SQL_STATE) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      (name) => `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}
