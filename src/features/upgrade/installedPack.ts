import type { PackInfo } from '@/src/api/schemas';
import type { Device } from '@/src/device/device';
import { deleteOtherFiles } from '@/src/device/files/deleteOtherFiles';
import type { FileStore } from '@/src/device/files/fileStore.types';
import { type Dictionary, openDictionary } from '@/src/features/dictionary/dictionary';
import { DamagedPackError, type PackReader } from '@/src/features/dictionary/packFormat';

import { unpackArchive } from './unpackArchive';

const PACKS_DIRECTORY = 'packs';

export type PackDevice = Pick<Device, 'database' | 'files' | 'computeSha256' | 'createUuid'>;

function createPackReader(files: FileStore, directory: string): PackReader {
  const rethrowAsDamagedPackError = (fileName: string) => (error: unknown) => {
    throw new DamagedPackError(fileName, error);
  };
  return {
    readText: (fileName) =>
      files.readText(`${directory}/${fileName}`).catch(rethrowAsDamagedPackError(fileName)),
    readBytes: (fileName, range) =>
      files.readBytes(`${directory}/${fileName}`, range).catch(rethrowAsDamagedPackError(fileName)),
  };
}

async function openPackDirectory(files: FileStore, directory: string): Promise<Dictionary> {
  const dictionary = await openDictionary(createPackReader(files, directory));
  await Promise.all(
    Object.entries(dictionary.manifest.fileSizes).map(async ([fileName, expectedSize]) => {
      if ((await files.getSize(`${directory}/${fileName}`)) !== expectedSize)
        throw new DamagedPackError(fileName);
    }),
  );
  return dictionary;
}

async function readInstalledDirectories({ database }: PackDevice): Promise<string[]> {
  const rows = await database.query<{ directory: string }>('SELECT directory FROM installed_packs');
  return rows.map((row) => row.directory);
}

/** Resolves to null when no pack is installed. Rejects with `DamagedPackError` when it is damaged. */
export async function openInstalledPack(device: PackDevice): Promise<Dictionary | null> {
  const [directory] = await readInstalledDirectories(device);
  return directory === undefined ? null : openPackDirectory(device.files, directory);
}

/** Deletes replaced packs, and what an interrupted installation left behind. */
export async function deleteUnusedPacks(device: PackDevice): Promise<void> {
  await deleteOtherFiles(device.files, PACKS_DIRECTORY, await readInstalledDirectories(device));
}

/** Unpacks into a new directory. One row then switches over, so a kill leaves the old pack whole. */
export async function installPack(
  device: PackDevice,
  archivePath: string,
  packInfo: PackInfo,
): Promise<Dictionary> {
  const outputDirectory = `${PACKS_DIRECTORY}/${device.createUuid()}`;
  await unpackArchive(device, { archivePath, packInfo, outputDirectory });
  const dictionary = await openPackDirectory(device.files, outputDirectory);
  await device.database.transact((transaction) =>
    transaction.run(
      "INSERT OR REPLACE INTO installed_packs (id, version, directory) VALUES ('full', ?, ?)",
      [packInfo.version, outputDirectory],
    ),
  );
  return dictionary;
}
