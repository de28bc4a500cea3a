import type { PitchRange } from './pitchRange';
import { interpolateVoicedPitch, type SyllablePitch } from './syllablePitch';
import { isVoiced } from './trackPitch';
import {
  clamp,
  computeMean,
  computeMedian,
  computeQuantile,
  interpolateAt,
} from '../signal/statistics';

/** A syllable with the measurements that its own and its neighbours' features share. */
interface VoicedSyllable extends SyllablePitch {
  line: number[];
  medianPitch: number;
  lowestPitch: number;
  highestPitch: number;
  peakLevel: number;
}

const PITCH_POINT_COUNT = 12;
const VOICING_POINT_COUNT = 8;
const FINAL_POINT_COUNT = 6;
const NEIGHBOUR_POINT_COUNT = 5;
const NEIGHBOUR_FEATURE_COUNT = NEIGHBOUR_POINT_COUNT + 7;
const RANGE_POINT_COUNT = 5;
const RANGE_FEATURE_COUNT = RANGE_POINT_COUNT + 13;
const MIN_RANGE_SEMITONES = 4;
/** 100 ms. */
const SLOPE_FRAMES = 8;

// These scale each quantity to about the unit range that the network trains well on.
const scaleInterval = (semitones: number) => clamp(semitones, -15, 15) / 4;
const scaleLevel = (decibels: number) => clamp(decibels, -30, 30) / 10;
const scaleDuration = (frameCount: number) => Math.log2(clamp(frameCount, 4, 40) / 16);
const scaleGap = (frameCount: number) => Math.min(frameCount, 16) / 8;
/** From -2, below all of `others`, to 2, above them all. */
const scaleRank = (pitch: number, others: number[]) =>
  2 * computeMean(others.map((other) => clamp(pitch - other, -1, 1)));

function samplePoints(values: ArrayLike<number>, pointCount: number): number[] {
  const points: number[] = [];
  for (let index = 0; index < pointCount; index++) {
    points.push(interpolateAt(values, (index + 0.5) / pointCount));
  }
  return points;
}

function measureSyllable(syllable: SyllablePitch): VoicedSyllable | null {
  const line = interpolateVoicedPitch(syllable.semitones);
  if (line.length === 0) return null;
  return {
    line,
    medianPitch: computeMedian(line),
    lowestPitch: Math.min(...line),
    highestPitch: Math.max(...line),
    peakLevel: Math.max(...syllable.levels),
    ...syllable,
  };
}

function describeShape({ line, medianPitch }: VoicedSyllable): number[] {
  const points = samplePoints(line, PITCH_POINT_COUNT);
  return [
    ...points.map((pitch) => 1.5 * scaleInterval(pitch - medianPitch)),
    ...points.slice(1).map((pitch, index) => 1.5 * Math.tanh(pitch - points[index]!)),
    scaleDuration(line.length),
  ];
}

/** The turning point tells a second tone from a third, and the slopes survive a take that is cut off. */
function describeMovement({ line, lowestPitch, highestPitch }: VoicedSyllable): number[] {
  const lowestFrame = line.indexOf(lowestPitch);
  const scaleSlope = (part: number[]) =>
    1.5 * Math.tanh((4 * (part.at(-1)! - part[0]!)) / part.length);
  return [
    (2 * lowestFrame) / line.length - 1,
    (2 * line.indexOf(highestPitch)) / line.length - 1,
    Math.log1p(Math.max(...line.slice(0, lowestFrame + 1)) - lowestPitch),
    Math.log1p(Math.max(...line.slice(lowestFrame)) - lowestPitch),
    scaleSlope(line),
    scaleSlope(line.slice(0, SLOPE_FRAMES)),
    scaleSlope(line.slice(-SLOPE_FRAMES)),
  ];
}

