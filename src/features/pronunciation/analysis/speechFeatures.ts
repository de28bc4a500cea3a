import type { Frames } from './measureFrames';
import { HARMONIC_COUNT } from './measureHarmonics';
import { getSyllablePhones, PHONE_GROUPS, type PhoneClass } from './phoneClasses';
import { scaleScore, type SegmentedTake } from './segmentedTake';
import { findLoudVoicedFrames, isVoiced } from './trackPitch';
import { FRAMES_PER_STEP } from './units';
import { computeMean, computeMedian, computeQuantile, computeSum } from '../signal/statistics';

/** The speech network's outputs, in order. */
export const SPEECH_CLASSES = ['speech', 'nonSpeech'] as const;

const LOUD_RANGE_DB = 10;
const LEVEL_FLOOR_DB = -45;
const ONSET_FRAMES = 6;
/** Indices into `bandLevels`: 280, 870, 1850 and 3050 Hz. */
const ONSET_BANDS = [1, 5, 9, 12];
const PITCH_CHANGE_FRAMES = 6;
const OBSTRUENTS: PhoneClass[] = ['stop', 'aspirate', 'affricate', 'sibilant'];

/** Spreads out the small values, where a machine differs from a voice. NaN counts as 0. */
const scaleVariation = (value: number) => Math.log10(0.01 + (value || 0));

function measureSpread(values: number[]): number {
  return computeQuantile(values, 0.85) - computeQuantile(values, 0.15);
}

/** Returns the median distance of a value from the mean of those one step before and after it. */
function measureRoughness(values: number[]): number {
  const distances = values
    .slice(2 * FRAMES_PER_STEP)
    .map((value, index) =>
      Math.abs((value + values[index]!) / 2 - values[index + FRAMES_PER_STEP]!),
    );
  return computeMedian(distances);
}

/** A voice wavers in pitch and level, and is never perfectly periodic. */
function describeRegularity({ pitch }: Frames, loudFrames: number[]): number[] {
  const selectLoud = (values: Float32Array) => loudFrames.map((frame) => values[frame]!);
  const pitches = selectLoud(pitch.semitones);
  const levels = selectLoud(pitch.levels);
  const pitchChanges = pitches
    .slice(PITCH_CHANGE_FRAMES)
    .map((value, index) => Math.abs(value - pitches[index]!));
  return [
    5 * computeQuantile(pitchChanges, 0.4),
    measureSpread(pitches),
    10 * measureRoughness(pitches),
    measureSpread(levels) / 5,
    3 * measureRoughness(levels),
    30 * (1 - computeQuantile(selectLoud(pitch.clarity), 0.75)),
  ].map(scaleVariation);
}

/** The loudest part of speech is a vowel: periodic, at a voice's pitch, and no sudden strike. */
function describeVoicing({ pitch, levels }: Frames, loudFrames: number[]): number[] {
  const isLoud = (_: number, frame: number) => levels[frame]! > -LOUD_RANGE_DB;
  const pitches = pitch.semitones.filter(isLoud);
  const peakFrame = levels.indexOf(Math.max(...levels));
  return [
    (computeMedian(loudFrames.map((frame) => pitch.semitones[frame]!)) || 0) / 10 - 1,
    (2 * pitches.filter(isVoiced).length) / pitches.length - 1,
    scaleVariation(10 * (1 - computeMedian(pitch.clarity.filter(isLoud)))),
    computeMedian(pitch.levels.filter(isLoud)) / 10,
    Math.log1p(loudFrames.filter((frame) => frame < peakFrame).length) - 2,
  ];
}

