import { isDeepStrictEqual } from 'node:util';

import { type Catalog, catalogSchema } from '@/src/features/dictionary/catalog';
import type { Entry } from '@/src/features/dictionary/entry';
import { type EntryDetails, entryDetailsSchema } from '@/src/features/dictionary/entryDetails';
import { encodeEntryTable } from '@/src/features/dictionary/entryTable';
import {
  PACK_FILES,
  PACK_FORMAT_VERSION,
  type PackManifest,
} from '@/src/features/dictionary/packFormat';

import { type PackFiles, PackFileWriter, writeAudioShards } from './packFileWriter';
import { PACK_VERSION } from './packVersion';
import type { CompiledEntry } from '../dictionary/compiledDictionary';

export type PackId = PackManifest['id'];

export interface EntryAudio extends Pick<EntryDetails, 'audioKind' | 'speakers' | 'nativeProfile'> {
  mp3: Uint8Array;
}

export interface PackContent {
  id: PackId;
  entries: readonly CompiledEntry[];
  /** An entry without audio here is written as a locked row. */
  audioByEntryId: ReadonlyMap<string, EntryAudio>;
  catalog: Omit<Catalog, 'toneExamples'>;
  toneExamples: { hanzi: string; reading: string; sense: string; mp3: Uint8Array }[];
  searchIndex: { keys: string; postings: Uint8Array };
}

export interface EncodedPack {
  manifest: PackManifest;
  files: PackFiles;
}

/** Omits empty lists and false flags, which `entryDetailsSchema` restores as defaults. */
function encodeDetails(details: EntryDetails): Uint8Array {
  const fields = Object.entries(entryDetailsSchema.parse(details)).filter(
    ([, value]) => value !== false && !isDeepStrictEqual(value, []),
  );
  return Buffer.from(JSON.stringify(Object.fromEntries(fields)));
}

export function encodePack(content: PackContent): EncodedPack {
  const { audioByEntryId, toneExamples, searchIndex } = content;
  const shards = writeAudioShards(
    [...audioByEntryId.values(), ...toneExamples].map(({ mp3 }) => mp3),
  );
  const detailsFile = new PackFileWriter(PACK_FILES.details);

  const rows = content.entries.map((entry): Entry => {
    const { id, hanzi, reading, isPhrase, tier, pos, senses } = entry;
    const headword = { id, hanzi, reading, isPhrase, tier };
    const audio = audioByEntryId.get(id);
    if (!audio) return { ...headword, isLocked: true };
    const { mp3, ...audioDetails } = audio;
    const details = detailsFile.appendRecord(encodeDetails({ ...entry.details, ...audioDetails }));
    return { ...headword, isLocked: false, pos, senses, clip: shards.getRange(mp3), details };
  });
  const catalog = catalogSchema.parse({
    ...content.catalog,
    toneExamples: toneExamples.map(({ mp3, ...text }) => ({ ...text, clip: shards.getRange(mp3) })),
  } satisfies Catalog);

  const files: PackFiles = new Map([
    [PACK_FILES.catalog, Buffer.from(JSON.stringify(catalog))],
    [PACK_FILES.entries, Buffer.from(encodeEntryTable(rows))],
    [PACK_FILES.details, detailsFile.toBytes()],
    [PACK_FILES.searchKeys, Buffer.from(searchIndex.keys)],
    [PACK_FILES.searchPostings, searchIndex.postings],
    ...shards.files,
  ]);
  const manifest: PackManifest = {
    formatVersion: PACK_FORMAT_VERSION,
    id: content.id,
    version: PACK_VERSION,
    entryCount: rows.filter((row) => !row.isLocked).length,
    fileSizes: Object.fromEntries([...files].map(([name, bytes]) => [name, bytes.length])),
  };
  files.set(PACK_FILES.manifest, Buffer.from(JSON.stringify(manifest)));
  return { manifest, files };
}
