import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { interpolateAt } from '@/src/features/pronunciation/signal/statistics';

import { applyEnvelope, concatenateAudio, sliceAudio } from './editAudio';
import { findVoicingOnset, trimToSpeech } from './speechBounds';

/** The part of a final that precedes its ending -n, -ng or -i, which erhua drops. */
const KEPT_FINAL_FRACTION = 0.6;
/** The r of `er` starts at this fraction of the syllable. */
const RETROFLEX_START_FRACTION = 0.45;
const CROSSFADE_SECONDS = 0.06;
const EDGE_FADE_SECONDS = 0.005;

/** Replaces the end of `syllable` with the end of `er`, as erhua does: diǎn becomes diǎr. */
export function appendErhua(syllable: PcmAudio, er: PcmAudio): PcmAudio {
  const speech = trimToSpeech(syllable);
  const vowelEnd = interpolateAt([findVoicingOnset(speech), 1], KEPT_FINAL_FRACTION);
  const head = applyEnvelope(sliceAudio(speech, 0, vowelEnd), {
    fadeInSeconds: EDGE_FADE_SECONDS,
    fadeOutSeconds: CROSSFADE_SECONDS,
  });
  const tail = applyEnvelope(sliceAudio(trimToSpeech(er), RETROFLEX_START_FRACTION, 1), {
    fadeInSeconds: CROSSFADE_SECONDS,
    fadeOutSeconds: EDGE_FADE_SECONDS,
  });
  const segments = [
    { audio: head, gapSeconds: 0 },
    { audio: tail, gapSeconds: -CROSSFADE_SECONDS },
  ];
  return concatenateAudio(segments, syllable.sampleRate);
}
