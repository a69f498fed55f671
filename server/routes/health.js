export async function registerHealthRoute(server, { database }) {
  server.get('/health', { config: { rateLimit: false } }, async (request, reply) => {
    reply.header('cache-control', 'no-store');
    await database.query('SELECT 1');
    return { status: 'ok' };
  });
}
