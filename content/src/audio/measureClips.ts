import {
  createNativeProfile,
  measureMiddlePitch,
} from '@/src/features/pronunciation/analysis/createNativeProfile';
import type { NativeProfile } from '@/src/features/pronunciation/analysis/nativeProfile';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import { decodeMp3 } from './decodeMp3';
import { loadRecording } from './loadRecording';

/** Measures the encoded clip, so that the duration and waveform include the encoder's delay. */
export async function measureClipProfile(
  mp3: Uint8Array,
  syllables: readonly Pick<SpokenSyllable, 'letters' | 'tone'>[],
  middlePitchHz: number,
): Promise<NativeProfile> {
  return createNativeProfile(await decodeMp3(mp3), syllables, middlePitchHz);
}

/** Returns the middle pitch in Hz of the speaker of `files`. */
export async function measureSpeakerPitch(files: readonly string[]): Promise<number> {
  return measureMiddlePitch(await Promise.all(files.map(loadRecording)));
}
