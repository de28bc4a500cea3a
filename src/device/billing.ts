import type { VerifyRequest } from '@/src/api/schemas';

/** The store's proof of purchase, which the backend verifies. */
export type Purchase = VerifyRequest;

export type BuyResult =
  /** Also returned when the store account already owns the product. */
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'cancelled' }
  /** The store is waiting for a parent's approval or a cash payment. */
  | { status: 'pending' };

export interface Billing {
  /** Returns the price as the store formats it for the user's storefront. */
  getPrice(): Promise<string>;
  buy(): Promise<BuyResult>;
  /**
   * Returns the store account's purchase, or null when it has none. The store may ask the user to
   * sign in only when `isUserInitiated` is true.
   */
  restore(options: { isUserInitiated: boolean }): Promise<Purchase | null>;
}
