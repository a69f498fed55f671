import path from 'node:path';
import serveStatic from '@fastify/static';
import Fastify from 'fastify';

/** Serves the output of `npm run build:web` on loopback. */
export async function startPreviewServer() {
  const server = Fastify({ forceCloseConnections: true });
  server.register(serveStatic, { root: path.join(import.meta.dirname, '../../dev/dist') });
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
