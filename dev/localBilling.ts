import { FULL_EDITION_PRODUCT_ID } from '@/src/api/schemas';
import type { Billing, Purchase } from '@/src/device/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { LOCAL_RECEIPT } from './standIns/localReceipt';

/** What `buy` does. With 'owned', the store account starts with the purchase. */
export type LocalBillingOutcome = 'success' | 'cancelled' | 'pending' | 'owned' | 'error';

const LOCAL_PRICE = '$9.99';
const RECEIPT_STORAGE_KEY = 'localBilling.receipt';

export function createLocalBilling(outcome: LocalBillingOutcome): Billing {
  const purchase: Purchase = {
    productId: FULL_EDITION_PRODUCT_ID,
    // The API has no web platform, so the browser build reports 'ios'.
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    receipt: LOCAL_RECEIPT,
  };

  async function isOwned(): Promise<boolean> {
    return outcome === 'owned' || (await AsyncStorage.getItem(RECEIPT_STORAGE_KEY)) !== null;
  }

  return {
    getPrice: async () => LOCAL_PRICE,

    async buy() {
      if (outcome === 'error') throw new Error("Local billing failed because outcome is 'error'");
      if (await isOwned()) return { status: 'purchased', purchase };
      if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome };

      await AsyncStorage.setItem(RECEIPT_STORAGE_KEY, LOCAL_RECEIPT);
      return { status: 'purchased', purchase };
    },

    restore: async () => ((await isOwned()) ? purchase : null),
  };
}
