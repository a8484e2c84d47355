import { createTestHaptics } from '@dev/testing/adapters/haptics';
import {
  createTestNotifications,
  type TestNotifications,
} from '@dev/testing/adapters/notifications';
import { createTestSound, type TestSound } from '@dev/testing/adapters/sound';

import { type AlertScheduler, createAlertScheduler } from '../alert-scheduler';
import type { Alert, AlertConditions } from '../types';

const NOW = 1_000_000;
const CHANNEL_NAMES = { notice: 'a', alarm: 'b', emergency: 'c', muted: 'd', quiet: 'e' };

let notifications: TestNotifications;
let sound: TestSound;
let scheduler: AlertScheduler;

function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'par',
    at: NOW,
    level: 'alarm',
    title: 'PAR is due',
    body: '418 Alder Street',
    target: { incidentId: 'incident', tab: 'par' },
    isMandatory: false,
    isInAppOnly: false,
    ...overrides,
  };
}

const MAYDAY = buildAlert({ id: 'mayday', level: 'emergency', isMandatory: true });
const UPCOMING = buildAlert({ at: NOW + 60_000 });

async function update(alerts: Alert[], conditions: Partial<AlertConditions> = {}): Promise<void> {
  scheduler.update(alerts, {
    now: NOW,
    clockOffsetMs: 0,
    isForeground: true,
    openIncidentId: 'incident',
    isSoundEnabled: true,
    silencedAlertIds: [],
    ...conditions,
  });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  notifications = createTestNotifications();
  sound = createTestSound();
  scheduler = createAlertScheduler({
    notifications,
    sound,
    haptics: createTestHaptics(),
    channelNames: CHANNEL_NAMES,
  });
});

describe('an upcoming alert', () => {
  it('is scheduled on the device clock', async () => {
    await update([UPCOMING], { clockOffsetMs: 5000 });
    expect(notifications.scheduled.get('par')).toMatchObject({
      deviceTime: NOW + 55_000,
      channel: 'alarm',
    });
  });

  it('is not scheduled again for a small change of the clock offset', async () => {
    const schedule = jest.spyOn(notifications, 'schedule');
    await update([UPCOMING]);
    await update([UPCOMING], { clockOffsetMs: 200 });
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('is moved when its time changes', async () => {
    await update([UPCOMING]);
    await update([buildAlert({ at: NOW + 90_000 })]);
    expect(notifications.scheduled.get('par')?.deviceTime).toBe(NOW + 90_000);
  });

  it('is scheduled again after the triggers are invalidated', async () => {
    await update([UPCOMING]);
    notifications.scheduled.clear();
    scheduler.invalidateTriggers();
    await update([UPCOMING]);
    expect(notifications.scheduled.size).toBe(1);
  });

  it('is canceled when its cause ends', async () => {
    await update([UPCOMING]);
    await update([]);
    expect(notifications.scheduled.size).toBe(0);
  });

  it('is withdrawn from the system just before the foreground app delivers it', async () => {
    await update([UPCOMING]);
    await update([UPCOMING], { now: NOW + 58_000 });
    expect(notifications.scheduled.size).toBe(0);
  });

  it('returns to the system if the app is backgrounded in its last seconds', async () => {
    await update([UPCOMING], { now: NOW + 58_000 });
    await update([UPCOMING], { now: NOW + 58_500, isForeground: false });
    expect(notifications.scheduled.size).toBe(1);
  });

  it('of the alarm level displaces a notice beyond 50 triggers', async () => {
    const notices = Array.from({ length: 60 }, (_, index) =>
      buildAlert({ id: `notice-${index}`, level: 'notice', at: NOW + 10_000 + index }),
    );
    await update(notices);
    await update([...notices, UPCOMING]);
    expect(notifications.scheduled.size).toBe(50);
    expect(notifications.scheduled.has('par')).toBe(true);
  });

  it('is still scheduled after the system refused another', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('refused'));
    await update([buildAlert({ id: 'refused', at: NOW + 30_000 }), UPCOMING]);
    expect([...notifications.scheduled.keys()]).toEqual(['par']);
  });
});

