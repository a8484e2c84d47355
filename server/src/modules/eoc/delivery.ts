import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { getOnlyRow, runTransaction } from '../../db/database.js';
import { type DepartmentRow, departments } from '../../db/schema/departments.js';
import type { IntegrationRow } from '../../db/schema/integrations.js';
import type { Dependencies } from '../../dependencies.js';
import { defineJob, type Job } from '../../jobs/job.js';
import { idSchema } from '../../lib/schemas.js';
import { integrationErrors } from '../integrations/errors.js';
import { decryptKey } from '../integrations/keys.js';
import {
  findIntegration,
  recordIntegrationFailure,
  recordIntegrationMessage,
} from '../integrations/queries.js';
import type { IntegrationFailure } from '../integrations/schemas.js';
import { type EocOutcome, postToEoc } from './client.js';
import { getRequest, type RequestOnIncident } from './queries.js';
import { eocAnswerSchema } from './schemas.js';
import { changeRequestStatus, describeRequest, recordEocReport } from './status.js';

const MAX_RETRY_DELAY_SECONDS = 30;

interface OutgoingMessage {
  idempotencyKey: string;
  message: object;
  /** Shown to admins as the last message. */
  description: string;
}

/** Posts to the EOC and records the outcome for the Integrations screen. */
async function sendMessage(
  { database, config, clock }: Dependencies,
  integration: IntegrationRow,
  { description, ...content }: OutgoingMessage,
): Promise<EocOutcome> {
  const key = decryptKey(
    config.secretKey,
    integration.departmentId,
    integration.encryptedKey ?? '',
  );
  const url = new URL(integration.url ?? '');
  const outcome: EocOutcome =
    key === null
      ? {
          failure: {
            code: 'keyUnreadable',
            detail: 'SECRET_KEY has changed since the key was stored',
          },
        }
      : await postToEoc({ url, key, allowedOrigins: config.eocAllowedOrigins, ...content });
  if (outcome.failure)
    await recordIntegrationFailure(database, integration, outcome.failure, clock.now());
  else await recordIntegrationMessage(database, integration, description, clock.now());
  return outcome;
}

export async function sendTestMessage(
  dependencies: Dependencies,
  { id, name }: DepartmentRow,
): Promise<IntegrationFailure | null> {
  const integration = await findIntegration(dependencies.database, {
    departmentId: id,
    kind: 'eoc',
  });
  if (!integration) throw integrationErrors.notLinked('eoc');
  const { failure } = await sendMessage(dependencies, integration, {
    idempotencyKey: randomUUID(),
    message: { event: 'test', department: { id, name } },
    description: 'Test message delivered',
  });
  return failure;
}

/** Returns whether the EOC now has the request. */
async function attemptDelivery(
  dependencies: Dependencies,
  { request, incident }: RequestOnIncident,
): Promise<boolean> {
  const { database } = dependencies;
  const { departmentId } = incident;
  const integration = await findIntegration(database, { departmentId, kind: 'eoc' });
  if (!integration) return false;
  const department = getOnlyRow(
    await database
      .select({ id: departments.id, name: departments.name })
      .from(departments)
      .where(eq(departments.id, departmentId)),
  );
  const { id: requestId, incidentId, status, sentAt, eocNote, ...requestFields } = request;
  const { type, address, lat, lon, icName } = incident;

  const outcome = await sendMessage(dependencies, integration, {
    idempotencyKey: requestId,
    message: {
      event: 'resourceRequest',
      requestId,
      ...requestFields,
      department,
      incident: { id: incidentId, type, address, lat, lon, icName },
    },
    description: `Request for ${describeRequest(request)} delivered`,
  });
  if (outcome.failure) return false;
  await recordEocReport(
    dependencies,
    departmentId,
    requestId,
    eocAnswerSchema.safeParse(outcome.body).data,
  );
  return true;
}

function cancelAfterIncident(
  dependencies: Dependencies,
  departmentId: string,
  requestId: string,
): Promise<unknown> {
  return changeRequestStatus(dependencies, departmentId, requestId, ({ request }) => {
    const text = `Request for ${describeRequest(request)} withdrawn: the incident closed before the EOC received it`;
    return request.status === 'queued'
      ? { author: null, fields: { status: 'cancelled' }, text }
      : null;
  });
}

const deliverySchema = z.object({
  departmentId: idSchema,
  requestId: idSchema,
  failureCount: z.int(),
});

/** Retries until the EOC has the request, it is cancelled, or its incident ends. */
export const deliverRequestJob: Job<z.infer<typeof deliverySchema>> = defineJob({
  name: 'deliver-resource-request',
  data: deliverySchema,
  async handle({ departmentId, requestId, failureCount }, dependencies) {
    const { database, jobQueue, clock } = dependencies;
    const current = await getRequest(database, departmentId, requestId);
    if (current.request.status !== 'queued') return;
    if (current.incident.status === 'closed' || current.incident.deletedAt) {
      await cancelAfterIncident(dependencies, departmentId, requestId);
      return;
    }
    if (await attemptDelivery(dependencies, current)) return;

    // The queue's own backoff has no upper bound, and a request is too urgent for a long delay.
    const delaySeconds = Math.min(2 ** failureCount, MAX_RETRY_DELAY_SECONDS);
    const runAt = new Date(clock.now().getTime() + delaySeconds * 1000);
    const data = { departmentId, requestId, failureCount: failureCount + 1 };
    await runTransaction(database, (transaction) =>
      jobQueue.enqueue(transaction, deliverRequestJob, data, runAt),
    );
  },
});
