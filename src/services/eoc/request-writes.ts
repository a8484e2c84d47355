import { z } from 'zod';

import type { SaveResourceRequestData } from '@/api/generated/types.gen';
import { zResourceRequestInput } from '@/api/generated/zod.gen';
import type { UnsentWrite } from '@/domain/eoc/resource-requests';

import type { QueuedRequest } from '../queue/types';
import type { WriteQueue } from '../queue/write-queue';

const REQUESTS_URL: SaveResourceRequestData['url'] = '/eoc/requests';
const inputSchema = zResourceRequestInput.extend({ id: z.uuid() });

/** Returns an empty list for a queued request that is not about the EOC. */
export function parseUnsentWrite({ method, url, body }: QueuedRequest): UnsentWrite[] {
  if (method === 'DELETE' && url.startsWith(`${REQUESTS_URL}/`)) {
    return [{ type: 'cancel', requestId: url.slice(REQUESTS_URL.length + 1) }];
  }
  const input = url === REQUESTS_URL ? inputSchema.safeParse(body).data : undefined;
  return input ? [{ type: 'save', input }] : [];
}

export function queueResourceRequest(
  queue: WriteQueue,
  input: z.infer<typeof inputSchema>,
  description: string,
): void {
  queue.appendRequest({ method: 'POST', url: REQUESTS_URL, body: input, description });
}

/**
 * Withdraws the request's unsent writes, so that reconnecting cannot deliver it. The server is
 * told as well, because it may have stored a write whose response was lost.
 */
export function queueCancellation(queue: WriteQueue, requestId: string, description: string): void {
  const writeIds = [...queue.iteratePending(), ...queue.store.getState().refusedWrites]
    .filter(
      (write) =>
        write.type === 'request' &&
        parseUnsentWrite(write.request).some(
          (unsent) => unsent.type === 'save' && unsent.input.id === requestId,
        ),
    )
    .map(({ id }) => id);
  queue.appendRequest({ method: 'DELETE', url: `${REQUESTS_URL}/${requestId}`, description });
  queue.remove(writeIds);
}
