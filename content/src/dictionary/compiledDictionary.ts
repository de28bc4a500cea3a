import type { Catalog } from '@/src/features/dictionary/catalog';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import type { EntryDetails } from '@/src/features/dictionary/entryDetails';

/** An entry's text, before audio is attached and packs are written. */
export interface CompiledEntry extends Omit<UnlockedEntry, 'isLocked' | 'clip' | 'details'> {
  details: Omit<EntryDetails, 'audioKind' | 'speakers' | 'nativeProfile'>;
  /** Commonness of this reading on the Zipf scale (about 8 for 的), or 0 when unknown. */
  frequency: number;
  /** How usual this reading is for these characters. A headword's only reading is `main`. */
  readingShare: 'main' | 'common' | 'rare';
  /** Traditional spellings that differ from `hanzi`. They are indexed and never shown. */
  traditionalForms: string[];
}

export interface CompiledDictionary {
  /** Sorted with `compareEntryIds`, so an entry's index is its row in the entry table. */
  entries: CompiledEntry[];
  /** `credits` holds the text and font sources. */
  catalog: Omit<Catalog, 'toneExamples' | 'fullEdition'>;
}
