import { createContext, use } from 'react';

import type { AudioOutput } from './audio/audioOutput.types';
import type { EnglishVoice } from './audio/englishVoice';
import type { Database } from './database/database';
import type { FileReader, FileStore } from './files/fileStore.types';
import type { PickedFile } from './files/pickTextFile';
import type { Microphone } from './microphone/microphone.types';
import type { Network } from './network';
import type { Sharing } from './sharing/sharing.types';

/** Every platform capability that the app uses. The entry point hands it in. */
export interface Device {
  database: Database;
  files: FileStore;
  freePackFiles: FileReader;
  audioOutput: AudioOutput;
  englishVoice: EnglishVoice;
  microphone: Microphone;
  network: Network;
  sharing: Sharing;
  acquireInstanceLock(): Promise<boolean>;
  pickTextFile(): Promise<PickedFile | null>;
  playHaptic(kind: 'success' | 'error' | 'selection'): void;
  createUuid(): string;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  reloadApp(): Promise<void>;
}

/** Another browser tab holds the app's storage. */
export class AlreadyOpenError extends Error {}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice was called outside DeviceContext');
  return device;
}
