import { computeSum } from '../signal/statistics';

export interface Layer {
  /** One row of output weights for each input. */
  weights: number[][];
  biases: number[];
}

export type Network = readonly Layer[];

/** Adds `factors[index] * rows[index]` to `sums`, skipping zero factors, as most ReLU outputs are. */
export function addWeightedRows(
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

export function applyRelu(values: readonly number[]): number[] {
  const outputs = values.slice();
  for (let index = 0; index < outputs.length; index++) {
    if (outputs[index]! < 0) outputs[index] = 0;
  }
  return outputs;
}

export function applySoftmax(logits: readonly number[]): number[] {
  const maximum = Math.max(...logits);
  const outputs = logits.slice();
  for (let index = 0; index < outputs.length; index++) {
    outputs[index] = Math.exp(logits[index]! - maximum);
  }
  const sum = computeSum(outputs);
  for (let index = 0; index < outputs.length; index++) outputs[index]! /= sum;
  return outputs;
}

/** Runs a multilayer perceptron. Returns each layer's input and then the class probabilities. */
export function computeActivations(network: Network, features: number[]): number[][] {
  const activations = [features];
  network.forEach((layer, index) => {
    const outputs = applyLayer(layer, activations[index]!);
    activations.push(index < network.length - 1 ? applyRelu(outputs) : applySoftmax(outputs));
  });
  return activations;
}

export function predictProbabilities(network: Network, features: number[]): number[] {
  return computeActivations(network, features).at(-1)!;
}
