import { App } from '@/app/App';
import { createBackendClient } from '@/src/api/backendClient';
import { createDevice } from '@/src/device/createDevice';
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { z } from 'zod';

import { createLocalBilling } from './localBilling';
import freePackAssets from './packs/freePackAssets';

/** The dev server runs beside Metro, which a phone reaches at the computer's LAN address. */
const devHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const backendUrl = `http://${devHost}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;

const billingOutcome = z
  .enum(['success', 'cancelled', 'pending', 'owned', 'error'])
  .default('success')
  .parse(process.env.EXPO_PUBLIC_BILLING_OUTCOME);

const device = createDevice(freePackAssets);
const billing = createLocalBilling(billingOutcome);
const backend = createBackendClient(backendUrl, fetch);

// For the debugger's console, and for the benchmark, which seeds the database through it.
Object.assign(globalThis, { tingshuoDevice: device });

registerRootComponent(() => <App device={device} billing={billing} backend={backend} />);
