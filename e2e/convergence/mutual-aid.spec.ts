import { buildSampleDispatch, sendDispatch } from '@dev/integrations/dispatch';
import { DEMO_CAD_KEY } from '@dev/integrations/keys';
import { fetchIncidentState } from '@dev/seed/incident-writer';

import { linkCad } from '@/api/generated/sdk.gen';
import { listRepairEntries } from '@/domain/conflicts/repairs';
import { addUnits } from '@/domain/units/add-units';
import { findActiveUnit } from '@/domain/units/unit-summary';

import { expect } from '../support/fixtures';
import { test, waitUntilSynced } from '../support/node-devices';

test('a mutual-aid crew that CAD and an offline device both list is counted once', async ({
  admin,
  server,
  startDevice,
}) => {
  await linkCad({ client: admin.client, body: { key: DEMO_CAD_KEY } });
  const dispatch = buildSampleDispatch({ units: [] });
  const { incidentId } = await sendDispatch(server.url, admin.department.id, dispatch);
  const device = await startDevice(admin);
  const { writer } = device.department;

  device.adapters.network.setConnected(false);
  const crew = [{ name: 'Nina O’Néill' }, { name: null }, { name: null }];
  const units = [{ unitId: null, callSign: 'E-73', crew }];
  writer.runCommand(incidentId, addUnits, { units, status: 'onScene' });
  await sendDispatch(server.url, admin.department.id, {
    ...dispatch,
    units: [{ callSign: 'E73', crew: ['ONEILL, NINA', 'PRUITT, JOEL'] }],
  });
  device.adapters.network.setConnected(true);
  await waitUntilSynced(device);
  for (const draft of listRepairEntries(await fetchIncidentState(admin, incidentId))) {
    writer.writeAutomaticEntry(incidentId, draft);
  }
  await waitUntilSynced(device);

  const unit = findActiveUnit(await fetchIncidentState(admin, incidentId), 'E73');
  expect(unit?.crew.map(({ name }) => name)).toEqual(['Nina O’Néill', null, 'PRUITT, JOEL']);
});
