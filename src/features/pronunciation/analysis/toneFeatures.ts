import type { PitchRange } from './pitchRange';
import { interpolateVoicedPitch, type SyllablePitch } from './syllablePitch';
import { isVoiced } from './trackPitch';
import { clamp, computeMean, computeMedian, interpolateAt } from '../signal/statistics';

/** A syllable with the measurements that its own and its neighbours' features share. */
interface VoicedSyllable extends SyllablePitch {
  line: number[];
  medianPitch: number;
  peakLevel: number;
}

const PITCH_POINT_COUNT = 12;
const VOICING_POINT_COUNT = 8;
const FINAL_POINT_COUNT = 6;
const NEIGHBOUR_POINT_COUNT = 5;
const NEIGHBOUR_FEATURE_COUNT = NEIGHBOUR_POINT_COUNT + 4;
const RANGE_FEATURE_COUNT = 7;

// These scale each quantity to about the unit range that the network trains well on.
const scaleInterval = (semitones: number) => clamp(semitones, -15, 15) / 4;
const scaleLevel = (decibels: number) => clamp(decibels, -30, 30) / 10;
const scaleDuration = (frameCount: number) => Math.log2(clamp(frameCount, 4, 40) / 16);
const scaleGap = (frameCount: number) => Math.min(frameCount, 16) / 8;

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
    scaleDuration(neighbour.line.length),
    scaleLevel(neighbour.peakLevel - syllable.peakLevel),
    scaleGap(gap),
  ];
}

function describeHeightInRange(
  { medianPitch }: VoicedSyllable,
  range: PitchRange | null,
): number[] {
  if (!range) return new Array<number>(RANGE_FEATURE_COUNT).fill(0);
  const confidence = range.syllableCount / (range.syllableCount + 4);
  return [
    1,
    confidence,
    confidence * scaleInterval(medianPitch - range.middle),
    scaleInterval(medianPitch - range.middle),
    scaleInterval(medianPitch - range.low),
    scaleInterval(medianPitch - range.high),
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
  return syllables.map(
    (syllable, index) =>
      syllable && [
        ...describeShape(syllable),
        ...describeVoiceQuality(syllable),
        ...describeNeighbour(syllable, syllables[index - 1]),
        ...describeNeighbour(syllable, syllables[index + 1]),
        ...describeHeightInRange(syllable, range),
        scaleInterval(syllable.medianPitch - computeMean(medians)),
        scaleInterval(syllable.medianPitch - Math.max(...medians)),
        Number(syllables.length === 1),
        Math.min(index, 2),
        Math.min(syllables.length - 1 - index, 2),
      ],
  );
}
