import pg from 'pg';

// Their sum is below the app's 8 s request timeout, so an outage reaches it as a 503.
const CONNECTION_TIMEOUT_MS = 3000;
const DEFAULT_QUERY_TIMEOUT_MS = 4000;

// SQLSTATEs: connection, authorization, missing database, resources, shutdown, read-only standby.
const UNAVAILABLE_SQL_STATE = /^(08|28|3D|53|55000|57|25006)/;

export class DatabaseUnavailableError extends Error {
  constructor(cause) {
    super(`PostgreSQL is unavailable: ${cause.message || cause.code}`, { cause });
  }
}

function rethrowClassifiedError(error) {
  const isQueryFault = error instanceof pg.DatabaseError && !UNAVAILABLE_SQL_STATE.test(error.code);
  throw isQueryFault ? error : new DatabaseUnavailableError(error);
}

/** Returns a lazily connecting pool. A `queryTimeoutMs` of 0 disables the timeout. */
export function connectDatabase(
  connectionString,
  { queryTimeoutMs = DEFAULT_QUERY_TIMEOUT_MS } = {},
) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  });
  // The pool discards an idle client that fails. Without a listener the process would exit.
  pool.on('error', () => {});

  async function runWithClient(callback) {
    const client = await pool.connect().catch(rethrowClassifiedError);
    try {
      const result = await callback(client);
      client.release();
      return result;
    } catch (error) {
      // Destroying the connection also rolls back its open transaction.
      client.release(true);
      throw error;
    }
  }

  return {
    query: (query, values) => pool.query(query, values).catch(rethrowClassifiedError),
    runWithClient,
    runTransaction: (callback) =>
      runWithClient(async (client) => {
        await client.query('BEGIN');
        const result = await callback(client);
        await client.query('COMMIT');
        return result;
      }),
    close: () => pool.end(),
  };
}

/** Runs `callback` with a pool that has no query timeout, and closes the pool afterwards. */
export async function runWithDatabase(connectionString, callback) {
  const database = connectDatabase(connectionString, { queryTimeoutMs: 0 });
  try {
    return await callback(database);
  } finally {
    await database.close();
  }
}
