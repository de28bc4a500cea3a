import type { NativeProfile } from './nativeProfile';
import { interpolateVoicedPitch, type SyllablePitch } from './syllablePitch';
import { clamp, computeMean, interpolateAt, roundToTenth } from '../signal/statistics';

export type Contour = NativeProfile['contours'][number];

const CONTOUR_POINT_COUNT = 9;
/** Contour points lie within this many semitones of the middle pitch. */
const CONTOUR_LIMIT_SEMITONES = 12;

const SMOOTHING_RADIUS_FRAMES = 2;

export function createEmptyContour(): Contour {
  return new Array<null>(CONTOUR_POINT_COUNT).fill(null);
}

/** Spreads a syllable's voiced part over the contour, so that two speakers' contours line up. */
export function createContour(syllable: SyllablePitch, middleSemitones: number): Contour {
  const line = interpolateVoicedPitch(syllable.semitones);
  if (line.length === 0) return createEmptyContour();
  const smoothed = line.map((_, frame) =>
    computeMean(
      line.slice(Math.max(0, frame - SMOOTHING_RADIUS_FRAMES), frame + SMOOTHING_RADIUS_FRAMES + 1),
    ),
  );
  return Array.from({ length: CONTOUR_POINT_COUNT }, (_, index) => {
    const pitch = interpolateAt(smoothed, index / (CONTOUR_POINT_COUNT - 1)) - middleSemitones;
    return roundToTenth(clamp(pitch, -CONTOUR_LIMIT_SEMITONES, CONTOUR_LIMIT_SEMITONES));
  });
}
