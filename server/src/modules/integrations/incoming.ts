import type { Request } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { httpErrors } from '../../http/errors.js';
import { getBearerToken } from '../../http/request.js';
import { describeIssues } from '../../http/validation.js';
import { limitByAddress, recordFailure } from '../auth/throttle.js';
import { integrationErrors } from './errors.js';
import { isKeyValid } from './keys.js';
import { findIntegration, type IntegrationReference, recordIntegrationFailure } from './queries.js';

const MAX_KEY_FAILURES = 20;

/**
 * Checks the key, then the body, of a message from CAD or the EOC, and shows either failure to
 * admins. The right key is never throttled: retries with an old key must not block a dispatch.
 */
export async function readIncomingMessage<Message>(
  dependencies: Dependencies,
  reference: IntegrationReference,
  request: Request,
  schema: z.ZodType<Message>,
): Promise<Message> {
  const { database, clock } = dependencies;
  const integration = await findIntegration(database, reference);
  const key = getBearerToken(request) ?? '';
  if (!integration || !isKeyValid(integration.keyHash, reference.departmentId, key)) {
    await recordFailure(dependencies, [limitByAddress(request, 'integration', MAX_KEY_FAILURES)]);
    await recordIntegrationFailure(
      database,
      reference,
      { code: 'invalidKey', detail: '' },
      clock.now(),
    );
    throw integrationErrors.invalidKey();
  }

  const result = schema.safeParse(request.body, { reportInput: true });
  if (result.success) return result.data;
  const detail = describeIssues(result.error, 'body');
  await recordIntegrationFailure(
    database,
    reference,
    { code: 'invalidMessage', detail },
    clock.now(),
  );
  throw httpErrors.invalidRequest(detail);
}
