import type { AxiosAdapter } from 'axios';

import type { Settings } from '@/api/generated/types.gen';
import type { IncidentState } from '@/domain/log/types';
import { runInterruptible, waitForEvent } from '@/lib/async';
import { createEmitter } from '@/lib/emitter';

import { buildSettings } from '../testing/builders/department';
import { createFakeDatabase, type FakeDatabase } from './database';
import { dispatchRequest, type FakeRequest } from './dispatch';
import { FakeApiError, type FakeRoute, matchUrl, type Method } from './route';
import { createFakeRoutes } from './routes';
import { createFakeTransport, type RequestHandler } from './transport';

export const FAKE_API_URL = 'https://bugle.test';

/** `lostResponse` handles the request and then drops the connection; `hang` never answers. */
export type Fault = 'networkError' | 'lostResponse' | 'hang' | FakeApiError;

export interface FakeServer {
  database: FakeDatabase;
  /** Every request that reached the server, oldest first. */
  requests: FakeRequest[];
  listRequests(method: Method, url: string): FakeRequest[];
  /** Stores the entries of `state` that the database lacks, as if another device had written. */
  addIncident(state: IncidentState): void;
  /** Adds routes that take precedence over the existing ones. */
  addRoutes(...routes: FakeRoute[]): void;
  /** Applies `fault` to the next `count` matching requests. */
  injectFault(method: Method, url: string, fault: Fault, count?: number): void;
  /** Stopping drops the open connections and refuses new ones. */
  setRunning(isRunning: boolean): void;
  /** Returns a device's transport, which fails while `isConnected` returns false. */
  createHttpAdapter(isConnected?: () => boolean): AxiosAdapter;
}

/** An in-memory server for one department. It stores what it is sent and enforces no rules. */
export function createFakeServer(settings: Partial<Settings> = {}): FakeServer {
  const database = createFakeDatabase(buildSettings(settings));
  const routes = createFakeRoutes();
  const requests: FakeRequest[] = [];
  const faults: { method: Method; url: string; fault: Fault; count: number }[] = [];
  const stopped = createEmitter();
  let isRunning = true;

  const isMatch = (request: FakeRequest, method: Method, url: string): boolean =>
    request.method === method && matchUrl(url, request.pathname) !== null;

  function takeFault(request: FakeRequest): Fault | undefined {
    const match = faults.find(
      ({ method, url, count }) => count > 0 && isMatch(request, method, url),
    );
    if (match) match.count -= 1;
    return match?.fault;
  }

  const handleRequest: RequestHandler = async (request, signal) => {
    requests.push(request);
    const fault = takeFault(request);
    if (fault instanceof FakeApiError) return { status: fault.status, body: fault.body };
    if (fault === 'hang') await waitForEvent([], signal);
    if (fault === 'hang' || fault === 'networkError') return null;
    const response = await dispatchRequest(routes, request, database, signal);
    return fault === 'lostResponse' || signal.aborted ? null : response;
  };

  return {
    database,
    requests,
    listRequests: (method, url) => requests.filter((request) => isMatch(request, method, url)),
    addIncident: (state) => state.entries.forEach((entry) => database.appendEntry(entry)),
    addRoutes: (...addedRoutes) => void routes.unshift(...addedRoutes),
    injectFault: (method, url, fault, count = 1) => void faults.push({ method, url, fault, count }),
    setRunning(value) {
      isRunning = value;
      if (!isRunning) stopped.emit();
    },
    createHttpAdapter: (isConnected = () => true) =>
      createFakeTransport(async (request, signal) => {
        if (!isRunning || !isConnected()) return null;
        return runInterruptible((open) => handleRequest(request, open), stopped.subscribe, signal);
      }),
  };
}
