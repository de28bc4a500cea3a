import { createLexicon, removeRegularEnding } from '@/src/features/search/lexicon';
import { normalizeText } from '@/src/features/search/normalizeText';
import { parseEnglish } from '@/src/features/search/parseEnglish';

import { buildAmericanSpellings } from './britishSpellings';
import { buildBaseForms } from './englishBaseForms';
import { buildSimplifiedCharacters } from './simplifiedCharacters';
import type { CompiledEntry } from '../dictionary/compiledDictionary';

export interface WordForms {
  /** The arguments of `createLexicon`. */
  standardFormLines: string[];
  irregularFormLines: string[];
  /** American spellings to British ones. */
  britishSpellings: ReadonlyMap<string, string>;
}

const EMPTY_LEXICON = createLexicon([], []);

function formatAliasLines(aliases: Iterable<[string, string | string[]]>): string[] {
  return Array.from(aliases, (alias) => alias.flat().join('\t')).sort();
}

export function buildWordForms(entries: readonly CompiledEntry[]): WordForms {
  const senseWords = new Set(
    entries.flatMap(({ senses }) => parseEnglish(EMPTY_LEXICON, normalizeText(senses.join(' ')))),
  );
  const senseSpellings = buildAmericanSpellings(senseWords);
  const vocabulary = new Set([...senseWords].map((word) => senseSpellings.get(word) ?? word));
  const baseForms = buildBaseForms(vocabulary);
  return {
    standardFormLines: formatAliasLines([
      ...buildSimplifiedCharacters(entries),
      ...buildAmericanSpellings(new Set([...senseWords, ...baseForms.keys()])),
    ]),
    irregularFormLines: formatAliasLines(
      [...baseForms].filter(([form, bases]) => bases.join() !== removeRegularEnding(form)),
    ),
    britishSpellings: new Map(
      Array.from(senseSpellings, ([british, american]) => [american, british]),
    ),
  };
}
