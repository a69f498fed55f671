import Fastify from 'fastify';
import { addPreviewRoutes } from '../../../dev/server/previewRoutes.js';

const MESSAGES_BY_STATUS = { 422: 'This name is not accepted.', 503: 'The server is unavailable.' };

/**
 * Stands in for our server. A test sets `submissionStatus` to 201, 422 or 503, and
 * `datasetFile` to the dataset on offer.
 */
export async function startStandInServer(datasetFile) {
  const server = Fastify({ forceCloseConnections: true });
  const standIn = {
    submissionStatus: 201,
    datasetFile,
    submissions: [],
    checkCount: 0,
    close: () => server.close(),
  };

  addPreviewRoutes(server);
  server.get('/dataset/latest', () => {
    standIn.checkCount++;
    return { ...standIn.datasetFile.meta, url: '/dataset/file.json' };
  });
  server.get('/dataset/file.json', () => standIn.datasetFile.text);
  server.post('/submissions', ({ body }, reply) => {
    standIn.submissions.push(body);
    reply
      .code(standIn.submissionStatus)
      .send({ message: MESSAGES_BY_STATUS[standIn.submissionStatus] });
  });
  standIn.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return standIn;
}
