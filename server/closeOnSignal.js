/** On SIGINT or SIGTERM, finishes the requests in progress and then closes the database pool. */
export function closeOnSignal(server, database) {
  server.addHook('onClose', () => database.close());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
}
