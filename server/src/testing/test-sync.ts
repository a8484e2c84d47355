import { type SyncResponse, syncResponseSchema } from '../modules/sync/schemas.js';
import type { TestUser } from './test-department.js';

export async function fetchSnapshot(user: TestUser): Promise<SyncResponse> {
  return syncResponseSchema.parse((await user.api.get('/sync/snapshot').expect(200)).body);
}

/** The default wait is longer than any test takes, so a missed wake-up gives an empty response. */
export async function pollChanges(
  user: TestUser,
  cursor: string,
  waitSeconds = 25,
): Promise<SyncResponse> {
  const response = await user.api.get('/sync').query({ cursor, waitSeconds }).expect(200);
  return syncResponseSchema.parse(response.body);
}
