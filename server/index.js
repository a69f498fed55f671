// `npm run server`: the production entry point.
import { buildGazetteer } from '@nightlot/data/buildGazetteer.js';
import { closeOnSignal } from './closeOnSignal.js';
import { readConfig } from './config.js';
import { createServer } from './createServer.js';
import { connectDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createUpstreams } from './upstreams/createUpstreams.js';

try {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const database = connectDatabase(config.databaseUrl);
  const server = await createServer({
    ...config,
    database,
    gazetteer: buildGazetteer(),
    upstreams: createUpstreams(config),
  });
  closeOnSignal(server, database);
  await server.listen({ host: config.host, port: config.port });
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
