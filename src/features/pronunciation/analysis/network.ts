export interface Layer {
  /** One row of output weights for each input. */
  weights: number[][];
  biases: number[];
}

export type Network = readonly Layer[];

/** Adds `factors[index] * rows[index]` to `sums`, skipping zero factors, as most ReLU outputs are. */
function addWeightedRows(
  sums: number[],
  rows: readonly number[][],
  factors: readonly number[],
): void {
  const indices: number[] = [];
  for (let index = 0; index < factors.length; index++) {
    if (factors[index] !== 0) indices.push(index);
  }
  const columnCount = sums.length;
  let position = 0;
  // Four rows a pass, because without a JIT the loop and the store cost more than a multiplication.
  for (; position + 3 < indices.length; position += 4) {
    const row0 = rows[indices[position]!]!;
    const row1 = rows[indices[position + 1]!]!;
    const row2 = rows[indices[position + 2]!]!;
    const row3 = rows[indices[position + 3]!]!;
    const factor0 = factors[indices[position]!]!;
    const factor1 = factors[indices[position + 1]!]!;
    const factor2 = factors[indices[position + 2]!]!;
    const factor3 = factors[indices[position + 3]!]!;
    for (let column = 0; column < columnCount; column++) {
      sums[column]! +=
        factor0 * row0[column]! +
        factor1 * row1[column]! +
        factor2 * row2[column]! +
        factor3 * row3[column]!;
    }
  }
  for (; position < indices.length; position++) {
    const row = rows[indices[position]!]!;
    const factor = factors[indices[position]!]!;
    for (let column = 0; column < columnCount; column++) sums[column]! += factor * row[column]!;
  }
}

export function applyLayer({ weights, biases }: Layer, inputs: readonly number[]): number[] {
  if (inputs.length !== weights.length) {
    throw new Error(
      `Layer expects ${weights.length} inputs but received ${inputs.length}. ` +
        'Run `npm run fit:tones` after changing the features.',
    );
  }
  const outputs = biases.slice();
  addWeightedRows(outputs, weights, inputs);
  return outputs;
}

export function applySoftmax(logits: ArrayLike<number>): number[] {
  let maximum = -Infinity;
  for (let index = 0; index < logits.length; index++) {
    if (logits[index]! > maximum) maximum = logits[index]!;
  }
  const outputs: number[] = [];
  let sum = 0;
  for (let index = 0; index < logits.length; index++) {
    outputs.push(Math.exp(logits[index]! - maximum));
    sum += outputs[index]!;
  }
  for (let index = 0; index < outputs.length; index++) outputs[index]! /= sum;
  return outputs;
}

/** Runs a multilayer perceptron with ReLU activations. */
export function predictProbabilities(network: Network, features: number[]): number[] {
  let activations = features;
  for (const layer of network.slice(0, -1)) {
    activations = applyLayer(layer, activations).map((value) => Math.max(0, value));
  }
  return applySoftmax(applyLayer(network.at(-1)!, activations));
}
