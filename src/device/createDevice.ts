import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';

import { createAudioOutput } from './audio/audioOutput';
import { systemEnglishVoice } from './audio/englishVoice';
import { createDatabase } from './database/database';
import type { Device } from './device';
import { createBundledFileReader } from './files/bundledFiles';
import { createFileStore } from './files/fileStore';
import { pickTextFile } from './files/pickTextFile';
import { acquireInstanceLock } from './instanceLock';
import { microphone } from './microphone/microphone';
import { network } from './network';
import { reloadApp } from './reloadApp';
import { sharing } from './sharing/sharing';

const HAPTICS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createDevice(freePackAssets: Record<string, number | string>): Device {
  return {
    database: createDatabase(() => openDatabaseAsync('tingshuo.db')),
    files: createFileStore(),
    freePackFiles: createBundledFileReader(freePackAssets),
    audioOutput: createAudioOutput(),
    englishVoice: systemEnglishVoice,
    microphone,
    network,
    sharing,
    acquireInstanceLock,
    pickTextFile,
    playHaptic: (kind) => void HAPTICS[kind](),
    createUuid: randomUUID,
    computeSha256,
    reloadApp,
  };
}
