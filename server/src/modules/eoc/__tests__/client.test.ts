import { expect, test } from 'vitest';

import { type EocOutcome, postToEoc } from '../client.js';
import { useStubEoc } from './stub-eoc.js';

const eoc = await useStubEoc();

function postToStub(allowedOrigins = [eoc.origin]): Promise<EocOutcome> {
  return postToEoc({
    url: new URL(eoc.origin),
    key: 'key',
    idempotencyKey: 'id',
    message: {},
    allowedOrigins,
  });
}

test('a loopback address that is not allowed receives nothing', async () => {
  expect(await postToStub([])).toMatchObject({ failure: { code: 'addressNotAllowed' } });
  expect(eoc.calls).toEqual([]);
});

test('a redirect is reported and not followed', async () => {
  eoc.reply = { status: 307, headers: { Location: `${eoc.origin}/elsewhere` } };

  expect(await postToStub()).toEqual({ failure: { code: 'redirected', detail: 'HTTP 307' } });
  expect(eoc.calls).toHaveLength(1);
});

test.each([
  { reply: { status: 401 }, code: 'keyRefused' },
  { reply: { status: 500 }, code: 'errorResponse' },
  { reply: null, code: 'unreachable' },
])('the reply $reply is reported as $code', async ({ reply, code }) => {
  eoc.reply = reply;

  expect(await postToStub()).toMatchObject({ failure: { code } });
});

test('an oversized success counts as delivered, and its body is ignored', async () => {
  eoc.reply = { status: 200, body: { status: 'filled', padding: 'x'.repeat(200_000) } };

  expect(await postToStub()).toEqual({ failure: null, body: undefined });
});
