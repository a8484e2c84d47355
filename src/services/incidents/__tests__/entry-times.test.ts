import { buildEntry, getTimestamp, INCIDENT_ID } from '@dev/testing/builders/incident';
import { buildUnit, getUnit } from '@dev/testing/builders/units';
import { createTestServiceAdapters } from '@dev/testing/service-adapters';
import { startSyncScenario, writeNote } from '@dev/testing/sync-scenario';
import { advanceTime, type TestDevice } from '@dev/testing/test-device';

import { orderEvacuation } from '@/domain/evacuation/evacuation-commands';
import type { Command } from '@/domain/log/types';
import { declareMayday } from '@/domain/mayday/mayday-commands';
import { resetUnitTimer } from '@/domain/timers/unit-timer';
import { addUnits } from '@/domain/units/add-units';

const TEN_MINUTES_MS = 600_000;

describe('entry times', () => {
  it.each([TEN_MINUTES_MS, -TEN_MINUTES_MS])(
    'corrects a device clock that is off by %i ms',
    async (skewMs) => {
      const adapters = createTestServiceAdapters();
      adapters.clock.skewMs = skewMs;
      const { device } = await startSyncScenario({ adapters });

      const entry = writeNote(device, 'Water on fire');

      expect(entry).toMatchObject({
        at: getTimestamp(1),
        deviceTime: getTimestamp(1 + skewMs / 60_000),
      });
    },
  );

  it('keeps the correction across a restart with no server', async () => {
    const adapters = createTestServiceAdapters();
    adapters.clock.skewMs = TEN_MINUTES_MS;
    const { server, device } = await startSyncScenario({ adapters });
    server.setRunning(false);

    await device.restart();

    expect(writeNote(device, 'Water on fire').at).toBe(getTimestamp(1));
  });

  it('orders an entry after the latest one in the incident, even if that is in the future', async () => {
    const { server, device } = await startSyncScenario();
    server.database.appendEntry(buildEntry({ at: '2026-03-14T14:05:00.000Z' }));
    await advanceTime();

    expect(writeNote(device, 'Water on fire').at).toBe('2026-03-14T14:05:00.001Z');
  });
});

describe('a second tap on an offline device whose clock is set back', () => {
  const tapFreshAir: Command<object> = (state, _input, context) =>
    resetUnitTimer(state, { unitOnSceneId: getUnit(state, 'Engine 1').id }, context);

  const tapEvacuate: Command<object> = (state, _input, context) =>
    orderEvacuation(state, undefined, context);

  async function startOfflineDevice(): Promise<TestDevice> {
    const { server, device } = await startSyncScenario();
    server.setRunning(false);
    const units = [buildUnit('Engine 1')];
    device.department.writer.runCommand(INCIDENT_ID, addUnits, { units, status: 'onScene' });
    await advanceTime(60_000);
    return device;
  }

  describe.each([
    ['MAYDAY', declareMayday],
    ['Fresh air', tapFreshAir],
    ['Evacuate', tapEvacuate],
  ])('on %s', (_label, command) => {
    function runTap({ department }: TestDevice): boolean {
      return department.writer.runCommand(INCIDENT_ID, command, {}) !== null;
    }

    it('counts when the clock changed between the taps', async () => {
      const device = await startOfflineDevice();
      runTap(device);

      device.adapters.clock.skewMs = -TEN_MINUTES_MS;
      await advanceTime(30_000);

      expect(runTap(device)).toBe(true);
    });

    it.each([
      ['counts', 30_000, true],
      ['is a double tap', 300, false],
    ])('%s %i ms after a first tap on the changed clock', async (_outcome, delayMs, isCounted) => {
      const device = await startOfflineDevice();
      device.adapters.clock.skewMs = -TEN_MINUTES_MS;
      runTap(device);

      await advanceTime(delayMs);

      expect(runTap(device)).toBe(isCounted);
    });
  });
});
