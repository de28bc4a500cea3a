/** Ten coefficients model the four formants below 4 kHz and the slope of the spectrum. */
const PREDICTION_ORDER = 10;
const PRE_EMPHASIS = 0.9;
/** Widens each resonance, so that one between two measured frequencies shows at both. */
const SMOOTHING_HZ = 60;
/** A noise floor 40 dB below the window's power, which keeps the recursion stable. */
const NOISE_FLOOR_RATIO = 1e-4;
/** Samples are scaled to integers, which an interpreter multiplies without allocating. */
const INTEGER_SCALE = 2 ** 14;
const MIN_ENERGY = 1;

export interface EnvelopeOptions {
  sampleRate: number;
  /** In samples, a multiple of 4. */
  windowLength: number;
  frequenciesHz: readonly number[];
}

function createLagTable(getValue: (lag: number) => number): number[] {
  return Array.from({ length: PREDICTION_ORDER + 1 }, (_, lag) => getValue(lag));
}

/** `window` has at least `lag` zeros after its first `length` samples. */
function correlateAtLag(window: Int32Array, length: number, lag: number): number {
  const delayed = window.subarray(lag);
  let sum = 0;
  // Unrolled, because without a JIT the loop test costs about as much as a multiplication.
  for (let index = 0; index < length; index += 4) {
    sum +=
      window[index]! * delayed[index]! +
      window[index + 1]! * delayed[index + 1]! +
      window[index + 2]! * delayed[index + 2]! +
      window[index + 3]! * delayed[index + 3]!;
  }
  return sum;
}

/** Solves for the prediction error filter and its residual energy (Levinson-Durbin recursion). */
function solveLinearPrediction(correlation: number[]) {
  const coefficients = [1];
  let residual = correlation[0]! * (1 + NOISE_FLOOR_RATIO) + MIN_ENERGY;
  for (let order = 1; order <= PREDICTION_ORDER; order++) {
    let error = 0;
    for (let lag = 0; lag < order; lag++) error += coefficients[lag]! * correlation[order - lag]!;
    const reflection = -error / residual;
    const previous = coefficients.slice();
    for (let lag = 1; lag < order; lag++) coefficients[lag]! += reflection * previous[order - lag]!;
    coefficients.push(reflection);
    residual *= 1 - reflection * reflection;
  }
  return { coefficients, residual };
}

/**
 * Returns a function that measures the relative level in dB at each of `frequenciesHz` in the window of
 * `samples` from index `start`. Linear prediction keeps the formants and drops the harmonics, so a
 * vowel looks alike at any pitch.
 */
export function createEnvelopeMeter({ sampleRate, windowLength, frequenciesHz }: EnvelopeOptions) {
  const getAngle = (hertz: number, lag: number) => (2 * Math.PI * hertz * lag) / sampleRate;
  const lagWeights = createLagTable((lag) => Math.exp(-0.5 * getAngle(SMOOTHING_HZ, lag) ** 2));
  const phasors = frequenciesHz.map((hertz) => ({
    cosines: createLagTable((lag) => Math.cos(getAngle(hertz, lag))),
    sines: createLagTable((lag) => Math.sin(getAngle(hertz, lag))),
  }));
  const taper = new Float64Array(windowLength).map(
    (_, index) => INTEGER_SCALE * Math.sin((Math.PI * (index + 0.5)) / windowLength),
  );
  const window = new Int32Array(windowLength + PREDICTION_ORDER);

  return (samples: Float32Array, start: number): number[] => {
    let previousSample = samples[start]!;
    for (let index = 0; index < windowLength; index++) {
      const sample = samples[start + index]!;
      window[index] = taper[index]! * (sample - PRE_EMPHASIS * previousSample);
      previousSample = sample;
    }
    const { coefficients, residual } = solveLinearPrediction(
      lagWeights.map((weight, lag) => weight * correlateAtLag(window, windowLength, lag)),
    );
    return phasors.map(({ cosines, sines }) => {
      let real = 1;
      let imaginary = 0;
      for (let lag = 1; lag <= PREDICTION_ORDER; lag++) {
        real += coefficients[lag]! * cosines[lag]!;
        imaginary += coefficients[lag]! * sines[lag]!;
      }
      return 10 * Math.log10(residual / (real * real + imaginary * imaginary));
    });
  };
}
