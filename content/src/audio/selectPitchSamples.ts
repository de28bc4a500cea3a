const MAX_SAMPLE_COUNT = 48;

/** Selects an evenly spaced subset of one speaker's clips, enough to measure the pitch range. */
export function selectPitchSamples<T>(clips: readonly T[]): T[] {
  // Syllable sets list tones 1 to 4 in turn, so only an odd stride samples all four.
  const stride = Math.ceil(clips.length / MAX_SAMPLE_COUNT) | 1;
  return clips.filter((_, index) => index % stride === 0);
}
