import type { Dispatch, DispatchResult } from '@/api/generated/types.gen';
import { zDispatchResult } from '@/api/generated/zod.gen';

import { DEMO_CAD_KEY } from './keys';

/** Posts as a dispatch vendor would: plain HTTP, with the key as the bearer token. */
export async function sendDispatch(
  serverUrl: string,
  departmentId: string,
  dispatch: Dispatch,
  key = DEMO_CAD_KEY,
): Promise<DispatchResult> {
  const response = await fetch(`${serverUrl}/cad/${departmentId}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(dispatch),
  });
  if (!response.ok)
    throw new Error(`POST /cad answered ${response.status}: ${await response.text()}`);
  return zDispatchResult.parse(await response.json());
}

export function buildSampleDispatch(overrides: Partial<Dispatch> = {}): Dispatch {
  return {
    dispatchId: `F-${Date.now()}`,
    type: 'F RES STRUC',
    address: '52 Orchard Lane',
    dispatchedAt: new Date().toISOString(),
    units: [
      { callSign: 'E05', status: 'enroute' },
      { callSign: 'M2', status: 'enroute' },
      { callSign: 'TND 1' },
      { callSign: 'ENG 73', crew: ['Nina Abbott', 'Joel Pruitt', 'Omar Haddad'] },
    ],
    ...overrides,
  };
}
