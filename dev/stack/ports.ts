import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Returns a free loopback port: `port` itself, or any when it is 0. Rejects if it is in use. */
export async function getFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  // A TCP server's address is never a string.
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
