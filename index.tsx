import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';

import { App } from '@/app/App';
import freePackAssets from '@/content/packs/freePackAssets';
import { storeBilling } from '@/modules/store-billing';
import { createBackendClient } from '@/src/api/backendClient';
import { createDevice } from '@/src/device/createDevice';

const device = createDevice(freePackAssets);
// app.config.js refuses to build without this setting.
const backend = createBackendClient(String(process.env.EXPO_PUBLIC_BACKEND_URL), fetch);

registerRootComponent(() => <App device={device} billing={storeBilling} backend={backend} />);
