import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PackInfo } from '@/src/api/schemas';
import { z } from 'zod';

import { createPackArchive } from './createPackArchive';
import type { EncodedPack, PackId } from './encodePack';
import { hashBytes } from '../sources/fingerprint';
import { listFiles } from '../sources/listFiles';

const MAX_ARCHIVE_BYTES = 75_000_000;
const PACK_INFO_FILE_NAME = 'full.json';

const buildRecordSchema = z.object({ fingerprint: z.string(), files: z.array(z.string()) });

/** Paths relative to the output directory with their contents, in the order of publication. */
type OutputFiles = [path: string, contents: Uint8Array | string][];

function getBuildRecordFileName(packId: PackId): string {
  return `${packId}.build.json`;
}

/** True when the pack was built from inputs with this `fingerprint` and all its files exist. */
export function isPackCurrent(
  outputDirectory: string,
  packId: PackId,
  fingerprint: string,
): boolean {
  const recordFile = path.join(outputDirectory, getBuildRecordFileName(packId));
  if (!existsSync(recordFile)) return false;
  const record = buildRecordSchema.parse(JSON.parse(readFileSync(recordFile, 'utf8')));
  return (
    record.fingerprint === fingerprint &&
    record.files.every((file) => existsSync(path.join(outputDirectory, file)))
  );
}

/** Metro bundles only the assets that a `require` call names literally. */
function createAssetModule({ files }: EncodedPack): OutputFiles {
  const properties = [...files.keys()].map((name) => `  '${name}': require('./free/${name}'),\n`);
  return [['freePackAssets.js', `export default {\n${properties.join('')}};\n`]];
}

async function createDownloadFiles({ manifest, files }: EncodedPack): Promise<OutputFiles> {
  const archive = await createPackArchive(files);
  if (archive.length > MAX_ARCHIVE_BYTES) {
    throw new Error(`The full pack has ${archive.length} bytes; the limit is ${MAX_ARCHIVE_BYTES}`);
  }
  const packInfo: Omit<PackInfo, 'url'> = {
    version: manifest.version,
    entryCount: manifest.entryCount,
    bytesTotal: archive.length,
    sha256: hashBytes(archive),
  };
  return [
    [`full-${manifest.version}.zip`, archive],
    [PACK_INFO_FILE_NAME, JSON.stringify(packInfo)],
  ];
}

/**
 * Replaces a pack in `outputDirectory`. The caller holds the pack's lock. All files are written
 * under temporary names and then renamed, so a reader never sees a partial file. The build record
 * and `full.json` are absent during the renames, so an interrupted build counts as missing.
 */
export async function publishPack(
  outputDirectory: string,
  pack: EncodedPack,
  fingerprint: string,
): Promise<void> {
  const packId = pack.manifest.id;
  const resolvePath = (...segments: string[]) => path.join(outputDirectory, ...segments);
  const outputs: OutputFiles = [...pack.files].map(([name, bytes]) => [`${packId}/${name}`, bytes]);
  outputs.push(...(packId === 'free' ? createAssetModule(pack) : await createDownloadFiles(pack)));
  const buildRecord = { fingerprint, files: outputs.map(([file]) => file) };
  outputs.push([getBuildRecordFileName(packId), JSON.stringify(buildRecord)]);

  mkdirSync(resolvePath(packId), { recursive: true });
  for (const [file, contents] of outputs) writeFileSync(resolvePath(`${file}.tmp`), contents);

  rmSync(resolvePath(getBuildRecordFileName(packId)), { force: true });
  if (packId === 'full') rmSync(resolvePath(PACK_INFO_FILE_NAME), { force: true });
  for (const [file] of outputs) renameSync(resolvePath(`${file}.tmp`), resolvePath(file));

  const obsoleteFiles = listFiles(resolvePath(packId)).filter((file) => !pack.files.has(file));
  for (const file of obsoleteFiles) rmSync(resolvePath(packId, file));
}
