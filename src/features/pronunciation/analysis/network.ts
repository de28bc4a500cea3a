import { computeSum } from '../signal/statistics';

export interface Layer {
  /** Row-major, with one row of input weights for each output. */
  weights: Float64Array;
  biases: Float64Array;
}

/** A multilayer perceptron with ReLU hidden layers and a softmax output. */
export type Network = readonly Layer[];

/** Converts a network from its JSON form. */
export function createNetwork(layers: { weights: number[]; biases: number[] }[]): Network {
  return layers.map(({ weights, biases }) => ({
    weights: new Float64Array(weights),
    biases: new Float64Array(biases),
  }));
}

export function applyLayer(layer: Layer, inputs: Float64Array, isHidden: boolean): Float64Array {
  const { weights, biases } = layer;
  const inputCount = inputs.length;
  if (inputCount * biases.length !== weights.length) {
    throw new Error(
      `Layer expects ${weights.length / biases.length} inputs but received ${inputCount}. ` +
        'Run `npm run fit:tones` after changing the features.',
    );
  }
  const outputs = new Float64Array(biases.length);
  const unrolledCount = inputCount - (inputCount % 4);
  let weightIndex = 0;
  for (let row = 0; row < biases.length; row++) {
    let sum = biases[row]!;
    let column = 0;
    // Unrolled, because without a JIT the loop test costs about as much as a multiplication.
    while (column < unrolledCount) {
      sum =
        sum +
        weights[weightIndex]! * inputs[column]! +
        weights[weightIndex + 1]! * inputs[column + 1]! +
        weights[weightIndex + 2]! * inputs[column + 2]! +
        weights[weightIndex + 3]! * inputs[column + 3]!;
      weightIndex += 4;
      column += 4;
    }
    while (column < inputCount) sum += weights[weightIndex++]! * inputs[column++]!;
    outputs[row] = isHidden && sum < 0 ? 0 : sum;
  }
  return outputs;
}

export function applySoftmax(logits: Float64Array): Float64Array {
  const maximum = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maximum));
  const sum = computeSum(exponentials);
  return exponentials.map((value) => value / sum);
}

export function predictProbabilities(network: Network, features: readonly number[]): number[] {
  const logits = network.reduce<Float64Array>(
    (inputs, layer, index) => applyLayer(layer, inputs, index < network.length - 1),
    new Float64Array(features),
  );
  return Array.from(applySoftmax(logits));
}