/** Loudness, breaks and creak, which mark a low tone where its pitch cannot be tracked. */
function describeVoiceQuality(syllable: VoicedSyllable): number[] {
  const { semitones, rawSemitones, levels, clarity, line, peakLevel } = syllable;
  const start = semitones.findIndex(isVoiced);
  const end = start + line.length;
  const irregularity = semitones.map((pitch, frame) => (pitch === rawSemitones[frame] ? 0 : 1));
  const scaleFromPeak = (level: number) => scaleLevel(level - peakLevel) + 0.5;
  return [
    ...samplePoints(levels.subarray(start, end), VOICING_POINT_COUNT).map(scaleFromPeak),
    ...samplePoints(irregularity.subarray(start, end), VOICING_POINT_COUNT),
    ...samplePoints(levels, FINAL_POINT_COUNT).map(scaleFromPeak),
    ...samplePoints(clarity, FINAL_POINT_COUNT).map((value) => 2 * (1 - value)),
    scaleFromPeak(levels[end - 1]!),
    scaleGap(start),
    scaleGap(semitones.length - end),
  ];
}

function describeNeighbour(syllable: VoicedSyllable, neighbour?: VoicedSyllable | null): number[] {
  if (!neighbour) return new Array<number>(NEIGHBOUR_FEATURE_COUNT).fill(0);
  const gap = Math.max(
    neighbour.span.start - syllable.span.end,
    syllable.span.start - neighbour.span.end,
  );
  return [
    1,
    ...samplePoints(neighbour.line, NEIGHBOUR_POINT_COUNT).map((pitch) =>
      scaleInterval(pitch - syllable.medianPitch),
    ),
    scaleInterval(neighbour.lowestPitch - syllable.lowestPitch),
    scaleInterval(neighbour.highestPitch - syllable.highestPitch),
    scaleDuration(neighbour.line.length),
    2 * (1 - computeMean(neighbour.clarity)),
    scaleLevel(neighbour.peakLevel - syllable.peakLevel),
    scaleGap(gap),
  ];
}

function describeHeightInRange(
  { line, medianPitch, lowestPitch, highestPitch }: VoicedSyllable,
  range: PitchRange | null,
): number[] {
  if (!range) return new Array<number>(RANGE_FEATURE_COUNT).fill(0);
  const confidence = range.syllableCount / (range.syllableCount + 4);
  const center = (range.low + range.high) / 2;
  const width = Math.max(MIN_RANGE_SEMITONES, range.high - range.low);
  return [
    1,
    confidence,
    confidence * scaleInterval(medianPitch - range.middle),
    scaleInterval(medianPitch - range.middle),
    scaleInterval(medianPitch - range.low),
    scaleInterval(medianPitch - range.high),
    scaleInterval(lowestPitch - range.low),
    scaleInterval(highestPitch - range.high),
    confidence * 1.5 * Math.tanh((highestPitch - range.high) / 3),
    ...samplePoints(line, RANGE_POINT_COUNT).map(
      (pitch) => confidence * clamp((3 * (pitch - center)) / width, -3, 3),
    ),
    confidence * scaleRank(computeQuantile(line, 0.1), range.takeLows),
    confidence * scaleRank(computeQuantile(line, 0.9), range.takeHighs),
    range.takeLows.length / range.syllableCount,
    scaleInterval(range.deviation),
  ];
}

/**
 * Returns the tone network's input for each syllable, or null for an unvoiced one. The features
 * hold neither the expected tones nor the spelling, so the network judges only what it hears.
 */
export function extractToneFeatures(
  pitches: readonly SyllablePitch[],
  range: PitchRange | null,
): (number[] | null)[] {
  const syllables = pitches.map(measureSyllable);
  const medians = syllables.flatMap((syllable) => (syllable ? [syllable.medianPitch] : []));
  return syllables.map((syllable, index) => {
    if (!syllable) return null;
    const features = describeShape(syllable).concat(
      describeMovement(syllable),
      describeVoiceQuality(syllable),
      describeHeightInRange(syllable, range),
    );
    if (syllables.length === 1) return features;
    return features.concat(
      describeNeighbour(syllable, syllables[index - 1]),
      describeNeighbour(syllable, syllables[index + 1]),
      [
        scaleInterval(syllable.medianPitch - computeMean(medians)),
        scaleInterval(syllable.medianPitch - Math.max(...medians)),
        Math.min(index, 2),
        Math.min(syllables.length - 1 - index, 2),
      ],
    );
  });
}
