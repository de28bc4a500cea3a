import { z } from 'zod';

export const PACK_FORMAT_VERSION = 1;

/** The files of every pack, besides its audio shards. docs/packs.md describes them. */
export const PACK_FILES = {
  manifest: 'manifest.pack',
  catalog: 'catalog.pack',
  entries: 'entries.pack',
  details: 'details.pack',
  searchKeys: 'search-keys.pack',
  searchPostings: 'search-postings.pack',
} as const;

/** In the downloaded archive, the nested zip that holds every file but the audio shards. */
export const TEXT_ARCHIVE_NAME = 'text.zip';

const countSchema = z.int().nonnegative();

/** File names become paths on the device, so they may not contain separators. */
const packFileNameSchema = z.string().regex(/^[a-z0-9-]+\.pack$/);

export const packRangeSchema = z.object({
  file: packFileNameSchema,
  offset: countSchema,
  length: countSchema,
});

/** A byte range in one file of a pack. */
export type PackRange = z.infer<typeof packRangeSchema>;

export const manifestSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  id: z.enum(['free', 'full']),
  version: z.int().positive(),
  /** The number of unlocked entries. */
  entryCount: countSchema,
  /** Byte size of every other file in the pack. */
  fileSizes: z.record(packFileNameSchema, countSchema),
});

export type PackManifest = z.infer<typeof manifestSchema>;

/** Read access to a pack's files, wherever they are stored. */
export interface PackReader {
  readText(fileName: string): Promise<string>;
  readBytes(fileName: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
}

export class DamagedPackError extends Error {
  constructor(fileName: string, cause?: unknown) {
    super(`Pack file ${fileName} is missing or malformed`, { cause });
    this.name = 'DamagedPackError';
  }
}

export function parsePackJson<T>(fileName: string, json: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new DamagedPackError(fileName, error);
  }
}
