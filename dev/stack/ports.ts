import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, so no outgoing connection takes the port while its server is down.
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;
const MAX_ATTEMPT_COUNT = 20;

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function getFreePort(): Promise<number> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const port = randomInt(MIN_PORT, MAX_PORT);
    if (await isPortFree(port)) return port;
  }
  throw new Error(`found no free port from ${MIN_PORT} to ${MAX_PORT}`);
}
