// The dev server entry point: the real server on loopback, with sample upstreams handed in.
import { buildGazetteer } from '@nightlot/data/buildGazetteer.js';
import { readDatasetFile } from '@nightlot/data/datasetFile.js';
import { BUILT_DATASET_PATH } from '@nightlot/data/paths.js';
import { importDirectory } from '../../server/admin/importDirectory.js';
import { closeOnSignal } from '../../server/closeOnSignal.js';
import { readConfig } from '../../server/config.js';
import { createServer } from '../../server/createServer.js';
import { connectDatabase, runWithDatabase } from '../../server/db/database.js';
import { migrateDatabase } from '../../server/db/migrate.js';
import { createUpstreams } from '../../server/upstreams/createUpstreams.js';
import { DEV_SERVER_PORT } from '../previewConfig.js';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './localDatabase.js';
import { addPreviewRoutes } from './previewRoutes.js';
import { createSampleUpstreams } from './sampleUpstreams.js';

const config = readConfig({ ...process.env, DATABASE_URL: getDevDatabaseUrl() });

try {
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  const datasetFile = readDatasetFile(BUILT_DATASET_PATH);
  console.log(
    await runWithDatabase(config.databaseUrl, (database) => importDirectory(database, datasetFile)),
  );
} catch (error) {
  const [firstLine] = error.message.split('\n');
  console.warn(`${firstLine}. The app runs without sending reports or updating.`);
}

const gazetteer = buildGazetteer();
const database = connectDatabase(config.databaseUrl);
const server = await createServer({
  database,
  gazetteer,
  upstreams: { ...createSampleUpstreams(gazetteer), ...createUpstreams(config) },
  logger: { level: 'warn' },
});
addPreviewRoutes(server);
closeOnSignal(server, database);
console.log(
  `Server listening on ${await server.listen({ host: '127.0.0.1', port: DEV_SERVER_PORT })}`,
);
