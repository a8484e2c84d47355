import axios, { AxiosError } from 'axios';

import type { DepartmentServices } from '@/services/create-department-services';
import { createServices, type Services } from '@/services/create-services';

import { type ApiSession, DEMO_PASSWORD } from '../seed/accounts';
import { createTestServiceAdapters, type TestServiceAdapters } from './service-adapters';

/** The app's real services in Node, on in-memory adapters, against a real server. */
export interface NodeDevice {
  /** `adapters.network.setConnected(false)` fails every request, as airplane mode does. */
  adapters: TestServiceAdapters;
  services: Services;
  /** How many of the next uploads reach the server and then lose their response. */
  lostResponseCount: number;
  /** @throws When nobody is signed in. */
  readonly department: DepartmentServices;
  signIn(session: ApiSession): Promise<void>;
  /** Ends the process and starts another on the same storage. */
  restart(): Promise<void>;
}

export async function startNodeDevice(
  session: ApiSession,
  adapters = createTestServiceAdapters(),
): Promise<NodeDevice> {
  const sendRequest = axios.getAdapter('http');
  const startServices = (): Services =>
    createServices({
      adapters,
      apiUrl: session.serverUrl,
      async httpAdapter(config) {
        const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        if (!adapters.network.isConnected()) throw networkError;
        const response = await sendRequest(Object.assign(config, { proxy: false }));
        const isUpload = config.method === 'post' && config.url?.includes('/incidents');
        if (!isUpload || device.lostResponseCount === 0) return response;
        device.lostResponseCount -= 1;
        throw networkError;
      },
    });

  const device: NodeDevice = {
    adapters,
    services: startServices(),
    lostResponseCount: 0,
    get department() {
      const { departmentServices } = device.services.session.store.getState();
      if (!departmentServices) throw new Error('No member is signed in on the Node device');
      return departmentServices;
    },
    signIn: ({ member }) =>
      device.services.session.signIn({ email: member.email ?? '', password: DEMO_PASSWORD }),
    restart() {
      device.services.stop();
      device.services = startServices();
      return device.services.session.restore();
    },
  };
  await device.signIn(session);
  return device;
}
