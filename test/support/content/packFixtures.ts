import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Recording } from '@/content/src/sources/contentSources';
import { isVoiced, trackPitch } from '@/src/features/pronunciation/analysis/trackPitch';
import { semitonesToHertz } from '@/src/features/pronunciation/analysis/units';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { interpolateAt } from '@/src/features/pronunciation/signal/statistics';

export const SAMPLE_RATE = 22_050;

/** Pitch in Hz of each tone, for a speaker whose middle pitch is 250 Hz. */
export const TONE_CONTOURS_HZ = {
  1: [310, 310],
  2: [210, 205, 310],
  3: [215, 165, 260],
  4: [350, 190],
};

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tingshuo-pack-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function writeFiles(directory: string, files: Record<string, Uint8Array | string>): void {
  for (const [file, contents] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(path.join(directory, file), contents);
  }
}

/** Synthesizes a vowel that follows `contourHz`, between two silences of `paddingSeconds`. */
export function synthesizeVowel(
  contourHz: number[],
  { seconds = 0.5, amplitude = 0.2, paddingSeconds = 0.2 } = {},
): PcmAudio {
  const vowelLength = Math.round(seconds * SAMPLE_RATE);
  const paddingLength = Math.round(paddingSeconds * SAMPLE_RATE);
  const samples = new Float32Array(vowelLength + 2 * paddingLength);
  let phase = 0;
  for (let index = 0; index < vowelLength; index++) {
    phase += (2 * Math.PI * interpolateAt(contourHz, index / vowelLength)) / SAMPLE_RATE;
    for (let harmonic = 1; harmonic <= 5; harmonic++) {
      samples[paddingLength + index] += (amplitude * Math.cos(harmonic * phase)) / harmonic;
    }
  }
  return { samples, sampleRate: SAMPLE_RATE };
}

/** Returns the pitch in Hz at `fraction` (0 to 1) of the clearly voiced frames of `audio`. */
export function measurePitchAt(audio: PcmAudio, fraction: number): number {
  const { semitones, levels } = trackPitch(audio);
  const voicedPitches = semitones.filter((pitch, frame) => isVoiced(pitch) && levels[frame] > -20);
  return semitonesToHertz(interpolateAt(voicedPitches, fraction));
}

export function createRecording(
  speaker: string,
  rank: number,
  fields: Partial<Recording>,
): Recording {
  return {
    file: `/${speaker}/${fields.text ?? fields.pinyin}`,
    text: '',
    pinyin: '',
    kind: fields.text ? 'word' : 'syllable',
    speaker,
    voice: { name: speaker, description: 'Test recordings.', rank },
    licence: 'CC0',
    ...fields,
  };
}
