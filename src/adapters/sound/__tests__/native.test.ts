import { setAudioModeAsync } from 'expo-audio';

import { createNativeSound } from '../native';

const mockPlayer = { loop: false, play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('plays when the device is set to silent', async () => {
  await createNativeSound().play('alarm');
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

it('rewinds a tone, because a finished player stays at its end', async () => {
  await createNativeSound().play('alarm');
  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
});

it('loops until it is stopped', async () => {
  const sound = createNativeSound();
  await sound.loop('emergency');
  expect(mockPlayer.loop).toBe(true);
  sound.stop();
  expect(mockPlayer.pause).toHaveBeenCalled();
});

it('does not start a tone that was stopped while it loaded', async () => {
  const sound = createNativeSound();
  const playback = sound.loop('emergency');
  sound.stop();
  await playback;
  expect(mockPlayer.play).not.toHaveBeenCalled();
});
