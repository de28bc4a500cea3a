import { Autocorrelator } from 'pitchy';

import { hertzToSemitones } from './units';

export const PITCH_SAMPLE_RATE = 1600;
/** 40 ms: two periods of the lowest pitch. */
export const WINDOW_LENGTH = 64;

/** Lags are in half samples. Interpolating them costs far less than an FFT of twice the size. */
const LAGS_PER_SECOND = 2 * PITCH_SAMPLE_RATE;
/** One side of a windowed sinc that interpolates halfway between two samples. */
const HALF_SAMPLE_KERNEL = [0.6231, -0.1745, 0.0727, -0.0281, 0.0068];
const MIN_LAG = 5; // 640 Hz
const MAX_LAG = 66; // 48 Hz
const SUSTAINED_LAG = 18; // 5.6 ms
/** The share of a candidate's clarity that depends on its being sustained. */
const SUSTAINED_WEIGHT = 0.4;
const MIN_CLARITY = 0.25;
const MAX_CANDIDATE_COUNT = 5;
/** Every multiple of a period is a period too, so a longer lag has to be clearer to win. */
const COST_PER_OCTAVE = 0.05;
/** A period this clear leaves nothing for a longer one to explain, so those cost more still. */
const CONCLUSIVE_CLARITY = 0.985;
const SUBHARMONIC_COST = 0.12;

export interface PitchCandidate {
  semitones: number;
  /** The normalised autocorrelation at this pitch: 1 for a perfectly periodic window. */
  clarity: number;
  score: number;
}

interface Peak {
  /** In lags. */
  period: number;
  height: number;
}

const autocorrelator = Autocorrelator.forNumberArray(WINDOW_LENGTH);

/** Returns McLeod's normalised square difference function for each whole sample of delay. */
function computeNormalizedCorrelation(window: Float32Array): number[] {
  const correlation = autocorrelator.autocorrelate(window);
  let energy = 2 * correlation[0]!;
  for (let delay = 0; delay <= MAX_LAG / 2 + HALF_SAMPLE_KERNEL.length; delay++) {
    correlation[delay] = energy > 0 ? (2 * correlation[delay]!) / energy : 0;
    const first = window[delay]!;
    const last = window[WINDOW_LENGTH - 1 - delay]!;
    energy -= first * first + last * last;
  }
  return correlation;
}

/** Returns `correlation`, which is symmetric about 0, at each lag up to MAX_LAG + 1. */
function interpolateHalfSamples(correlation: number[]): number[] {
  const values: number[] = [];
  for (let delay = 0; delay <= MAX_LAG / 2; delay++) {
    let midpoint = 0;
    for (let tap = 0; tap < HALF_SAMPLE_KERNEL.length; tap++) {
      const before = correlation[delay < tap ? tap - delay : delay - tap]!;
      midpoint += HALF_SAMPLE_KERNEL[tap]! * (before + correlation[delay + 1 + tap]!);
    }
    values.push(correlation[delay]!, midpoint);
  }
  return values;
}

/** Fits a cosine through a peak and its neighbours. A parabola underestimates peaks this narrow. */
function refinePeak(lag: number, before: number, value: number, after: number): Peak {
  const frequency = Math.acos(Math.max(-0.9, (before + after) / (2 * value)));
  const phase = Math.atan2(after - before, 2 * value * Math.sin(frequency));
  return {
    period: lag + (frequency > 0 ? phase / frequency : 0),
    height: Math.min(1, value / Math.cos(phase)),
  };
}

function findPeaks(values: number[]): Peak[] {
  const peaks: Peak[] = [];
  let hasCrossedZero = false;
  for (let lag = 1; lag <= MAX_LAG; lag++) {
    const value = values[lag]!;
    // Ripples before the first zero crossing come from rumble, not from a period.
    if (value < 0) hasCrossedZero = true;
    if (!hasCrossedZero || lag < MIN_LAG || value < MIN_CLARITY) continue;
    const before = values[lag - 1]!;
    const after = values[lag + 1]!;
    if (value > before && value >= after) peaks.push(refinePeak(lag, before, value, after));
  }
  return peaks;
}

/**
 * Returns the lowest height among the multiples of a peak's period, up to SUSTAINED_LAG. The first
 * formant of a low or creaky voice rings like a high pitch, but dies away within a few cycles.
 */
function measureSustainedClarity({ period, height }: Peak, peaks: Peak[]): number {
  let clarity = height;
  let lag = period;
  for (let index = 0; index < peaks.length && lag < SUSTAINED_LAG; index++) {
    const peak = peaks[index]!;
    if (Math.abs(peak.period - lag - period) > period / 5) continue;
    clarity = Math.min(clarity, peak.height);
    lag = peak.period;
  }
  return lag < SUSTAINED_LAG ? 0 : clarity;
}

/** Returns the likeliest pitches of WINDOW_LENGTH samples at PITCH_SAMPLE_RATE, best first. */
export function findPitchCandidates(window: Float32Array): PitchCandidate[] {
  const peaks = findPeaks(interpolateHalfSamples(computeNormalizedCorrelation(window)));
  let subharmonicCost = 0;
  const candidates = peaks.map((peak) => {
    const clarity =
      (1 - SUSTAINED_WEIGHT) * peak.height +
      SUSTAINED_WEIGHT * measureSustainedClarity(peak, peaks);
    const score = clarity - COST_PER_OCTAVE * Math.log2(peak.period / MIN_LAG) - subharmonicCost;
    if (clarity > CONCLUSIVE_CLARITY) subharmonicCost = SUBHARMONIC_COST;
    return { semitones: hertzToSemitones(LAGS_PER_SECOND / peak.period), clarity, score };
  });
  return candidates.sort((a, b) => b.score - a.score).slice(0, MAX_CANDIDATE_COUNT);
}
