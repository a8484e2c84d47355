import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { afterAll, beforeEach } from 'vitest';

interface StubReply {
  status: number;
  body?: object;
  headers?: Record<string, string>;
}

export interface StubEoc {
  origin: string;
  calls: { headers: IncomingHttpHeaders; body: unknown }[];
  /** Null drops the connection after reading the request. */
  reply: StubReply | null;
}

/** Starts a loopback server that records what it receives. It is reset before each test. */
export async function useStubEoc(): Promise<StubEoc> {
  const stub: StubEoc = { origin: '', calls: [], reply: null };
  const httpServer = createServer((request, response) => {
    void json(request).then((body) => {
      stub.calls.push({ headers: request.headers, body });
      if (stub.reply)
        response
          .writeHead(stub.reply.status, stub.reply.headers)
          .end(JSON.stringify(stub.reply.body));
      else response.destroy();
    });
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  stub.origin = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  beforeEach(() => {
    stub.calls = [];
    stub.reply = { status: 202 };
  });
  afterAll(() => void httpServer.close());
  return stub;
}
