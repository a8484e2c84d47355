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

  /**
   * Pausing is not enough: expo-audio resumes a player that the background or a phone call
   * interrupted, even one that the app has paused since.
   */
  function releasePlayer(tone: Tone): void {
    const player = players.get(tone);
    players.delete(tone);
    player?.pause();
    player?.remove();
    player?.release();
  }

  async function startPlayback(tone: Tone, isLooping: boolean): Promise<void> {
    const initialStopCount = stopCount;
    // Mixing keeps a radio or dispatch app on the same device audible.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    if (stopCount !== initialStopCount) return;
    releasePlayer(tone);
    const player = createAudioPlayer(TONE_SOURCES[tone]);
    players.set(tone, player);
    player.loop = isLooping;
    player.play();
  }

  return {
    play: (tone) => startPlayback(tone, false),
    loop: (tone) => startPlayback(tone, true),
    stop() {
      stopCount += 1;
      [...players.keys()].forEach(releasePlayer);
    },
  };
}
