/** The time step of every per-frame measurement. */
export const FRAME_SECONDS = 0.0125;

const REFERENCE_HZ = 100;

/** Returns the absolute pitch in semitones above REFERENCE_HZ. */
export function hertzToSemitones(hertz: number): number {
  return 12 * Math.log2(hertz / REFERENCE_HZ);
}

export function semitonesToHertz(semitones: number): number {
  return REFERENCE_HZ * 2 ** (semitones / 12);
}
