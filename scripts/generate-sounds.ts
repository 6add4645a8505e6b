/** Synthesizes the reminder sounds. The output is deterministic. */
import { writeFileSync } from "node:fs";
import path from "node:path";

import { MOBILE_DIRECTORY } from "./workspace";

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, "assets/sounds");
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.85;
const FADE_OUT_SECONDS = 0.25;

type Overtone = [frequencyRatio: number, amplitude: number, decaySeconds: number];
type Note = [startSeconds: number, midiNumber: number, amplitude: number];
type Sound = {
  durationSeconds: number;
  attackSeconds: number;
  overtones: Overtone[];
  notes: Note[];
};

// Fundamentals stay above 390 Hz, because a phone speaker reproduces little below that.
const SOUNDS: Record<string, Sound> = {
  chime: {
    durationSeconds: 1.8,
    attackSeconds: 0.004,
    overtones: [
      [1, 1, 0.45],
      [2, 0.2, 0.25],
      [3, 0.08, 0.12],
      [5.4, 0.03, 0.04],
    ],
    notes: [
      [0, 79, 0.8],
      [0.16, 84, 0.85],
      [0.32, 88, 1],
    ],
  },
  soft_bell: {
    durationSeconds: 2.2,
    attackSeconds: 0.012,
    overtones: [
      [1, 1, 0.7],
      [1.005, 0.35, 0.8],
      [2, 0.35, 0.45],
      [2.76, 0.15, 0.3],
      [4.07, 0.05, 0.15],
    ],
    notes: [[0, 76, 1]],
  },
  marimba: {
    durationSeconds: 1.2,
    attackSeconds: 0.002,
    overtones: [
      [1, 1, 0.14],
      [3.93, 0.3, 0.035],
      [9.2, 0.06, 0.012],
    ],
    notes: [
      [0, 72, 0.9],
      [0.13, 79, 0.8],
      [0.26, 76, 0.8],
      [0.52, 84, 1],
    ],
  },
  harp: {
    durationSeconds: 1.9,
    attackSeconds: 0.005,
    overtones: [
      [1, 1, 0.42],
      [2, 0.45, 0.24],
      [3, 0.22, 0.14],
      [4, 0.1, 0.08],
      [5, 0.05, 0.05],
    ],
    notes: [
      [0, 67, 0.7],
      [0.07, 71, 0.7],
      [0.14, 74, 0.75],
      [0.21, 78, 0.8],
      [0.28, 81, 0.85],
      [0.37, 86, 1],
    ],
  },
  doorbell: {
    durationSeconds: 2,
    attackSeconds: 0.003,
    overtones: [
      [1, 1, 0.45],
      [2.76, 0.22, 0.2],
      [5.4, 0.06, 0.06],
    ],
    notes: [
      [0, 78, 1],
      [0.45, 74, 1],
    ],
  },
  pulse: {
    durationSeconds: 1.3,
    attackSeconds: 0.008,
    overtones: [
      [1, 1, 0.06],
      [2, 0.15, 0.04],
      [3, 0.12, 0.04],
    ],
    notes: [
      [0, 83, 0.8],
      [0.13, 83, 0.8],
      [0.26, 88, 1],
      [0.6, 83, 0.8],
      [0.73, 83, 0.8],
      [0.86, 88, 1],
    ],
  },
};

function computeNoteSample(sound: Sound, note: Note, timeSeconds: number): number {
  const [startSeconds, midiNumber, noteAmplitude] = note;
  const elapsedSeconds = timeSeconds - startSeconds;
  if (elapsedSeconds < 0) return 0;

  const phase = 2 * Math.PI * 440 * 2 ** ((midiNumber - 69) / 12) * elapsedSeconds;
  let sample = 0;
  for (const [frequencyRatio, amplitude, decaySeconds] of sound.overtones) {
    sample +=
      amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(frequencyRatio * phase);
  }
  return sample * noteAmplitude * Math.min(1, elapsedSeconds / sound.attackSeconds);
}

function synthesizeSamples(sound: Sound): number[] {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    const gain = Math.min(1, (sound.durationSeconds - timeSeconds) / FADE_OUT_SECONDS);
    return (
      gain * sound.notes.reduce((sum, note) => sum + computeNoteSample(sound, note, timeSeconds), 0)
    );
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Mono 16-bit PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write("data", 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return file;
}

for (const [soundId, sound] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${soundId}.wav`), encodeWav(synthesizeSamples(sound)));
}
