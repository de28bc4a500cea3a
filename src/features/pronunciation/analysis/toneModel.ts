import fittedModel from './fittedModel.json';
import type { Network } from './network';
import type { VerdictThresholds } from './verdict';

export type EntryLength = 'oneSyllable' | 'longer';

export interface ToneModel {
  phoneNetwork: Network;
  speechNetwork: Network;
  countNetwork: Network;
  toneNetworks: Record<EntryLength, Network>;
  thresholds: Record<EntryLength, VerdictThresholds>;
}

/** The output of `npm run fit:tones`. */
export const FITTED_TONE_MODEL: ToneModel = fittedModel;

export function getEntryLength(syllableCount: number): EntryLength {
  return syllableCount === 1 ? 'oneSyllable' : 'longer';
}
