import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import type { TestUser } from '../../../testing/test-department.js';
import { buildChange, getMinuteTime } from '../../../testing/test-fireground.js';
import { appendEntry, createTestIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { fetchDashboard, startSharing } from './share-requests.js';

const server = useTestServer();
let admin: TestUser;
let incidentId: string;
let token: string;

beforeEach(async () => {
  ({ admin, incidentId } = await createTestIncident(server));
  server.clock.set(getMinuteTime(10));
  ({ token } = await startSharing(admin, incidentId));
  await fetchDashboard(server, token);
});

it("a repeated poll reads no entry's changes while the log is unchanged", async () => {
  const querySpy = vi.spyOn(server.dependencies.database.$client, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await fetchDashboard(server, token);

  const statements = JSON.stringify(querySpy.mock.calls);
  expect(statements).toContain('share_links');
  expect(statements).not.toContain('changes');
});

it('a repeated poll carries the current time', async () => {
  server.clock.set(getMinuteTime(11));

  expect(await fetchDashboard(server, token)).toMatchObject({ generatedAt: getMinuteTime(11) });
});

it('a repeated poll shows an offline entry that is older than the latest one', async () => {
  const changes = [buildChange('victim', { tag: 'V1' })];
  await appendEntry(admin, incidentId, { at: getMinuteTime(1), changes });

  expect((await fetchDashboard(server, token)).victimCounts.total).toBe(1);
});
