import { Asset } from 'expo-asset';

import type { SoundAdapter, Tone } from '@/adapters/sound/types';

import alarmSource from '../../assets/alerts/alarm.wav';
import emergencySource from '../../assets/alerts/emergency.wav';
import noticeSource from '../../assets/alerts/notice.wav';

const TONE_SOURCES = { notice: noticeSource, alarm: alarmSource, emergency: emergencySource };

export function createBrowserSound(): SoundAdapter {
  const elements = new Map<Tone, HTMLAudioElement>();

  async function startPlayback(tone: Tone, isLooping: boolean): Promise<void> {
    const element = elements.get(tone) ?? new Audio(Asset.fromModule(TONE_SOURCES[tone]).uri);
    elements.set(tone, element);
    element.loop = isLooping;
    element.currentTime = 0;
    // A browser refuses playback before the page's first tap, and offline before the file loads.
    await element.play().catch(() => undefined);
  }

  return {
    play: (tone) => startPlayback(tone, false),
    loop: (tone) => startPlayback(tone, true),
    stop: () => elements.forEach((element) => element.pause()),
  };
}
