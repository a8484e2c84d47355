import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import type { EocStatusReport } from '@/api/generated/types.gen';

import { DEMO_EOC_KEY } from './keys';

const MAX_FILLED_QUANTITY = 5;

const messageSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('test') }),
  z.object({
    event: z.literal('resourceRequest'),
    requestId: z.uuid(),
    qty: z.int(),
    department: z.object({ id: z.uuid() }),
  }),
]);

type ResourceRequest = Extract<z.infer<typeof messageSchema>, { event: 'resourceRequest' }>;

interface MockEocOptions {
  port: number;
  /** The Bugle server that receives status reports. */
  serverUrl: string;
  /** The time between receiving a request and acknowledging it, and again until the answer. */
  stepDelayMs: number;
}

export interface MockEoc {
  url: string;
  /** The id of each request that it has acted on. A repeated delivery is not acted on again. */
  requestIds: string[];
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

/** An EOC on loopback that acknowledges each request, then fills up to five and refuses more. */
export function createMockEoc({ port, serverUrl, stepDelayMs }: MockEocOptions): MockEoc {
  const requestIds: string[] = [];

  function reportStatus(
    request: ResourceRequest,
    report: Omit<EocStatusReport, 'requestId'>,
    delayMs: number,
  ): void {
    setTimeout(() => {
      fetch(`${serverUrl}/eoc/${request.department.id}/status`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${DEMO_EOC_KEY}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ requestId: request.requestId, ...report }),
      }).catch((error: unknown) => console.warn('Mock EOC status report failed', error));
    }, delayMs).unref();
  }

  /** Returns the HTTP status to answer with. */
  async function receiveMessage(httpRequest: IncomingMessage): Promise<number> {
    if (httpRequest.headers.authorization !== `Bearer ${DEMO_EOC_KEY}`) return 401;
    const message = messageSchema.safeParse(await json(httpRequest).catch(() => null)).data;
    if (!message) return 400;
    if (message.event === 'test' || requestIds.includes(message.requestId)) return 202;

    requestIds.push(message.requestId);
    const answer =
      message.qty > MAX_FILLED_QUANTITY
        ? ({
            status: 'refused',
            note: `Only ${MAX_FILLED_QUANTITY} available in the county`,
          } as const)
        : ({ status: 'filled', note: 'On the way from Fairview, about 15 minutes' } as const);
    reportStatus(message, { status: 'acknowledged' }, stepDelayMs);
    reportStatus(message, answer, 2 * stepDelayMs);
    return 202;
  }

  const httpServer = createServer((request, response) => {
    void receiveMessage(request).then((status) => response.writeHead(status).end());
  });

  return {
    url: `http://127.0.0.1:${port}`,
    requestIds,
    async start() {
      await once(httpServer.listen(port, '127.0.0.1'), 'listening');
    },
    async stop() {
      if (httpServer.listening) await once(httpServer.close(), 'close');
    },
  };
}
