import path from 'node:path';

import { createDirectoryPackReader } from '@/content/src/pack/directoryPackReader';
import { openDictionary } from '@/src/features/dictionary/dictionary';
import type { SearchSource } from '@/src/features/search/searchEntries';
import { loadSearchIndex } from '@/src/features/search/searchIndex';
import type { SearchOutcome, SearchRow } from '@/src/features/search/searchOutcome';

/** Opens one of the packs that `npm test` builds before it starts Jest. */
export async function openSearchSource(packId: 'free' | 'full'): Promise<SearchSource> {
  const reader = createDirectoryPackReader(path.join(__dirname, '../../dev/packs', packId));
  const { entries } = await openDictionary(reader);
  return { entries, index: await loadSearchIndex(reader) };
}

export function getRows(outcome: SearchOutcome): SearchRow[] {
  return 'rows' in outcome ? outcome.rows : [];
}

export function getHeadwords(outcome: SearchOutcome): string[] {
  return getRows(outcome).map((row) => row.entry.hanzi);
}
