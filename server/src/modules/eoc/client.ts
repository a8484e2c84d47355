import { lookup } from 'node:dns/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';

import type { IntegrationFailure } from '../integrations/schemas.js';
import { createPublicLookup, findUrlProblem, PrivateAddressError } from './address-guard.js';

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 64 * 1024;

export interface EocCall {
  url: URL;
  key: string;
  idempotencyKey: string;
  message: object;
  allowedOrigins: string[];
}

/** `body` is the parsed JSON of a 2xx response, or undefined if it holds none. */
export type EocOutcome = { failure: null; body: unknown } | { failure: IntegrationFailure };

/** Uses node:http rather than fetch, which accepts no `lookup`. It follows no redirects. */
function sendRequest(call: EocCall, signal: AbortSignal): Promise<IncomingMessage> {
  const { url, key, idempotencyKey, message, allowedOrigins } = call;
  const options = {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${key}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': idempotencyKey,
      'User-Agent': 'Bugle',
    },
    lookup: allowedOrigins.includes(url.origin) ? undefined : createPublicLookup(lookup),
    agent: false,
    signal,
  };
  return new Promise((resolve, reject) => {
    const { request } = url.protocol === 'https:' ? https : http;
    request(url, options, resolve).on('error', reject).end(JSON.stringify(message));
  });
}

async function readJson(response: AsyncIterable<Buffer>): Promise<unknown> {
  let content = Buffer.alloc(0);
  try {
    for await (const chunk of response) {
      content = Buffer.concat([content, chunk]);
      if (content.length > MAX_RESPONSE_BYTES) return undefined;
    }
    return JSON.parse(content.toString());
  } catch {
    return undefined;
  }
}

function describeStatusCode(statusCode: number): IntegrationFailure {
  const detail = `HTTP ${statusCode}`;
  if (statusCode >= 300 && statusCode < 400) return { code: 'redirected', detail };
  return {
    code: statusCode === 401 || statusCode === 403 ? 'keyRefused' : 'errorResponse',
    detail,
  };
}

function describeError(error: unknown, signal: AbortSignal): IntegrationFailure {
  if (error instanceof PrivateAddressError)
    return { code: 'addressNotAllowed', detail: error.message };
  if (signal.aborted) return { code: 'timedOut', detail: `No response within ${TIMEOUT_MS} ms` };
  return {
    code: 'unreachable',
    detail: error instanceof Error && 'code' in error ? String(error.code) : '',
  };
}

/** Posts one message. It never rejects: every failure is an outcome. */
export async function postToEoc(call: EocCall): Promise<EocOutcome> {
  const problem = findUrlProblem(call.url, call.allowedOrigins);
  if (problem !== null) return { failure: { code: 'addressNotAllowed', detail: problem } };

  const signal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    const response = await sendRequest(call, signal);
    const body = await readJson(response);
    const { statusCode = 0 } = response;
    const isSuccess = statusCode >= 200 && statusCode < 300;
    return isSuccess ? { failure: null, body } : { failure: describeStatusCode(statusCode) };
  } catch (error) {
    return { failure: describeError(error, signal) };
  }
}
