export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function computeSum(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]!;
  return sum;
}

/** Returns NaN when `values` is empty. */
export function computeMean(values: ArrayLike<number>): number {
  return computeSum(values) / values.length;
}

/** Interpolates linearly at `fraction`, from 0 (the first value) to 1 (the last). NaN if empty. */
export function interpolateAt(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return NaN;
  const position = fraction * (values.length - 1);
  const lower = values[Math.floor(position)]!;
  return lower + (values[Math.ceil(position)]! - lower) * (position % 1);
}

/** Returns NaN when `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  return interpolateAt(new Float64Array(values).sort(), fraction);
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}

export function roundToTenth(value: number): number {
  // Adding 0 turns -0 into 0, so that the value survives a JSON round trip.
  return Math.round(value * 10) / 10 + 0;
}
