import { parseEntryId } from '@/src/features/dictionary/entry';
import type { Region } from '@/src/features/dictionary/entryDetails';

import type { CompiledDictionary, CompiledEntry } from './compiledDictionary';
import { groupBy } from './groupBy';
import { type ContentTables, getRowId } from './tables/loadTables';
import type { WordKey } from './tables/rowSchemas';
import { compareByFrequency } from './wordIndex';

const FIRST_WORD_COUNT = 30;

const HSK_STANDARDS = [
  { standard: 2, field: 'hsk2Level', levels: [1, 2, 3, 4, 5, 6] },
  { standard: 3, field: 'hsk3Level', levels: [1, 2, 3, 4, 5, 6] },
] as const;

/** `entries` must be in row order. */
export function buildCatalog(
  entries: readonly CompiledEntry[],
  tables: ContentTables,
): CompiledDictionary['catalog'] {
  const rowIndexesById = new Map(entries.map((entry, rowIndex) => [entry.id, rowIndex]));
  const getRowIndex = (word: WordKey) => {
    const rowIndex = rowIndexesById.get(getRowId(word));
    if (rowIndex === undefined) throw new Error(`${getRowId(word)}: dangling link in the catalog`);
    return rowIndex;
  };
  const phrases = tables.categories.flatMap((category) => category.phrases);
  const getRegionalRows = (region: Region) =>
    phrases.filter((phrase) => phrase.region === region).map(getRowIndex);

  return {
    categories: tables.categories.map((category, order) => ({
      id: category.id,
      name: category.name,
      order,
      sections: Array.from(
        groupBy(category.phrases, (phrase) => phrase.section),
        ([name, sectionPhrases]) => ({ name, rows: sectionPhrases.map(getRowIndex) }),
      ),
    })),
    essentials: phrases.flatMap((phrase) =>
      phrase.essential ? [{ label: phrase.essential, row: getRowIndex(phrase) }] : [],
    ),
    regionalRows: { mainland: getRegionalRows('mainland'), taiwan: getRegionalRows('taiwan') },
    firstWordRows: tables.freeWords.slice(0, FIRST_WORD_COUNT).map(getRowIndex),
    hskLevels: HSK_STANDARDS.flatMap(({ standard, field, levels }) =>
      levels.map((level) => ({
        standard,
        level,
        rows: entries
          .filter((entry) => entry.details[field] === level)
          .sort(compareByFrequency)
          .map(({ id }) => getRowIndex(parseEntryId(id))),
      })),
    ),
    credits: tables.credits,
  };
}
