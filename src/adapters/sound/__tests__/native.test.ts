import { setAudioModeAsync } from 'expo-audio';

import { createNativeSound } from '../native';

/** The players that the library tracks, and resumes when the app returns to the foreground. */
const mockPlayers = new Set<{ loop: boolean; playing: boolean }>();

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer() {
    const player = {
      loop: false,
      playing: false,
      play: () => void (player.playing = true),
      pause: () => void (player.playing = false),
      remove: () => void mockPlayers.delete(player),
      release: jest.fn(),
    };
    mockPlayers.add(player);
    return player;
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayers.clear();
});

it('plays when the device is set to silent', async () => {
  await createNativeSound().play('alarm');

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

it('keeps one player for a tone that plays twice', async () => {
  const sound = createNativeSound();

  await sound.play('alarm');
  await sound.play('alarm');

  expect([...mockPlayers]).toMatchObject([{ playing: true, loop: false }]);
});

it('repeats a looped tone', async () => {
  await createNativeSound().loop('emergency');

  expect([...mockPlayers]).toMatchObject([{ playing: true, loop: true }]);
});

it('silences a looped tone on stop', async () => {
  const sound = createNativeSound();
  await sound.loop('emergency');
  const [player] = mockPlayers;

  sound.stop();

  expect(player?.playing).toBe(false);
});

it('leaves the library no stopped tone to resume in the foreground', async () => {
  const sound = createNativeSound();
  await sound.loop('emergency');

  sound.stop();

  expect(mockPlayers.size).toBe(0);
});

it('does not start a tone that was stopped while it loaded', async () => {
  const sound = createNativeSound();
  const playback = sound.loop('emergency');

  sound.stop();
  await playback;

  expect(mockPlayers.size).toBe(0);
});
