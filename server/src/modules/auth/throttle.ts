import { and, eq, gt, gte, lte, or, sql } from 'drizzle-orm';
import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

import { failedAttempts } from '../../db/schema/auth.js';
import type { Dependencies } from '../../dependencies.js';
import { httpErrors } from '../../http/errors.js';
import { hashToken } from '../../lib/tokens.js';

const WINDOW_MINUTES = 15;

type ThrottleDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Allows `maxFailures` failed attempts per window for one `key`. Successes are never counted. */
export interface FailureLimit {
  key: string;
  maxFailures: number;
}

/** Builds a limit for one client address (an IPv6 subnet counts as one) within `scope`. */
export function limitByAddress(request: Request, scope: string, maxFailures: number): FailureLimit {
  return { key: `${ipKeyGenerator(request.ip ?? '')} ${scope}`, maxFailures };
}

/** Throws 429 if any of `limits` has been reached. */
async function assertBelowLimits(
  { database, clock }: ThrottleDependencies,
  limits: FailureLimit[],
): Promise<void> {
  const reachedConditions = limits.map(({ key, maxFailures }) =>
    and(eq(failedAttempts.keyHash, hashToken(key)), gte(failedAttempts.failureCount, maxFailures)),
  );
  const reachedCount = await database.$count(
    failedAttempts,
    and(gt(failedAttempts.expiresAt, clock.now()), or(...reachedConditions)),
  );
  if (reachedCount > 0) throw httpErrors.tooManyAttempts(WINDOW_MINUTES);
}

/** Counts one failure against each of `limits`, or throws 429 if one was already reached. */
export async function recordFailure(
  dependencies: ThrottleDependencies,
  limits: FailureLimit[],
): Promise<void> {
  await assertBelowLimits(dependencies, limits);
  const { database, clock } = dependencies;
  const now = clock.now();
  const expiresAt = new Date(now.getTime() + WINDOW_MINUTES * 60_000);
  await database.delete(failedAttempts).where(lte(failedAttempts.expiresAt, now));
  await database
    .insert(failedAttempts)
    .values(limits.map(({ key }) => ({ keyHash: hashToken(key), failureCount: 1, expiresAt })))
    .onConflictDoUpdate({
      target: failedAttempts.keyHash,
      set: { failureCount: sql`${failedAttempts.failureCount} + 1` },
    });
}

/**
 * Runs `attempt`, which checks a guessable secret and returns null on a mismatch. The limits are
 * checked again afterwards, so that a burst of parallel guesses learns nothing past the limit.
 */
export async function runThrottled<Result>(
  dependencies: ThrottleDependencies,
  limits: FailureLimit[],
  attempt: () => Promise<Result | null>,
): Promise<Result | null> {
  await assertBelowLimits(dependencies, limits);
  const result = await attempt();
  await (result === null ? recordFailure : assertBelowLimits)(dependencies, limits);
  return result;
}
