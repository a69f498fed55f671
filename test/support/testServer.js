import { createRequire } from 'node:module';
import { addPreviewRoutes } from '../../dev/server/previewRoutes.js';
import { importDirectory } from '../../server/admin/importDirectory.js';
import { createServer } from '../../server/createServer.js';
import { connectDatabase } from '../../server/db/database.js';
import { createDatasetFile } from './fictionalData.js';
import { createScratchDatabase } from './scratchDatabase.js';

export const loadGazetteer = () => createRequire(import.meta.url)('../../generated/gazetteer.json');

/** Starts the real server on loopback, on a scratch database that holds `datasetFile`. */
export async function startTestServer({
  datasetFile = createDatasetFile(),
  ...serverOptions
} = {}) {
  const scratch = await createScratchDatabase();
  const database = connectDatabase(scratch.url);
  await importDirectory(database, datasetFile);
  const server = await createServer({
    database,
    gazetteer: loadGazetteer(),
    upstreams: {},
    logger: false,
    ...serverOptions,
  });
  addPreviewRoutes(server);
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    databaseUrl: scratch.url,
    database,
    inject: (request) => server.inject(request),
    postSubmission: (payload, headers) =>
      server.inject({ method: 'POST', url: '/submissions', payload, headers }),
    async close() {
      const closing = server.close();
      server.server.closeAllConnections();
      await closing;
      await database.close();
      await scratch.drop();
    },
  };
}

/** Like startTestServer, and closes the server when the node:test `context` ends. */
export async function startServerForTest(context, options) {
  const server = await startTestServer(options);
  context.after(server.close);
  return server;
}
