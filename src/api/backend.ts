import type { PackInfo, VerifyRequest, VerifyResponse } from './schemas';

/** The request failed, timed out or got an unexpected response, such as a captive portal's. */
export class BackendUnreachableError extends Error {}

/** The archive at the pack's URL is no longer the one that `PackInfo` described. */
export class PackChangedError extends Error {}

export interface PackRangeRequest {
  packInfo: PackInfo;
  offset: number;
  length: number;
  /** Receives the archive's bytes from `offset` on, in order. They may run past `length`. */
  onChunk(chunk: Uint8Array): void;
}

export interface Backend {
  verifyPurchase(purchase: VerifyRequest): Promise<VerifyResponse>;
  /** Returns `retryAfterMs` while the server is preparing the pack. */
  getPackInfo(): Promise<PackInfo | { retryAfterMs: number }>;
  fetchPackRange(request: PackRangeRequest): Promise<void>;
}
