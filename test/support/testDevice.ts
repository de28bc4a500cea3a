import { createHash, randomUUID } from 'node:crypto';

import { FULL_EDITION_PRODUCT_ID } from '@/src/api/schemas';

import { createFakeAudioOutput, createFakeEnglishVoice, createFakeMicrophone } from './fakeAudio';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryFileStore } from './memoryFileStore';
import { createDevPackReader } from './testPacks';

export function createTestDevice(overrides = {}) {
  return {
    database: createMemoryDatabase(),
    files: createMemoryFileStore(),
    freePackFiles: createDevPackReader('free'),
    audioOutput: createFakeAudioOutput(),
    englishVoice: createFakeEnglishVoice(),
    microphone: createFakeMicrophone(),
    network: {
      isOnline: jest.fn(async () => true),
      isWifiOrEthernet: jest.fn(async () => true),
      addListener: () => () => {},
    },
    sharing: { shareText: jest.fn(async () => 'shared'), exportTextFile: jest.fn(async () => {}) },
    acquireInstanceLock: async () => true,
    pickTextFile: jest.fn(async () => null),
    playHaptic: jest.fn(),
    createUuid: () => randomUUID(),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    reloadApp: jest.fn(async () => {}),
    ...overrides,
  };
}

/** A store account that remembers its purchase. */
export function createFakeBilling() {
  const purchase = { productId: FULL_EDITION_PRODUCT_ID, platform: 'ios', receipt: 'receipt' };
  const billing = {
    isPurchased: false,
    getPrice: async () => '€8.49',
    buy: jest.fn(async () => {
      billing.isPurchased = true;
      return { status: 'purchased', purchase };
    }),
    restore: jest.fn(async () => (billing.isPurchased ? purchase : null)),
  };
  return billing;
}
