import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/**
 * Starts an HTTP server on loopback that records its `requests`. `respond(request)` returns
 * `{ status, body }`, or null to leave the request unanswered.
 */
export async function startLoopbackServer(respond) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const request = {
      method: incoming.method,
      url: new URL(incoming.url, 'http://127.0.0.1'),
      body: await readText(incoming),
    };
    requests.push(request);
    const reply = await respond(request);
    if (!reply) return;
    response.statusCode = reply.status ?? 200;
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
