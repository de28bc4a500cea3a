import { z } from 'zod';

import { type Entry, isUnlocked, parseEntryId, type UnlockedEntry } from './entry';
import { findLowerBound } from './findLowerBound';
import { DamagedPackError, PACK_FILES, packRangeSchema, parsePackJson } from './packFormat';

/**
 * The entry table has one line per entry, sorted by id: the id, a tab and a JSON array. Lines are
 * parsed on first use, so opening a pack costs one `split`.
 */

const { file, offset, length } = packRangeSchema.shape;

const contentSchema = z.tuple([
  z.string(),
  z.tuple([z.string()], z.string()),
  z.tuple([file, offset, length]),
  z.tuple([offset, length]),
]);

const rowSchema = z.tuple([
  z.string(),
  z.string(),
  z.boolean(),
  z.enum(['free', 'full']),
  contentSchema.nullable(),
]);

function encodeLine(entry: Entry): string {
  const content: z.infer<typeof contentSchema> | null = entry.isLocked
    ? null
    : [
        entry.pos,
        entry.senses,
        [entry.clip.file, entry.clip.offset, entry.clip.length],
        [entry.details.offset, entry.details.length],
      ];
  const row = [entry.hanzi, entry.reading, entry.isPhrase, entry.tier, content];
  return `${entry.id}\t${JSON.stringify(row)}`;
}

function decodeLine(line: string): Entry {
  const [id = '', json = ''] = line.split('\t');
  const [hanzi, reading, isPhrase, tier, content] = parsePackJson(
    PACK_FILES.entries,
    json,
    rowSchema,
  );
  const headword = { id, hanzi, reading, isPhrase, tier };
  if (!content) return { ...headword, isLocked: true };
  const [pos, senses, [clipFile, clipOffset, clipLength], [detailsOffset, detailsLength]] = content;
  return {
    ...headword,
    isLocked: false,
    pos,
    senses,
    clip: { file: clipFile, offset: clipOffset, length: clipLength },
    details: { file: PACK_FILES.details, offset: detailsOffset, length: detailsLength },
  };
}

/** Decodes no line: a locked entry's line ends in its null content. */
function isUnlockedLine(line: string): boolean {
  return !line.endsWith('null]');
}

function extractUnlockedIds(lines: readonly string[]): string[] {
  return lines.filter(isUnlockedLine).map((line) => line.slice(0, line.indexOf('\t')));
}

/** The table's row order: by the UTF-16 code units of the id. */
export function compareEntryIds(first: { id: string }, second: { id: string }): number {
  return Number(first.id > second.id) - Number(first.id < second.id);
}

/** `entries` must be sorted with `compareEntryIds`. */
export function encodeEntryTable(entries: readonly Entry[]): string {
  return entries.map(encodeLine).join('\n');
}

export class EntryTable {
  private readonly lines: string[];
  private readonly decodedEntries = new Map<number, Entry>();

  private unlockedIds: Set<string> | undefined;

  constructor(text: string) {
    this.lines = text.split('\n');
  }

  get rowCount(): number {
    return this.lines.length;
  }

  getByRow(rowIndex: number): Entry {
    const line = this.lines[rowIndex];
    if (line === undefined) throw new DamagedPackError(PACK_FILES.entries);
    const entry = this.decodedEntries.get(rowIndex) ?? decodeLine(line);
    this.decodedEntries.set(rowIndex, entry);
    return entry;
  }

  /** `entry` must come from this table. */
  getRowIndex(entry: Entry): number {
    return findLowerBound(this.lines, `${entry.id}\t`);
  }

  isRowUnlocked(rowIndex: number): boolean {
    return isUnlockedLine(this.lines[rowIndex] ?? '');
  }

  /** Decodes no line: the tier follows the phrase flag, the only boolean in it. */
  isFullTier(id: string): boolean {
    return /(?:true|false),"full",/.test(this.lines[findLowerBound(this.lines, `${id}\t`)] ?? '');
  }

  getUnlockedIds(): ReadonlySet<string> {
    this.unlockedIds ??= new Set(extractUnlockedIds(this.lines));
    return this.unlockedIds;
  }

  getUnlockedIdsOfRows(rowIndexes: readonly number[]): string[] {
    return extractUnlockedIds(rowIndexes.flatMap((rowIndex) => this.lines[rowIndex] ?? []));
  }

  /** Drops the ids that are locked or absent in this pack. */
  filterUnlockedIds(ids: readonly string[]): string[] {
    const unlockedIds = this.getUnlockedIds();
    return ids.filter((id) => unlockedIds.has(id));
  }

  findById(id: string): Entry | undefined {
    return this.findByLinePrefix(`${id}\t`)[0];
  }

  /** Takes a damaged row for an absent one. For use at launch, which an error would block for good. */
  findIntactById(id: string): Entry | undefined {
    try {
      return this.findById(id);
    } catch (error) {
      if (error instanceof DamagedPackError) return undefined;
      throw error;
    }
  }

  /** An entry that user data refers to and this pack lacks is returned as a locked one. */
  findByIdOrPlaceholder(id: string): Entry {
    return (
      this.findById(id) ?? {
        id,
        ...parseEntryId(id),
        isPhrase: false,
        tier: 'full',
        isLocked: true,
      }
    );
  }

  findUnlockedById(id: string): UnlockedEntry | undefined {
    const entry = this.findById(id);
    return isUnlocked(entry) ? entry : undefined;
  }

  /** Returns every reading of a headword. `hanzi` must not contain punctuation. */
  findByHanzi(hanzi: string): Entry[] {
    return this.findByLinePrefix(`${hanzi}:`);
  }

  private findByLinePrefix(prefix: string): Entry[] {
    const entries: Entry[] = [];
    let rowIndex = findLowerBound(this.lines, prefix);
    while (this.lines[rowIndex]?.startsWith(prefix)) entries.push(this.getByRow(rowIndex++));
    return entries;
  }
}
