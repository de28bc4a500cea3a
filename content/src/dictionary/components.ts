import type { EntryComponent } from '@/src/features/dictionary/entryDetails';
import { extractHanzi, parseReading } from '@/src/pinyin/reading';

import { isProperName } from './cedict/loadCedict';
import type { CompiledEntry } from './compiledDictionary';
import { findMode, groupBy } from './groupBy';
import { shortenGloss } from './senses/firstSense';
import {
  extractSenseStems,
  extractStems,
  removeParentheticals,
  splitGlosses,
} from './senses/glosses';
import { findWord, type WordIndex } from './wordIndex';

const MAX_TILE_GLOSS_LENGTH = 24;

/** The number of leading senses of a word that its characters' glosses are compared with. */
const COMPARED_SENSE_COUNT = 3;

/** The number of words that must share a gloss for it to replace the character's first gloss. */
const MIN_USUAL_GLOSS_COUNT = 2;

/** Unstressed at the end of a word, these have no meaning of their own. */
const SUFFIX_GLOSSES: Record<string, string> = {
  儿r5: '(suffix)',
  子zi5: '(suffix)',
  头tou5: '(suffix)',
};

interface TileGloss {
  text: string;
  stems: string[];
}

/** One character in one word. */
interface CharacterUse {
  word: CompiledEntry;
  hanzi: string;
  reading: string;
  character?: CompiledEntry;
  /** The character's earliest gloss that is also a meaning of the word. */
  matchingGloss?: string;
}

function listTileGlosses({ senses }: CompiledEntry): TileGloss[] {
  return senses.flatMap(splitGlosses).map((gloss) => {
    const text = removeParentheticals(gloss) || gloss;
    return { text, stems: text.length <= MAX_TILE_GLOSS_LENGTH ? extractStems(text) : [] };
  });
}

function getFirstGloss(entry: CompiledEntry): string {
  const [gloss = ''] = splitGlosses(entry.senses[0]);
  return shortenGloss(removeParentheticals(gloss) || gloss, MAX_TILE_GLOSS_LENGTH);
}

function listCharacterUses(words: readonly CompiledEntry[], wordIndex: WordIndex): CharacterUse[] {
  const characterEntries = [...wordIndex.values()].flat().filter(({ hanzi }) => hanzi.length === 1);
  const glossesById = new Map(characterEntries.map((entry) => [entry.id, listTileGlosses(entry)]));
  return words.flatMap((word) => {
    const characters = extractHanzi(word.hanzi);
    if (characters.length < 2) return [];
    const wordStems = new Set(extractSenseStems(word.senses.slice(0, COMPARED_SENSE_COUNT)));
    return parseReading(word.reading.toLowerCase()).map(({ letters, tone }, index) => {
      const key = { hanzi: characters[index] ?? '', reading: `${letters}${tone}` };
      const character = findWord(wordIndex, key) ?? wordIndex.get(key.hanzi)?.[0];
      const matchingGloss = glossesById
        .get(character?.id ?? '')
        ?.find(({ stems }) => stems.length > 0 && stems.every((stem) => wordStems.has(stem)));
      return { word, ...key, character, matchingGloss: matchingGloss?.text };
    });
  });
}

/** Returns the gloss that `character` matches most often in `uses`, or else its first gloss. */
function findUsualGloss(character: CompiledEntry, uses: readonly CharacterUse[]): string {
  const firstGloss = getFirstGloss(character);
  // A gloss such as "not" or "one" has no stem to match, so it cannot be outvoted fairly.
  if (extractStems(firstGloss).length === 0) return firstGloss;
  const votes = uses.flatMap((use) =>
    isProperName(use.word.reading) ? [] : (use.matchingGloss ?? []),
  );
  const firstGlossVotes = Array<string>(MIN_USUAL_GLOSS_COUNT - 1).fill(firstGloss);
  return findMode([...firstGlossVotes, ...votes]) ?? firstGloss;
}

/**
 * Returns the character tiles of each of `words` by entry id. A tile shows the character's meaning
 * that the word shares (机 in 机会: "opportunity"), or else its usual meaning in compounds.
 */
export function createCharacterTiles(
  words: readonly CompiledEntry[],
  wordIndex: WordIndex,
): Map<string, EntryComponent[]> {
  const uses = listCharacterUses(words, wordIndex);
  const usualGlosses = new Map(
    Array.from(
      groupBy(uses, (use) => use.character),
      ([character, characterUses]) => [
        character,
        character && findUsualGloss(character, characterUses),
      ],
    ),
  );
  const createTile = ({ hanzi, reading, character, matchingGloss }: CharacterUse) => ({
    hanzi,
    reading,
    gloss: SUFFIX_GLOSSES[hanzi + reading] ?? matchingGloss ?? usualGlosses.get(character) ?? '',
    entryId: character?.id,
  });
  return new Map(
    Array.from(
      groupBy(uses, (use) => use.word.id),
      ([id, wordUses]) => [id, wordUses.map(createTile)],
    ),
  );
}

/** These measure words are nouns too, and have the same meaning: a cup of, a pair of. */
const NOMINAL_MEASURE_WORDS = '杯瓶罐桶盒袋碗壶包盆双群页';

/** Says what `measureWord` counts, if its first sense does or one of its uses names `noun`. */
function describeMeasureWord(measureWord: CompiledEntry, noun: CompiledEntry): string {
  if (NOMINAL_MEASURE_WORDS.includes(measureWord.hanzi)) return getFirstGloss(measureWord);
  const usages = measureWord.senses.map((sense) =>
    /measure word for ([^;:()]+)/.exec(sense)?.[1]?.trim(),
  );
  const nounStems = extractSenseStems(noun.senses);
  const matchingUsage = usages
    .flatMap((usage) => usage?.replace(' etc.', '').split(/, | or /) ?? [])
    .find(
      (usage) =>
        !usage.includes(' ') && extractStems(usage).some((stem) => nounStems.includes(stem)),
    );
  const usage = matchingUsage ?? usages[0];
  return usage && usage.length <= MAX_TILE_GLOSS_LENGTH ? `for ${usage}` : 'measure word';
}

export function linkMeasureWords(noun: CompiledEntry, wordIndex: WordIndex): EntryComponent[] {
  return noun.details.measureWords.map((measureWord) => {
    const entry = findWord(wordIndex, measureWord);
    if (!entry) return measureWord;
    const { hanzi, reading, id } = entry;
    return { hanzi, reading, gloss: describeMeasureWord(entry, noun), entryId: id };
  });
}
