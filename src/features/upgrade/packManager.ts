import { type Backend, BackendUnreachableError, PackChangedError } from '@/src/api/backend';
import type { PackInfo } from '@/src/api/schemas';
import type { Device } from '@/src/device/device';
import { type Dictionary, openDictionary } from '@/src/features/dictionary/dictionary';
import {
  getActiveDictionary,
  setActiveDictionary,
} from '@/src/features/dictionary/dictionaryStore';
import { DamagedPackError } from '@/src/features/dictionary/packFormat';
import { showToast } from '@/src/features/toast/toastStore';

import { isUpdatePostponed, postponeCorruptUpdate } from './corruptUpdate';
import { DOWNLOAD_DIRECTORY, downloadArchive, hasPartialArchive } from './downloadArchive';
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
import { waitForPackInfo } from './waitForPackInfo';

const PROGRESS_STEP_BYTES = 256 * 1024;

export interface PackManagerDependencies {
  device: PackDevice & Pick<Device, 'freePackFiles' | 'network'>;
  backend: Backend;
}

function classifyFailure(error: unknown): PackFailure {
  if (error instanceof PackError) return error.failure;
  if (error instanceof BackendUnreachableError) return 'offline';
  if (error instanceof PackChangedError) return 'changed';
  // The file system and SQLite report a full disk with untyped errors.
  return error instanceof DamagedPackError ? 'corrupt' : 'storage';
}

function isInstalled(packInfo: PackInfo): boolean {
  const { id, version } = getActiveDictionary().manifest;
  return id === 'full' && version >= packInfo.version;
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
  /** The connection changed, or the app returned to the foreground, after the last byte arrived. */
  let isSyncPending = false;

  function setStatus(nextStatus: PackStatus): void {
    status = nextStatus;
    onStatusChange(status);
  }

  function reportProgress(bytesDone: number, bytesTotal: number): void {
    isSyncPending = false;
    const isSmallStep =
      status.state === 'downloading' &&
      status.bytesTotal === bytesTotal &&
      bytesDone - status.bytesDone < PROGRESS_STEP_BYTES;
    if (!isSmallStep) setStatus({ state: 'downloading', bytesDone, bytesTotal });
  }

  /** Handles an error from reading the full pack. Rethrows anything but a `DamagedPackError`. */
  async function fallBackToFreePack(error: unknown): Promise<void> {
    if (!(error instanceof DamagedPackError)) throw error;
    setActiveDictionary(await openDictionary(device.freePackFiles));
    setStatus({ state: 'failed', failure: 'damaged' });
  }

  async function activatePack(fullPack: Dictionary | null): Promise<void> {
    setActiveDictionary(fullPack ?? (await openDictionary(device.freePackFiles)));
    if (fullPack) setStatus({ state: 'installed' });
  }

  /** Activates the installed full pack, or the free pack when there is none or it is damaged. */
  function activateBestPack(): Promise<void> {
    return openInstalledPack(device).then(activatePack, fallBackToFreePack);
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

  /** A partial archive is kept for Retry. The next check for an update repeats a failed deletion. */
  async function deleteTemporaryFiles(failure: PackFailure | null): Promise<void> {
    const deletions = [deleteUnusedPacks(device)];
    if (failure !== 'offline' && failure !== 'storage')
      deletions.push(files.deletePath(DOWNLOAD_DIRECTORY));
    await Promise.allSettled(deletions);
  }

  /** After a failure, a full pack that was in use stays `installed`. */
  async function runDownload(): Promise<PackFailure | null> {
    const wasInstalled = status.state === 'installed';
    isSyncPending = false;
    setStatus({ state: 'downloading', ...getProgress(status) });
    const failure = await downloadAndInstall().then(() => null, classifyFailure);
    await deleteTemporaryFiles(failure);
    setStatus(failure && !wasInstalled ? interruptPack(status, failure) : { state: 'installed' });
    // A request that was open during a network change times out, although a new one would work.
    return status.state === 'paused' && isSyncPending ? runDownload() : failure;
  }

  /** The banner shows no failure while a full pack is installed, so a toast does. */
  function reportUpdateFailure(message: string): void {
    hasUpdateFailed = true;
    showToast(message, { label: 'Retry', onPress: downloadPack });
  }

  /** Starts or resumes the download. Never rejects, and does nothing while one is running. */
  async function downloadPack(): Promise<void> {
    if (isPackBusy(status)) return;
    const failure = await runDownload();
    if (failure && status.state === 'installed')
      reportUpdateFailure(PACK_FAILURE_MESSAGES[failure]);
  }

  /** Downloads a newer pack, or finishes an interrupted "Download again". */
  async function updatePack(): Promise<void> {
    // The user did not ask for it now, and a traveller's mobile data may be roaming.
    if (hasUpdateFailed || !(await network.isWifiOrEthernet())) return;
    const packInfo = await backend.getPackInfo();
    if ('retryAfterMs' in packInfo || (await isUpdatePostponed(packInfo, Date.now()))) return;
    const isUpToDate = isInstalled(packInfo) && !(await hasPartialArchive(files, packInfo));
    if (isPackBusy(status)) return;
    if (isUpToDate) return deleteTemporaryFiles(null);
    const failure = await runDownload();
    if (failure) reportUpdateFailure(UPDATE_FAILURE_MESSAGE);
    if (failure === 'corrupt') await postponeCorruptUpdate(packInfo, Date.now());
  }

  /** Resumes an unfinished download, or quietly looks for a newer pack. A failed one waits for Retry. */
  async function synchronizePack(): Promise<void> {
    if (isPackBusy(status)) isSyncPending = true;
    else if (status.state === 'installed') await updatePack().catch(() => undefined);
    else if (status.state !== 'failed') await downloadPack();
  }

  return { activateBestPack, fallBackToFreePack, downloadPack, synchronizePack };
}
