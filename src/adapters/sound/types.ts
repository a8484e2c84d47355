export type Tone = 'notice' | 'alarm' | 'emergency';

export interface SoundAdapter {
  /** Plays `tone` once from its start, also when the device is set to silent. */
  play(tone: Tone): Promise<void>;
  /** Repeats `tone` until `stop`. */
  loop(tone: Tone): Promise<void>;
  /** Stops every tone. */
  stop(): void;
}
