import { buildAlert, createTestScheduler, NOW } from './test-scheduler';

const UPCOMING = buildAlert({ at: NOW + 60_000 });

describe('an upcoming alert', () => {
  it('is scheduled on the device clock', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    await updateAlerts([UPCOMING], { clockOffsetMs: 5000 });
    expect(notifications.scheduled.get('par')).toMatchObject({
      deviceTime: NOW + 55_000,
      channel: 'alarm',
    });
  });

  it('is not scheduled again for a small change of the clock offset', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    const schedule = jest.spyOn(notifications, 'schedule');
    await updateAlerts([UPCOMING]);
    await updateAlerts([UPCOMING], { clockOffsetMs: 200 });
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('is moved when its time changes', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    await updateAlerts([UPCOMING]);
    await updateAlerts([buildAlert({ at: NOW + 90_000 })]);
    expect(notifications.scheduled.get('par')?.deviceTime).toBe(NOW + 90_000);
  });

  it('is scheduled again after the triggers are invalidated', async () => {
    const { notifications, scheduler, updateAlerts } = createTestScheduler();
    await updateAlerts([UPCOMING]);
    notifications.scheduled.clear();
    scheduler.invalidateTriggers();
    await updateAlerts([UPCOMING]);
    expect(notifications.scheduled.size).toBe(1);
  });

  it('is canceled when its cause ends', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    await updateAlerts([UPCOMING]);
    await updateAlerts([]);
    expect(notifications.scheduled.size).toBe(0);
  });

  it('is withdrawn from the system just before the foreground app delivers it', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    await updateAlerts([UPCOMING]);
    await updateAlerts([UPCOMING], { now: NOW + 58_000 });
    expect(notifications.scheduled.size).toBe(0);
  });

  it('returns to the system if the app is backgrounded in its last seconds', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    await updateAlerts([UPCOMING], { now: NOW + 58_000 });
    await updateAlerts([UPCOMING], { now: NOW + 58_500, isForeground: false });
    expect(notifications.scheduled.size).toBe(1);
  });

  it('of the alarm level displaces a notice beyond 50 triggers', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    const notices = Array.from({ length: 60 }, (_, index) =>
      buildAlert({ id: `notice-${index}`, level: 'notice', at: NOW + 10_000 + index }),
    );
    await updateAlerts(notices);
    await updateAlerts([...notices, UPCOMING]);
    expect(notifications.scheduled.size).toBe(50);
    expect(notifications.scheduled.has('par')).toBe(true);
  });

  it('is still scheduled after the system refused another', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('refused'));
    await updateAlerts([buildAlert({ id: 'refused', at: NOW + 30_000 }), UPCOMING]);
    expect([...notifications.scheduled.keys()]).toEqual(['par']);
  });
});

describe('a notification that the system already holds', () => {
  it('is not canceled when its trigger fires in the background', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    const cancel = jest.spyOn(notifications, 'cancel');
    await updateAlerts([UPCOMING], { isForeground: false });
    await updateAlerts([UPCOMING], { isForeground: false, now: NOW + 60_500 });
    expect(cancel).not.toHaveBeenCalled();
  });

  it('is canceled at startup only if its cause has ended', async () => {
    const { notifications, scheduler, updateAlerts } = createTestScheduler();
    await notifications.schedule({ ...UPCOMING, id: 'stale', channel: 'alarm' }, UPCOMING.at);
    await notifications.schedule({ ...UPCOMING, channel: 'alarm' }, UPCOMING.at);
    await updateAlerts([UPCOMING]);
    scheduler.cancelStale();
    await updateAlerts([UPCOMING]);
    expect(await notifications.listIds()).toEqual(['par']);
  });
});
