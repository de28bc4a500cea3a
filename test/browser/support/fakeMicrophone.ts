import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { synthesizeNonSpeech } from '@/bench/tones/nonSpeech';
import { createRandom } from '@/bench/tones/random';
import { decodeMp3 } from '@/content/src/audio/decodeMp3';
import { encodeWav } from '@/src/features/pronunciation/signal/wav';

import { test as baseTest } from './fixtures';
import { openDevPack } from '../../support/testPacks';

const SPEECH_PATH = path.join(os.tmpdir(), `tingshuo-speech-${process.pid}.wav`);
const LEADING_SILENCE_SECONDS = 1;
const TOTAL_SECONDS = 12;

/** Chromium reads its fake microphone's file each time the microphone opens. */
export const test = baseTest.extend({
  launchOptions: [
    async ({ launchOptions }, runWorker) => {
      await runWorker({
        ...launchOptions,
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${SPEECH_PATH}`,
        ],
      });
      await fs.rm(SPEECH_PATH, { force: true });
    },
    { scope: 'worker' },
  ],
});

async function feedAudio({ samples, sampleRate }) {
  const padded = new Float32Array(TOTAL_SECONDS * sampleRate);
  padded.set(samples, LEADING_SILENCE_SECONDS * sampleRate);
  await fs.writeFile(SPEECH_PATH, encodeWav({ samples: padded, sampleRate }));
}

export function feedSilence() {
  return feedAudio({ samples: [], sampleRate: 16_000 });
}

export function feedHumming() {
  return feedAudio(synthesizeNonSpeech('humming', 1, createRandom(1)));
}

/** Feeds the recording of a tone example or a free entry, named by its characters. */
export async function feedSpeech(hanzi) {
  const { catalog, entries, reader } = await openDevPack('free');
  const { clip } =
    catalog.toneExamples.find((example) => example.hanzi === hanzi) ??
    entries.findByHanzi(hanzi)[0];
  await feedAudio(await decodeMp3(await reader.readBytes(clip.file, clip)));
}