/** Compares the first consonant, as aligned, with its vowel. Hum has one timbre from its start. */
function describeOnset({ frames, segmentation }: SegmentedTake): number[] {
  const { levels, bandLevels } = frames;
  const { start, end } = segmentation.finals[0]!;
  const onsetStart = Math.max(0, start - ONSET_FRAMES);
  const measureBand = (band: number, startFrame: number, endFrame: number) =>
    Math.max(
      LEVEL_FLOOR_DB,
      ...bandLevels[band]!.subarray(startFrame / FRAMES_PER_STEP, endFrame / FRAMES_PER_STEP),
    );
  const onsetLevel = Math.max(
    LEVEL_FLOOR_DB,
    ...levels.subarray(onsetStart, Math.max(0, start - FRAMES_PER_STEP)),
  );
  return [
    1 + onsetLevel / 20,
    ...ONSET_BANDS.map(
      (band) => 1 + (measureBand(band, onsetStart, start) - measureBand(band, start, end)) / 20,
    ),
  ];
}

/** A machine repeats one waveform at any pitch, whereas a voice's harmonics change in balance. */
function describeHarmonics({ harmonics }: Frames): number[] {
  const distances = harmonics.flatMap((amplitudes, index) =>
    harmonics
      .slice(0, index)
      .map((earlier) =>
        Math.hypot(...amplitudes.map((value, harmonic) => value - earlier[harmonic]!)),
      ),
  );
  const medianAmplitudes = Array.from({ length: HARMONIC_COUNT }, (_, harmonic) =>
    computeMedian(harmonics.map((amplitudes) => amplitudes[harmonic]!)),
  );
  const distanceQuantiles = [0.2, 0.5, 0.9].map((fraction) => computeQuantile(distances, fraction));
  return [...distanceQuantiles, ...medianAmplitudes].map(
    (value) => 2 * scaleVariation(value) + 1.5,
  );
}

/** Each band's mean and spread. Speech has formants that move, and hum has one fixed timbre. */
function describeTimbre({ bandLevels }: Frames, loudFrames: number[]): number[] {
  const envelopes = loudFrames
    .filter((frame) => frame % FRAMES_PER_STEP === FRAMES_PER_STEP - 1)
    .map((frame) => bandLevels.map((levels) => levels[Math.floor(frame / FRAMES_PER_STEP)]!));
  const meanLevels = envelopes.map(computeMean);
  return bandLevels.flatMap((_, band) => {
    const levels = envelopes.map((envelope, index) => envelope[band]! - meanLevels[index]!);
    return [(computeMean(levels) || 0) / 15, 2 * scaleVariation(measureSpread(levels) / 6)];
  });
}

/** For each kind of sound, how much of it the spelling has and how much the take has. */
function describePhones({ phoneScores, spellings }: SegmentedTake): number[] {
  const expectedPhones = spellings
    .map(getSyllablePhones)
    .flatMap(({ initial, final }) => [initial, ...final]);
  const phoneSets: PhoneClass[][] = [
    OBSTRUENTS,
    ['nasal', 'liquid', 'tail-n'],
    ...PHONE_GROUPS.nucleus.map((phone) => [phone]),
  ];
  return phoneSets.flatMap((phones) => {
    const expectedCount = expectedPhones.filter((phone) => phone && phones.includes(phone)).length;
    const heardStepCount = computeSum(phones.flatMap((phone) => phoneScores[phone].map(Math.exp)));
    return [expectedCount / spellings.length, Math.log1p(heardStepCount / spellings.length)];
  });
}

export function extractSpeechFeatures(take: SegmentedTake): number[] {
  const { frames, phoneScores, spellings, soundScore } = take;
  const soundStepCount = computeSum(phoneScores.pause.map((score) => 1 - Math.exp(score)));
  const loudFrames = findLoudVoicedFrames(frames.pitch);
  return [
    scaleScore((10 * soundScore) / Math.max(1, soundStepCount)) + 1,
    Number(spellings.length === 1),
    Math.log2((1 + loudFrames.length / spellings.length) / 16),
    ...describeRegularity(frames, loudFrames),
    ...describeVoicing(frames, loudFrames),
    ...describeOnset(take),
    ...describeHarmonics(frames),
    ...describeTimbre(frames, loudFrames),
    ...describePhones(take),
  ];
}
