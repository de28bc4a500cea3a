import type { PackFailure } from './packStatus';

const OFFLINE_MESSAGE = "You're offline; try again when connected.";

export type PurchaseOutcome =
  'owned' | 'cancelled' | 'pending' | 'notFound' | 'offline' | 'storeFailed' | 'saveFailed';

/** A cancelled purchase needs no message. */
export const PURCHASE_MESSAGES: Record<Exclude<PurchaseOutcome, 'cancelled'>, string> = {
  owned: 'You own the full edition.',
  pending:
    'Your purchase is waiting for approval. Once it goes through, the full edition downloads the next time you open Tingshuo.',
  notFound: 'No purchase found.',
  offline: OFFLINE_MESSAGE,
  storeFailed: "The store didn't respond. Please try again.",
  saveFailed: "Couldn't save. Free up some storage and try again. You won't be charged twice.",
};

export const PACK_FAILURE_MESSAGES: Record<PackFailure, string> = {
  offline: OFFLINE_MESSAGE,
  storage: 'Not enough storage for the full edition. Free up some space and retry.',
  corrupt: "The download didn't arrive intact. Retry to download it again.",
  changed: 'The full edition was updated during the download. Retry to get the new version.',
  damaged: 'The full edition is missing or damaged on this phone. Retry to download it again.',
};

export const UPDATE_FAILURE_MESSAGE =
  "The download didn't finish. Your dictionary works as before.";
