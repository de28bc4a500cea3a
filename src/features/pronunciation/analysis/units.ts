/** The time step of every per-frame measurement. */
export const FRAME_SECONDS = 0.0125;
/** The spectrum and the phones change more slowly than pitch, so they are measured once a step. */
export const FRAMES_PER_STEP = 2;

export function getStepCount(frameCount: number): number {
  return Math.floor(frameCount / FRAMES_PER_STEP);
}

const REFERENCE_HZ = 100;

/** Returns the absolute pitch in semitones above REFERENCE_HZ. */
export function hertzToSemitones(hertz: number): number {
  return 12 * Math.log2(hertz / REFERENCE_HZ);
}

export function semitonesToHertz(semitones: number): number {
  return REFERENCE_HZ * 2 ** (semitones / 12);
}

/** 1.5 s. Longer speech is slow or a phrase, and neither needs the full time resolution. */
const MAX_FULL_RESOLUTION_FRAMES = 120;

/** Returns how many consecutive frames share one result of an expensive measurement. */
export function getFrameStride(frameCount: number): number {
  return frameCount > MAX_FULL_RESOLUTION_FRAMES ? 2 : 1;
}