describe('a due alert', () => {
  it('sounds once', async () => {
    await update([buildAlert()]);
    await update([buildAlert()], { now: NOW + 1000 });
    expect(sound.playedTones).toEqual(['alarm']);
  });

  it('does not sound again after a clock correction moves the time back', async () => {
    await update([buildAlert()]);
    await update([buildAlert()], { now: NOW - 1000 });
    await update([buildAlert()]);
    expect(sound.playedTones).toEqual(['alarm']);
  });

  it('shares the most urgent tone with the others that are due', async () => {
    await update([buildAlert({ id: 'checklist', level: 'notice' }), buildAlert()]);
    expect(sound.playedTones).toEqual(['alarm']);
  });

  it.each([
    ['quiet', 'over its dashboard', {}],
    ['muted', 'on another screen', { openIncidentId: null }],
    ['alarm', 'in the background', { isForeground: false }],
    ['muted', 'in the background with sounds off', { isForeground: false, isSoundEnabled: false }],
  ])('uses the %s channel %s', async (channel, _situation, conditions) => {
    await update([buildAlert()], conditions);
    expect(notifications.displayed.get('par')?.channel).toBe(channel);
  });

  it('makes no sound with sounds off', async () => {
    await update([buildAlert()], { isSoundEnabled: false });
    expect(sound.playedTones).toEqual([]);
  });

  it('leaves the notification list when its cause ends', async () => {
    await update([buildAlert()]);
    await update([]);
    expect(notifications.displayed.size).toBe(0);
  });

  it('is dropped if it is a notice older than a minute', async () => {
    await update([buildAlert({ level: 'notice', at: NOW - 61_000 })]);
    expect(sound.playedTones).toEqual([]);
  });

  it('is delivered however old if it is an alarm', async () => {
    await update([buildAlert({ at: NOW - 900_000 })]);
    expect(sound.playedTones).toEqual(['alarm']);
  });
});

describe('a notification that the system already holds', () => {
  it('is not canceled when its trigger fires in the background', async () => {
    const cancel = jest.spyOn(notifications, 'cancel');
    await update([UPCOMING], { isForeground: false });
    await update([UPCOMING], { isForeground: false, now: NOW + 60_500 });
    expect(cancel).not.toHaveBeenCalled();
  });

  it('is canceled at startup only if its cause has ended', async () => {
    await notifications.schedule({ ...UPCOMING, id: 'stale', channel: 'alarm' }, UPCOMING.at);
    await notifications.schedule({ ...UPCOMING, channel: 'alarm' }, UPCOMING.at);
    await update([UPCOMING]);
    scheduler.cancelStale();
    await update([UPCOMING]);
    expect(await notifications.listIds()).toEqual(['par']);
  });
});

describe('a Missing alert', () => {
  it('sounds at once when its timestamp is ahead of this clock', async () => {
    await update([buildAlert({ id: 'missing', isMandatory: true, at: NOW + 30_000 })]);
    expect(sound.playedTones).toEqual(['alarm']);
  });
});

describe('an emergency', () => {
  it('repeats its tone even with sounds off', async () => {
    await update([MAYDAY], { isSoundEnabled: false });
    expect(sound.loopingTone).toBe('emergency');
  });

  it('sounds at once when its timestamp is ahead of this clock', async () => {
    await update([{ ...MAYDAY, at: NOW + 30_000 }]);
    expect(sound.loopingTone).toBe('emergency');
  });

  it('starts its tone on the next update if playback failed', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(sound, 'loop').mockRejectedValueOnce(new Error('Audio session is busy'));
    await update([MAYDAY]);
    await update([MAYDAY]);
    expect(sound.loopingTone).toBe('emergency');
  });

  it('stops sounding when silenced', async () => {
    await update([MAYDAY]);
    await update([MAYDAY], { silencedAlertIds: ['mayday'] });
    expect(sound.loopingTone).toBeNull();
  });

  it('sounds although an earlier one is silenced', async () => {
    await update([MAYDAY, { ...MAYDAY, id: 'second' }], { silencedAlertIds: ['mayday'] });
    expect(sound.loopingTone).toBe('emergency');
  });

  it('that arrived in the background sounds when the app returns', async () => {
    await update([MAYDAY], { isForeground: false });
    await update([MAYDAY]);
    expect(sound.loopingTone).toBe('emergency');
  });
});
