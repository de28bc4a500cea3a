import type { EntryComponent } from '@/src/features/dictionary/entryDetails';
import { extractHanzi, isErhuaSuffix, parseReading } from '@/src/pinyin/reading';

import type { CompiledEntry } from './compiledDictionary';
import { shortenGloss } from './senses/firstSense';
import { extractStems, removeParentheticals, splitGlosses } from './senses/glosses';
import { findWord, type WordIndex } from './wordIndex';

const MAX_TILE_GLOSS_LENGTH = 24;

function listTileGlosses(senses: readonly string[]): string[] {
  return senses.flatMap(splitGlosses).map((gloss) => removeParentheticals(gloss) || gloss);
}

/**
 * Selects the earliest gloss of a character whose content words all occur in the senses of the word
 * (行 in 银行: "bank"), or else its first gloss.
 */
export function selectCharacterGloss(
  characterSenses: readonly string[],
  wordSenses: readonly string[],
): string {
  const wordStems = new Set(listTileGlosses(wordSenses.slice(0, 4)).flatMap(extractStems));
  const glosses = listTileGlosses(characterSenses);
  const matchingGloss = glosses.find((gloss) => {
    const stems = gloss.length <= MAX_TILE_GLOSS_LENGTH ? extractStems(gloss) : [];
    return stems.length > 0 && stems.every((stem) => wordStems.has(stem));
  });
  return matchingGloss ?? shortenGloss(glosses[0] ?? '', MAX_TILE_GLOSS_LENGTH);
}

/** Returns a tile for each character of a word of two or more characters. */
export function createCharacterTiles(word: CompiledEntry, wordIndex: WordIndex): EntryComponent[] {
  const characters = extractHanzi(word.hanzi);
  if (characters.length < 2) return [];
  return parseReading(word.reading).map((syllable, index) => {
    const hanzi = characters[index] ?? '';
    const reading = `${syllable.letters.toLowerCase()}${syllable.tone}`;
    const entry = findWord(wordIndex, { hanzi, reading }) ?? wordIndex.get(hanzi)?.[0];
    const gloss = isErhuaSuffix(syllable)
      ? '(suffix)'
      : selectCharacterGloss(entry?.senses ?? [], word.senses);
    return { hanzi, reading, gloss, entryId: entry?.id };
  });
}

/** Links a measure word to its entry, and glosses it with what it counts: "for books". */
export function linkMeasureWord(measureWord: EntryComponent, wordIndex: WordIndex): EntryComponent {
  const entry = findWord(wordIndex, measureWord);
  if (!entry) return measureWord;
  const usage = entry.senses
    .map((sense) => /general measure word|(?<=measure word )for [^,;:()]+/.exec(sense)?.[0])
    .find(Boolean);
  const gloss = usage
    ? shortenGloss(usage.trim(), MAX_TILE_GLOSS_LENGTH)
    : selectCharacterGloss(entry.senses, []);
  return { ...measureWord, gloss, entryId: entry.id };
}
