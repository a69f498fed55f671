import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_ENTRY_PATH = path.join(import.meta.dirname, '../../server/index.js');
export const ADMIN_ENTRY_PATH = path.join(import.meta.dirname, '../../server/admin/index.js');

/** Starts the production entry point on loopback. `stop(signal)` resolves to its exit code. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url) {
      child.stdout.resume();
      return { url, stop };
    }
  }
  throw new Error('The server exited before it was listening');
}
