import fittedModel from './fittedModel.json';
import { createNetwork, type Network } from './network';
import type { VerdictThresholds } from './verdict';

export type EntryLength = 'oneSyllable' | 'longer';

export interface ToneModel {
  phoneNetwork: Network;
  countNetwork: Network;
  toneNetwork: Network;
  thresholds: Record<EntryLength, VerdictThresholds>;
}

/** The output of `npm run fit:tones`. */
export const FITTED_TONE_MODEL: ToneModel = {
  phoneNetwork: createNetwork(fittedModel.phoneNetwork),
  countNetwork: createNetwork(fittedModel.countNetwork),
  toneNetwork: createNetwork(fittedModel.toneNetwork),
  thresholds: fittedModel.thresholds,
};

export function getEntryLength(syllableCount: number): EntryLength {
  return syllableCount === 1 ? 'oneSyllable' : 'longer';
}
