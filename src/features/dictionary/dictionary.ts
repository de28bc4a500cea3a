import { type Catalog, catalogSchema } from './catalog';
import type { UnlockedEntry } from './entry';
import { type EntryDetails, entryDetailsSchema } from './entryDetails';
import { EntryTable } from './entryTable';
import {
  manifestSchema,
  PACK_FILES,
  type PackManifest,
  type PackReader,
  parsePackJson,
} from './packFormat';

/** An opened content pack. */
export interface Dictionary {
  manifest: PackManifest;
  catalog: Catalog;
  entries: EntryTable;
  reader: PackReader;
}

export async function openDictionary(reader: PackReader): Promise<Dictionary> {
  const [manifestJson, catalogJson, entriesText] = await Promise.all([
    reader.readText(PACK_FILES.manifest),
    reader.readText(PACK_FILES.catalog),
    reader.readText(PACK_FILES.entries),
  ]);
  return {
    manifest: parsePackJson(PACK_FILES.manifest, manifestJson, manifestSchema),
    catalog: parsePackJson(PACK_FILES.catalog, catalogJson, catalogSchema),
    entries: new EntryTable(entriesText),
    reader,
  };
}

export async function loadEntryDetails(
  { reader }: Dictionary,
  { details }: UnlockedEntry,
): Promise<EntryDetails> {
  const bytes = await reader.readBytes(details.file, details);
  return parsePackJson(details.file, new TextDecoder().decode(bytes), entryDetailsSchema);
}
