import type { PhraseCategory } from '@/src/features/dictionary/catalog';
import type { Dictionary } from '@/src/features/dictionary/dictionary';
import type { Entry } from '@/src/features/dictionary/entry';
import type { Region } from '@/src/features/dictionary/entryDetails';

export const REGION_NAMES: Record<Region, string> = { mainland: 'Mainland', taiwan: 'Taiwan' };

export interface PhraseSection {
  name: string;
  entries: Entry[];
}

export function findCategory(
  dictionary: Dictionary,
  categoryId: string,
): PhraseCategory | undefined {
  return dictionary.catalog.categories.find((category) => category.id === categoryId);
}

export function getCategoryRows(category: PhraseCategory): number[] {
  return category.sections.flatMap((section) => section.rows);
}

export function getUnlockedPhraseIds({ catalog, entries }: Dictionary): string[] {
  return entries.getUnlockedIdsOfRows(catalog.categories.flatMap(getCategoryRows));
}

/** Returns the sections that have unlocked phrases, and separately all the locked phrases. */
export function groupPhrases(
  { entries }: Dictionary,
  category: PhraseCategory,
): { sections: PhraseSection[]; lockedEntries: Entry[] } {
  const getEntries = (rows: number[]) => rows.map((row) => entries.getByRow(row));
  return {
    sections: category.sections
      .map(({ name, rows }) => ({
        name,
        entries: getEntries(rows).filter((entry) => !entry.isLocked),
      }))
      .filter((section) => section.entries.length > 0),
    lockedEntries: getEntries(getCategoryRows(category)).filter((entry) => entry.isLocked),
  };
}

export function findPhraseRegion(
  { catalog, entries }: Dictionary,
  entry: Entry,
): Region | undefined {
  if (!entry.isPhrase) return undefined;
  const rowIndex = entries.getRowIndex(entry);
  return (['mainland', 'taiwan'] as const).find((region) =>
    catalog.regionalRows[region].includes(rowIndex),
  );
}
