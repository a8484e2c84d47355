// Writes assets/alerts/*.wav. Run from the repository root: npx tsx scripts/synthesize-alert-tones.ts
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 22_050;
const RAMP_SECONDS = 0.008;

/** A `frequency` of 0 is silence. Diesel noise masks little above 800 Hz. */
type Note = [frequency: number, seconds: number];

function repeatNotes(count: number, notes: Note[]): Note[] {
  return Array.from({ length: count }, () => notes).flat();
}

// None sweeps in pitch, so that none is mistaken for a firefighter's PASS alarm.
const TONES: Record<string, { amplitude: number; notes: Note[] }> = {
  notice: {
    amplitude: 0.6,
    notes: [
      [880, 0.14],
      [0, 0.04],
      [1319, 0.26],
    ],
  },
  alarm: {
    amplitude: 0.85,
    notes: repeatNotes(3, [
      [1568, 0.2],
      [0, 0.1],
    ]),
  },
  emergency: {
    amplitude: 0.95,
    // The pause leaves room to hear the radio.
    notes: [
      ...repeatNotes(4, [
        [1480, 0.22],
        [988, 0.22],
      ]),
      [0, 1.2],
    ],
  },
};

function synthesizeNote([frequency, seconds]: Note): number[] {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, sampleIndex) => {
    const time = sampleIndex / SAMPLE_RATE;
    const envelope = Math.min(1, time / RAMP_SECONDS, (seconds - time) / RAMP_SECONDS);
    const phase = 2 * Math.PI * frequency * time;
    return envelope * (Math.sin(phase) + Math.sin(3 * phase) / 4);
  });
}

/** Encodes `samples`, each from -1 to 1, as mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataSize = samples.length * 2;
  const wav = Buffer.alloc(44 + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + dataSize, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per sample
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return wav;
}

for (const [name, { amplitude, notes }] of Object.entries(TONES)) {
  const samples = notes.flatMap(synthesizeNote).map((sample) => sample * amplitude);
  writeFileSync(`assets/alerts/${name}.wav`, encodeWav(samples));
}
