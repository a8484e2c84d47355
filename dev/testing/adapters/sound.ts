import type { SoundAdapter, Tone } from '@/adapters/sound/types';

export interface TestSound extends SoundAdapter {
  /** Tones passed to `play`, oldest first. */
  playedTones: Tone[];
  loopingTone: Tone | null;
}

export function createTestSound(): TestSound {
  const sound: TestSound = {
    playedTones: [],
    loopingTone: null,
    async play(tone) {
      sound.playedTones.push(tone);
    },
    async loop(tone) {
      sound.loopingTone = tone;
    },
    stop() {
      sound.loopingTone = null;
    },
  };
  return sound;
}
