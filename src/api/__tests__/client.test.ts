import { AxiosError, type AxiosResponse } from 'axios';

import { createApiClient } from '../client';
import { getPermanentError } from '../errors';
import { getSession } from '../generated/sdk.gen';

async function requestWithResponse(
  status: number,
  contentType: string,
): Promise<{ error: unknown; onReachabilityChange: jest.Mock; onTokenRejected: jest.Mock }> {
  const callbacks = { onReachabilityChange: jest.fn(), onTokenRejected: jest.fn() };
  const client = createApiClient({
    ...callbacks,
    apiUrl: 'https://bugle.test',
    getDeviceTime: () => 0,
    getToken: () => 'token',
    onServerTime: jest.fn(),
    async httpAdapter(config) {
      const response: AxiosResponse = {
        status,
        statusText: '',
        config,
        data: '',
        headers: { 'content-type': contentType },
      };
      if (status === 200) return response;
      throw new AxiosError('Request failed', undefined, config, undefined, response);
    },
  });
  const error: unknown = await getSession({ client }).then(
    () => undefined,
    (cause: unknown) => cause,
  );
  return { error, ...callbacks };
}

describe('a page from a captive portal', () => {
  it.each([200, 401, 403, 404])('is a retryable network error at status %i', async (status) => {
    const { error, onReachabilityChange } = await requestWithResponse(status, 'text/html');

    expect(error).toBeInstanceOf(AxiosError);
    expect(getPermanentError(error)).toBeNull();
    expect(onReachabilityChange).toHaveBeenLastCalledWith(false);
  });

  it('signs nobody out', async () => {
    const { onTokenRejected } = await requestWithResponse(401, 'text/html');

    expect(onTokenRejected).not.toHaveBeenCalled();
  });
});

describe('an error from the API', () => {
  it('rejects the token on a 401', async () => {
    const { onTokenRejected } = await requestWithResponse(401, 'application/json');

    expect(onTokenRejected).toHaveBeenCalledTimes(1);
  });

  it.each([
    [500, true],
    [503, false],
  ])('with status %i sets reachability to %s', async (status, isReachable) => {
    const { onReachabilityChange } = await requestWithResponse(status, 'application/json');

    expect(onReachabilityChange).toHaveBeenLastCalledWith(isReachable);
  });
});
