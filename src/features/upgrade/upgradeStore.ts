import { createStore, type StoreApi } from 'zustand';

import { BackendUnreachableError } from '@/src/api/backend';
import type { Billing, Purchase } from '@/src/device/billing';
import type { Transaction } from '@/src/device/database/database';

import {
  type Ownership,
  readOwnership,
  saveEntitlement,
  savePurchaseAttempt,
} from './entitlementStorage';
import { createPackManager, type PackManagerDependencies } from './packManager';
import type { PackStatus } from './packStatus';
import type { PurchaseOutcome } from './upgradeMessages';

export interface UpgradeStore {
  ownership: Ownership;
  pack: PackStatus;
  activity: 'idle' | 'buying' | 'restoring';
  /** Reads the entitlement and activates a pack. Needs no network. */
  initializeEdition(): Promise<void>;
  /** Finishes an interrupted purchase or download, and looks for a newer pack. Never rejects. */
  synchronizeEdition(): Promise<void>;
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  downloadPack(): Promise<void>;
  fallBackToFreePack(error: unknown): Promise<void>;
}

class EntitlementWriteError extends Error {}

function classifyFailure(error: unknown): PurchaseOutcome {
  if (error instanceof BackendUnreachableError) return 'offline';
  return error instanceof EntitlementWriteError ? 'saveFailed' : 'storeFailed';
}

export function createUpgradeStore(
  dependencies: PackManagerDependencies & { billing: Billing },
): StoreApi<UpgradeStore> {
  const { billing, backend } = dependencies;
  const { database, network } = dependencies.device;
  const packManager = createPackManager(dependencies, (pack) => store.setState({ pack }));
  const store = createStore<UpgradeStore>(() => ({
    ownership: 'none',
    pack: { state: 'absent' },
    activity: 'idle',
    initializeEdition,
    synchronizeEdition,
    getPrice: () => billing.getPrice(),
    buy: () => runActivity('buying', buy),
    restore: () => runActivity('restoring', () => restore({ isUserInitiated: true })),
    downloadPack: packManager.downloadPack,
    fallBackToFreePack: packManager.fallBackToFreePack,
  }));

  async function initializeEdition(): Promise<void> {
    store.setState({ ownership: await readOwnership(database) });
    await packManager.activateBestPack();
  }

  async function writeEntitlement(
    write: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    await database.transact(write).catch((error: unknown) => {
      throw new EntitlementWriteError('The entitlement could not be stored', { cause: error });
    });
    store.setState({ ownership: await readOwnership(database) });
  }

  async function verifyPurchase(purchase: Purchase): Promise<PurchaseOutcome> {
    const response = await backend.verifyPurchase(purchase);
    if (!response.owned) return 'notFound';
    await writeEntitlement((transaction) => saveEntitlement(transaction, response));
    if (store.getState().pack.state !== 'installed') void packManager.downloadPack();
    return 'owned';
  }

  async function buy(): Promise<PurchaseOutcome> {
    // Stored first, so that the next launch asks the store even if the app dies during payment.
    await writeEntitlement(savePurchaseAttempt);
    const result = await billing.buy();
    return result.status === 'purchased' ? verifyPurchase(result.purchase) : result.status;
  }

  async function restore(options: { isUserInitiated: boolean }): Promise<PurchaseOutcome> {
    const purchase = await billing.restore(options);
    return purchase ? verifyPurchase(purchase) : 'notFound';
  }

  async function runActivity(
    activity: UpgradeStore['activity'],
    run: () => Promise<PurchaseOutcome>,
  ): Promise<PurchaseOutcome> {
    if (store.getState().activity !== 'idle') return 'cancelled';
    store.setState({ activity });
    try {
      return (await network.isOnline()) ? await run() : 'offline';
    } catch (error) {
      return classifyFailure(error);
    } finally {
      store.setState({ activity: 'idle' });
    }
  }

  async function synchronizeEdition(): Promise<void> {
    const { ownership, activity } = store.getState();
    if (ownership === 'owned') {
      await packManager.synchronizePack();
    } else if (ownership === 'attempted' && activity === 'idle' && (await network.isOnline())) {
      // The user asked for nothing, so a failure stays silent until the next attempt.
      await restore({ isUserInitiated: false }).catch(() => undefined);
    }
  }

  return store;
}
