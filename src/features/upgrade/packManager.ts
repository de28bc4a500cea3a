import { type Backend, BackendUnreachableError, PackChangedError } from '@/src/api/backend';
import type { PackInfo } from '@/src/api/schemas';
import type { Device } from '@/src/device/device';
import { waitForDelay } from '@/src/device/task';
import { openDictionary } from '@/src/features/dictionary/dictionary';
import {
  getActiveDictionary,
  setActiveDictionary,
} from '@/src/features/dictionary/dictionaryStore';
import { DamagedPackError } from '@/src/features/dictionary/packFormat';
import { showToast } from '@/src/features/toast/toastStore';

import { DOWNLOAD_DIRECTORY, downloadArchive } from './downloadArchive';
import {
  deleteUnusedPacks,
  installPack,
  openInstalledPack,
  type PackDevice,
} from './installedPack';
import {
  getProgress,
  interruptPack,
  isPackBusy,
  PackError,
  type PackFailure,
  type PackStatus,
} from './packStatus';
import { PACK_FAILURE_MESSAGES, UPDATE_FAILURE_MESSAGE } from './upgradeMessages';

/** How long the server may answer "still preparing" before the download pauses. */
const MAX_PREPARATION_WAIT_MS = 15 * 60_000;
const PROGRESS_STEP_BYTES = 256 * 1024;

export interface PackManagerDependencies {
  device: PackDevice & Pick<Device, 'freePackFiles' | 'network'>;
  backend: Backend;
}

function classifyFailure(error: unknown): PackFailure {
  if (error instanceof PackError) return error.failure;
  if (error instanceof BackendUnreachableError) return 'offline';
  if (error instanceof PackChangedError) return 'changed';
  return error instanceof DamagedPackError ? 'corrupt' : 'storage';
}

function isInstalled(packInfo: PackInfo): boolean {
  const { id, version } = getActiveDictionary().manifest;
  return id === 'full' && version >= packInfo.version;
}

async function waitForPackInfo(backend: Backend): Promise<PackInfo> {
  let waitedMs = 0;
  let response = await backend.getPackInfo();
  while ('retryAfterMs' in response) {
    const { retryAfterMs } = response;
    waitedMs += retryAfterMs;
    if (waitedMs > MAX_PREPARATION_WAIT_MS)
      throw new PackError('offline', `No pack after ${waitedMs} ms`);
    await waitForDelay(retryAfterMs);
    response = await backend.getPackInfo();
  }
  return response;
}

/** Decides which pack is active, and moves the full pack through its states. */
export function createPackManager(
  { device, backend }: PackManagerDependencies,
  onStatusChange: (status: PackStatus) => void,
) {
  const { files, network } = device;
  let status: PackStatus = { state: 'absent' };
  /** A failed update is tried again at the next launch, not at every return to the app. */
  let hasUpdateFailed = false;

  function setStatus(nextStatus: PackStatus): void {
    status = nextStatus;
    onStatusChange(status);
  }

  function reportProgress(bytesDone: number, bytesTotal: number): void {
    const isSmallStep =
      status.state === 'downloading' &&
      status.bytesTotal === bytesTotal &&
      bytesDone - status.bytesDone < PROGRESS_STEP_BYTES;
    if (!isSmallStep) setStatus({ state: 'downloading', bytesDone, bytesTotal });
  }

  /** Activates the installed full pack, or the free pack when there is none or it is damaged. */
  async function activateBestPack(): Promise<void> {
    const fullPack = await openInstalledPack(device).catch((error: unknown) => {
      if (!(error instanceof DamagedPackError)) throw error;
      setStatus({ state: 'failed', failure: 'damaged' });
      return null;
    });
    setActiveDictionary(fullPack ?? (await openDictionary(device.freePackFiles)));
    if (fullPack) setStatus({ state: 'installed' });
  }

  async function downloadAndInstall(): Promise<void> {
    if (!(await network.isOnline())) throw new PackError('offline', 'The device has no connection');
    const packInfo = await waitForPackInfo(backend);
    await deleteUnusedPacks(device);
    const archivePath = await downloadArchive({ backend, files }, packInfo, (bytesDone) =>
      reportProgress(bytesDone, packInfo.bytesTotal),
    );
    setStatus({ state: 'verifying' });
    setActiveDictionary(await installPack(device, archivePath, packInfo));
    showToast('The full edition is ready.');
  }

  /** A partial archive is kept for Retry. A failed deletion is repeated at the next launch. */
  async function deleteTemporaryFiles(failure: PackFailure | null): Promise<void> {
    const keepsArchive = failure === 'offline' || failure === 'storage';
    await Promise.allSettled([
      deleteUnusedPacks(device),
      keepsArchive || files.deletePath(DOWNLOAD_DIRECTORY),
    ]);
  }

  /** Starts or resumes the download. Never rejects, and does nothing while one is running. */
  async function downloadPack(): Promise<void> {
    if (isPackBusy(status)) return;
    setStatus({ state: 'downloading', ...getProgress(status) });
    const failure = await downloadAndInstall().then(() => null, classifyFailure);
    await deleteTemporaryFiles(failure);
    hasUpdateFailed = failure !== null && getActiveDictionary().manifest.id === 'full';
    setStatus(
      failure && !hasUpdateFailed ? interruptPack(status, failure) : { state: 'installed' },
    );
    if (hasUpdateFailed) {
      showToast(
        (await network.isOnline()) ? UPDATE_FAILURE_MESSAGE : PACK_FAILURE_MESSAGES.offline,
      );
    }
  }

  /** Resumes an unfinished download, or quietly looks for a newer pack. A failed one waits for Retry. */
  async function synchronizePack(): Promise<void> {
    if (status.state === 'absent' || status.state === 'paused') return downloadPack();
    if (status.state !== 'installed' || hasUpdateFailed || !(await network.isOnline())) return;
    // The user did not ask for the update, and a traveller's mobile data may be roaming.
    if (await network.isCellular()) return;
    const response = await backend.getPackInfo().catch(() => null);
    if (!response || 'retryAfterMs' in response || isPackBusy(status)) return;
    await (isInstalled(response) ? deleteTemporaryFiles(null) : downloadPack());
  }

  return { activateBestPack, downloadPack, synchronizePack };
}
