import { setTimeout as sleep } from 'node:timers/promises';

import type { ApiSession } from '@dev/seed/accounts';
import type { NodeDevice } from '@dev/testing/node-device';

import type { Choices } from './actions';

const TEN_MINUTES_MS = 600_000;
const MAX_PAUSE_MS = 40;

interface FaultContext {
  device: NodeDevice;
  sessions: readonly ApiSession[];
  choices: Choices;
}

type Fault = (context: FaultContext) => unknown;

export const FAULTS = {
  disconnect: ({ device }) => device.adapters.network.setConnected(false),
  reconnect: ({ device }) => device.adapters.network.setConnected(true),
  loseResponses: ({ device, choices: [first] }) => (device.lostResponseCount = 1 + (first % 2)),
  restart: ({ device }) => device.restart(),
  setClock: ({ device, choices: [first] }) =>
    (device.adapters.clock.skewMs = ((first % 3) - 1) * TEN_MINUTES_MS),
  /** Lets requests in flight get part of the way, with the disk full one time in four. */
  async advanceRequests({ device: { adapters, services }, choices: [first, second] }) {
    adapters.storage.isFull = second % 4 === 0;
    services.connection.requestRetry();
    await sleep(first % MAX_PAUSE_MS);
    adapters.storage.isFull = false;
  },
  async switchMember({ device, sessions, choices: [first] }) {
    const session = sessions[first % sessions.length];
    await device.services.session.signOut();
    device.adapters.network.setConnected(true);
    if (session) await device.signIn(session);
  },
} satisfies Record<string, Fault>;

export function clearFaults(device: NodeDevice): void {
  device.lostResponseCount = 0;
  device.adapters.network.setConnected(true);
}
