import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import alarmSource from '../../../assets/alerts/alarm.wav';
import emergencySource from '../../../assets/alerts/emergency.wav';
import noticeSource from '../../../assets/alerts/notice.wav';
import type { SoundAdapter, Tone } from './types';

const TONE_SOURCES: Record<Tone, number> = {
  notice: noticeSource,
  alarm: alarmSource,
  emergency: emergencySource,
};

export function createNativeSound(): SoundAdapter {
  const players = new Map<Tone, AudioPlayer>();
  let stopCount = 0;

  async function startPlayback(tone: Tone, isLooping: boolean): Promise<void> {
    const initialStopCount = stopCount;
    const player = players.get(tone) ?? createAudioPlayer(TONE_SOURCES[tone]);
    players.set(tone, player);
    // Mixing keeps a radio or dispatch app on the same device audible.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    await player.seekTo(0);
    if (stopCount !== initialStopCount) return;
    player.loop = isLooping;
    player.play();
  }

  return {
    play: (tone) => startPlayback(tone, false),
    loop: (tone) => startPlayback(tone, true),
    stop() {
      stopCount += 1;
      players.forEach((player) => player.pause());
    },
  };
}
