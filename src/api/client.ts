import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  create,
  isAxiosError,
  isCancel,
} from 'axios';

import { type Client, createClient } from './generated/client';

export type ApiClient = Client;

export interface ServerTimeSample {
  serverTime: number;
  /** Device time at which the request was sent. */
  sentAt: number;
}

interface ApiClientOptions {
  apiUrl: string;
  /** Replaces the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  getDeviceTime: () => number;
  getToken: () => string | null;
  onServerTime: (sample: ServerTimeSample) => void;
  onReachabilityChange: (isReachable: boolean) => void;
  /** Called when the server answers 401 to the current token. */
  onTokenRejected: () => void;
}

const DEFAULT_TIMEOUT_MS = 15_000;
const SERVER_TIME_HEADER = 'x-server-time';
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

/** False for a page from a captive portal or proxy, whose status says nothing about the request. */
function isApiResponse({ headers, status }: AxiosResponse): boolean {
  // A proxy's body size limit is permanent, so that response counts.
  if (SERVER_TIME_HEADER in headers || status === 413) return true;
  return String(headers['content-type']).includes('application/json');
}

/** Creates the app's one axios instance, wrapped for the generated SDK functions. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const axios = create({ timeout: DEFAULT_TIMEOUT_MS });
  if (options.httpAdapter) axios.defaults.adapter = options.httpAdapter;
  const sendTimes = new WeakMap<object, number>();

  function inspectResponse(response: AxiosResponse): AxiosResponse {
    const { config, headers, status } = response;
    if (!isApiResponse(response)) {
      options.onReachabilityChange(false);
      const message = `Response to ${config.url} (status ${status}) is not from the API`;
      throw new AxiosError(message, AxiosError.ERR_NETWORK, config);
    }
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    const sentAt = sendTimes.get(config);
    if (serverTime > 0 && sentAt !== undefined) options.onServerTime({ serverTime, sentAt });

    options.onReachabilityChange(!GATEWAY_ERROR_STATUSES.includes(status));
    if (status === 401 && config.headers.Authorization === `Bearer ${options.getToken()}`) {
      options.onTokenRejected();
    }
    return response;
  }

  axios.interceptors.request.use((config) => {
    const token = options.getToken();
    if (token) config.headers.Authorization ??= `Bearer ${token}`;
    sendTimes.set(config, options.getDeviceTime());
    return config;
  });

  axios.interceptors.response.use(inspectResponse, (error: unknown) => {
    if (isAxiosError(error) && error.response) inspectResponse(error.response);
    else if (!isCancel(error)) options.onReachabilityChange(false);
    throw error;
  });

  return createClient({ axios, baseURL: options.apiUrl, throwOnError: true });
}
