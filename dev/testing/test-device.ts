import type { Member } from '@/api/generated/types.gen';
import type { IncidentState } from '@/domain/log/types';
import type { DepartmentServices } from '@/services/create-department-services';
import { createServices, type Services } from '@/services/create-services';
import type { SessionState } from '@/services/session/session-service';

import { FAKE_API_URL, type FakeServer } from '../fake-server';
import { FAKE_PASSWORD } from '../fake-server/routes/auth';
import { ADMIN } from './builders/department';
import { INCIDENT_ID } from './builders/incident';
import { createTestServiceAdapters, type TestServiceAdapters } from './service-adapters';

/** The app's real services on test adapters, with no screens. Needs Jest's fake timers. */
export interface TestDevice {
  adapters: TestServiceAdapters;
  services: Services;
  /** @throws When nobody is signed in. */
  readonly department: DepartmentServices;
  getIncident(incidentId?: string): IncidentState | undefined;
  getSessionStatus(): SessionState['status'];
  listTexts(incidentId?: string): string[];
  signIn(member: Member): Promise<void>;
  /** Ends the process and starts another on the same storage. */
  restart(): Promise<void>;
}

/** Runs the timers that are due within `durationMs`, and every promise that they settle. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a device on which `member` has signed in and the first sync has finished. */
export async function startTestDevice(
  server: FakeServer,
  { member = ADMIN, adapters = createTestServiceAdapters() } = {},
): Promise<TestDevice> {
  const httpAdapter = server.createHttpAdapter(adapters.network.isConnected);
  const startServices = (): Services =>
    createServices({ adapters, apiUrl: FAKE_API_URL, httpAdapter });

  const device: TestDevice = {
    adapters,
    services: startServices(),
    get department() {
      const { departmentServices } = device.services.session.store.getState();
      if (!departmentServices) throw new Error('No member is signed in on the test device');
      return departmentServices;
    },
    getIncident: (incidentId = INCIDENT_ID) => device.department.incidents.loadState(incidentId),
    getSessionStatus: () => device.services.session.store.getState().status,
    listTexts: (incidentId) =>
      device.getIncident(incidentId)?.entries.map(({ text }) => text) ?? [],
    async signIn({ email }) {
      await device.services.session.signIn({ email: email ?? '', password: FAKE_PASSWORD });
      await advanceTime();
    },
    async restart() {
      device.services.stop();
      device.services = startServices();
      await device.services.session.restore();
      await advanceTime();
    },
  };
  await device.signIn(member);
  return device;
}
