import { buildAlert, createTestScheduler, NOW } from './test-scheduler';

const MAYDAY = buildAlert({ id: 'mayday', level: 'emergency', isMandatory: true });

describe('a due alert', () => {
  it('sounds once', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([buildAlert()]);
    await updateAlerts([buildAlert()], { now: NOW + 1000 });
    expect(sound.playedTones).toEqual(['alarm']);
  });

  it('does not sound again after a clock correction moves the time back', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([buildAlert()]);
    await updateAlerts([buildAlert()], { now: NOW - 1000 });
    await updateAlerts([buildAlert()]);
    expect(sound.playedTones).toEqual(['alarm']);
  });

  it('shares the most urgent tone with the others that are due', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([buildAlert({ id: 'checklist', level: 'notice' }), buildAlert()]);
    expect(sound.playedTones).toEqual(['alarm']);
  });

  it.each([
    ['quiet', 'over its dashboard', {}],
    ['muted', 'on another screen', { openIncidentId: null }],
    ['alarm', 'in the background', { isForeground: false }],
    ['muted', 'in the background with sounds off', { isForeground: false, isSoundEnabled: false }],
  ])('uses the %s channel %s', async (channel, _situation, conditions) => {
    const { notifications, updateAlerts } = createTestScheduler();
    await updateAlerts([buildAlert()], conditions);
    expect(notifications.displayed.get('par')?.channel).toBe(channel);
  });

  it('makes no sound with sounds off', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([buildAlert()], { isSoundEnabled: false });
    expect(sound.playedTones).toEqual([]);
  });

  it('leaves the notification list when its cause ends', async () => {
    const { notifications, updateAlerts } = createTestScheduler();
    await updateAlerts([buildAlert()]);
    await updateAlerts([]);
    expect(notifications.displayed.size).toBe(0);
  });

  it('is dropped if it is a notice older than a minute', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([buildAlert({ level: 'notice', at: NOW - 61_000 })]);
    expect(sound.playedTones).toEqual([]);
  });

  it('is delivered however old if it is an alarm', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([buildAlert({ at: NOW - 900_000 })]);
    expect(sound.playedTones).toEqual(['alarm']);
  });
});

describe('a Missing alert', () => {
  it('sounds at once when its timestamp is ahead of this clock', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([buildAlert({ id: 'missing', isMandatory: true, at: NOW + 30_000 })]);
    expect(sound.playedTones).toEqual(['alarm']);
  });
});

describe('an emergency', () => {
  it('repeats its tone even with sounds off', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([MAYDAY], { isSoundEnabled: false });
    expect(sound.loopingTone).toBe('emergency');
  });

  it('sounds at once when its timestamp is ahead of this clock', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([{ ...MAYDAY, at: NOW + 30_000 }]);
    expect(sound.loopingTone).toBe('emergency');
  });

  it('starts its tone on the next update if playback failed', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(sound, 'loop').mockRejectedValueOnce(new Error('Audio session is busy'));
    await updateAlerts([MAYDAY]);
    await updateAlerts([MAYDAY]);
    expect(sound.loopingTone).toBe('emergency');
  });

  it('stops sounding when silenced', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([MAYDAY]);
    await updateAlerts([MAYDAY], { silencedAlertIds: ['mayday'] });
    expect(sound.loopingTone).toBeNull();
  });

  it('sounds although an earlier one is silenced', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([MAYDAY, { ...MAYDAY, id: 'second' }], { silencedAlertIds: ['mayday'] });
    expect(sound.loopingTone).toBe('emergency');
  });

  it('that arrived in the background sounds when the app returns', async () => {
    const { sound, updateAlerts } = createTestScheduler();
    await updateAlerts([MAYDAY], { isForeground: false });
    await updateAlerts([MAYDAY]);
    expect(sound.loopingTone).toBe('emergency');
  });
});
