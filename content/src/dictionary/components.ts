import type { EntryComponent } from '@/src/features/dictionary/entryDetails';
import { extractHanzi, parseReading } from '@/src/pinyin/reading';

import { isProperName } from './cedict/loadCedict';
import type { CompiledEntry } from './compiledDictionary';
import { groupBy } from './groupBy';
import { shortenGloss } from './senses/firstSense';
import {
  extractSenseStems,
  extractStems,
  removeParentheticals,
  splitGlosses,
} from './senses/glosses';
import { type ContentTables, indexRowsById } from './tables/loadTables';
import { findWord, type WordIndex } from './wordIndex';

const MAX_TILE_GLOSS_LENGTH = 24;

/** The number of leading senses of a word that its characters' glosses are compared with. */
const COMPARED_SENSE_COUNT = 3;

/** In a foreign name of three or more characters, these only spell sounds. */
const TRANSCRIPTION_CHARACTERS =
  '阿埃艾爱安奥澳巴班比彼波伯布达丹德迪蒂顿多俄尔法菲芬夫弗福哥格哈荷华基吉加贾卡凯柯科克肯库拉莱兰朗劳勒雷里利丽莉林鲁伦罗洛马玛迈麦曼梅蒙米摩莫墨姆拿纳奈尼纽诺帕普奇乔萨塞桑瑟森莎士斯思苏索塔泰坦特提图托瓦威韦维温沃乌西希锡夏辛牙雅亚耶伊意印约泽兹';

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
      // In a name or a longer word, a gloss equal to the whole meaning is an abbreviation: 维 for 维生素.
      const matchingGloss = glossesById
        .get(character?.id ?? '')
        ?.find(
          ({ text, stems }, glossIndex) =>
            stems.length > 0 &&
            stems.every((stem) => wordStems.has(stem)) &&
            ((characters.length === 2 && !isProperName(word.reading)) ||
              glossIndex === 0 ||
              text.toLowerCase() !== word.senses[0].toLowerCase()),
        );
      return { word, ...key, character, matchingGloss: matchingGloss?.text };
    });
  });
}

function isTranscribedName({ hanzi, reading }: CompiledEntry): boolean {
  const count = Array.from(hanzi).filter((character) =>
    TRANSCRIPTION_CHARACTERS.includes(character),
  ).length;
  return isProperName(reading) && hanzi.length >= 3 && count > hanzi.length / 2;
}

/**
 * Returns the character tiles of each of `words` by entry id. A tile shows its gloss in
 * `tables.wordTiles`, or the character's meaning that the word shares (机 in 机会: "opportunity"), or
 * else its usual meaning in compounds.
 */
export function createCharacterTiles(
  words: readonly CompiledEntry[],
  wordIndex: WordIndex,
  tables: Pick<ContentTables, 'componentGlosses' | 'wordTiles'>,
): Map<string, EntryComponent[]> {
  const uses = listCharacterUses(words, wordIndex);
  const glossRowsById = indexRowsById('component-glosses.tsv', tables.componentGlosses);
  const tileRowsById = indexRowsById('word-tiles.tsv', tables.wordTiles);
  const selectGloss = ({ word, hanzi, reading, character, matchingGloss }: CharacterUse) => {
    if (TRANSCRIPTION_CHARACTERS.includes(hanzi) && isTranscribedName(word))
      return '(for its sound)';
    const usualGloss =
      character && (glossRowsById.get(character.id)?.gloss ?? getFirstGloss(character));
    return SUFFIX_GLOSSES[hanzi + reading] ?? matchingGloss ?? usualGloss ?? '';
  };
  const createTile = (use: CharacterUse, index: number) => ({
    hanzi: use.hanzi,
    reading: use.reading,
    gloss: tileRowsById.get(use.word.id)?.glosses[index] ?? selectGloss(use),
    entryId: use.character?.id,
  });
  return new Map(
    Array.from(
      groupBy(uses, (use) => use.word.id),
      ([id, wordUses]) => [id, wordUses.map(createTile)],
    ),
  );
}

export function linkMeasureWords(
  noun: CompiledEntry,
  wordIndex: WordIndex,
  glossRowsById: ReadonlyMap<string, { gloss: string }>,
): EntryComponent[] {
  return noun.details.measureWords.map((measureWord) => {
    const entry = findWord(wordIndex, measureWord);
    if (!entry) return measureWord;
    const { hanzi, reading, id } = entry;
    const gloss = glossRowsById.get(id)?.gloss ?? measureWord.gloss;
    return { hanzi, reading, gloss, entryId: id };
  });
}
