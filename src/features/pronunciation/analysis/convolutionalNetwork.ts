import type { Task } from '@/src/device/task';

import { applyLayer, applySoftmax, type Network } from './network';

/** One vector for each time step. */
export type Sequence = number[][];

/** A convolution layer's outputs are three blocks: for a later step, its own and an earlier one. */
export const KERNEL_SIZE = 3;
/** The distance in steps to those neighbours, by layer. Together they reach 800 ms each way. */
export const DILATIONS = [1, 2, 4, 8, 16, 1];

/** A fitted network runs in fixed point: an interpreter multiplies integers without allocating. */
const WEIGHT_FRACTION_BITS = 9;
const WEIGHT_SCALE = 2 ** WEIGHT_FRACTION_BITS;
const ACTIVATION_SCALE = 256;
const SUM_SCALE = WEIGHT_SCALE * ACTIVATION_SCALE;

function addConvolution(sums: Sequence, layerOutputs: Sequence, dilation: number): void {
  const padding = layerOutputs[0]?.map(() => 0) ?? [];
  sums.forEach((sum, step) => {
    const earlier = step >= dilation ? layerOutputs[step - dilation]! : padding;
    const current = layerOutputs[step]!;
    const later = step + dilation < sums.length ? layerOutputs[step + dilation]! : padding;
    for (let channel = 0, count = sum.length; channel < count; channel++) {
      sum[channel]! += earlier[channel]! + current[count + channel]! + later[2 * count + channel]!;
    }
  });
}

function quantizeValues(values: number[], scale: number): number[] {
  return values.map((value) => Math.round(value * scale) | 0);
}

export function quantizeNetwork(network: Network): Network {
  return network.map(({ weights, biases }) => ({
    weights: weights.map((row) => quantizeValues(row, WEIGHT_SCALE)),
    biases: quantizeValues(biases, SUM_SCALE),
  }));
}

function applyFixedPointRelu(sums: number[]): number[] {
  const outputs = sums.slice();
  for (let index = 0; index < sums.length; index++) {
    outputs[index] = sums[index]! > 0 ? sums[index]! >> WEIGHT_FRACTION_BITS : 0;
  }
  return outputs;
}

/**
 * Runs residual dilated convolutions over time, then an output layer, and returns each step's class
 * probabilities. `network` comes from `quantizeNetwork`.
 */
export function* predictSequence(network: Network, features: Sequence): Task<Sequence> {
  const outputLayer = network[DILATIONS.length]!;
  const sums = features.map(() => new Array<number>(outputLayer.weights.length).fill(0));
  let activations = features.map((values) => quantizeValues(values, ACTIVATION_SCALE));
  for (const [index, dilation] of DILATIONS.entries()) {
    const layerOutputs: Sequence = [];
    for (const inputs of activations) {
      yield;
      layerOutputs.push(applyLayer(network[index]!, inputs));
    }
    addConvolution(sums, layerOutputs, dilation);
    activations = sums.map(applyFixedPointRelu);
  }
  yield;
  return activations.map((inputs) =>
    applySoftmax(applyLayer(outputLayer, inputs).map((logit) => logit / SUM_SCALE)),
  );
}
