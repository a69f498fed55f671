import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../ApiError.js';
import { findDatasetGzip, findLatestDatasetMeta } from '../db/datasets.js';

const decompressGzip = promisify(gunzip);

export async function registerDatasetRoutes(server, { database }) {
  async function loadBodies(sha256) {
    const gzip = await findDatasetGzip(database, sha256);
    if (!gzip) throw new ApiError('not_found');
    return { gzip, identity: await decompressGzip(gzip) };
  }

  // A file's URL holds its hash, so a cached body never goes stale.
  const bodiesBySha256 = new LRUCache({ max: 4, fetchMethod: loadBodies, ignoreFetchAbort: true });

  server.get('/dataset/latest', async (request, reply) => {
    const meta = await findLatestDatasetMeta(database);
    if (!meta) throw new ApiError('no_dataset');
    reply.header('cache-control', 'no-cache');
    return { ...meta, url: `/dataset/${meta.sha256}.json` };
  });

  server.get('/dataset/:sha256(^[0-9a-f]{64}).json', async (request, reply) => {
    const { sha256 } = request.params;
    const bodies = await bodiesBySha256.fetch(sha256);
    reply.headers({
      'content-type': 'application/json; charset=utf-8',
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'accept-encoding',
    });
    const acceptsGzip = negotiate(request.headers['accept-encoding'], ['gzip']) === 'gzip';
    if (!acceptsGzip) return bodies.identity;
    reply.header('content-encoding', 'gzip');
    return bodies.gzip;
  });
}
