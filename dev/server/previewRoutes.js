import cors from '@fastify/cors';

function sendPage(reply, title, text) {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
    <html lang="en"><title>${title}</title>
    <body style="display: grid; place-content: center; height: 90vh; padding: 0 24px;
      font-family: sans-serif; text-align: center; background: #1f2937; color: #fff">
    <main><h1 style="font-size: 20px">${title}</h1><p>${text}</p></main>`);
}

/** What only the browser preview needs from a server: CORS, and sample pages to link to. */
export function addPreviewRoutes(server) {
  server.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/ });

  server.get('/sample/street-view', ({ query }, reply) =>
    sendPage(
      reply,
      'Sample imagery page',
      `A release shows street-level imagery for ${Number(query.lat)}, ${Number(query.lon)} here.`,
    ),
  );
  server.get('/sample/store-page', (request, reply) =>
    sendPage(reply, 'Sample store page', 'A release opens the trip planner’s store page here.'),
  );
}
