import { type Cedict, convertCedictPinyin } from '../cedict/loadCedict';
import { addWordSpacing } from '../headwords/wordSpacing';
import { memoize } from '../memoize';
import { extractSenseStems } from '../senses/glosses';
import { resolveSenses } from '../senses/resolveSenses';
import type { WordIndex } from '../wordIndex';

/** What annotating a sentence needs to know about a word. */
export interface LexiconWord {
  /** The usual readings, commonest first. */
  readings: string[];
  hasRareReadings: boolean;
  pos: string;
  frequency: number;
  isEntry: boolean;
  /** Stems of the English senses. */
  stems: ReadonlySet<string>;
}

export type SentenceLexicon = (hanzi: string) => LexiconWord | undefined;

/** The Zipf frequency assumed for a CC-CEDICT word that is too rare to be an entry. */
const MIN_WORD_FREQUENCY = 2;

/** CC-CEDICT lists some of these as terms (三条, "three of a kind"), but they are two words. */
const NUMBER_AND_MEASURE_PATTERN =
  /^[一二两三四五六七八九十几][个条只本张位件场次杯天年周岁点分号口头道门面手项节折]$/;

/** CC-CEDICT terms whose characters are almost always separate words in a sentence. */
const COINCIDENTAL_TERMS = new Set(
  '下腰 两国 不可解 别理 另一 回事 层楼 岁时 换工 数月 有雄心 最喜爱 印欧语言 大雪 理化 等分 去路 无期 海里 居里夫人 棒极了 短时间 前几天'.split(
    ' ',
  ),
);

function describeEntry(hanzi: string, wordIndex: WordIndex): LexiconWord | undefined {
  const entries = wordIndex.get(hanzi) ?? [];
  const usualEntries = entries.filter((entry) => entry.readingShare !== 'rare');
  const [mainEntry] = usualEntries;
  return (
    mainEntry && {
      readings: usualEntries.map((entry) => entry.reading),
      hasRareReadings: entries.length > usualEntries.length,
      pos: mainEntry.pos,
      frequency: Math.max(mainEntry.frequency, MIN_WORD_FREQUENCY),
      isEntry: true,
      stems: new Set(extractSenseStems(usualEntries.flatMap((entry) => entry.senses))),
    }
  );
}

function describeCedictWord(
  hanzi: string,
  cedict: Cedict,
  wordIndex: WordIndex,
): LexiconWord | undefined {
  if (NUMBER_AND_MEASURE_PATTERN.test(hanzi) || COINCIDENTAL_TERMS.has(hanzi)) return undefined;
  const records = cedict.get(hanzi) ?? [];
  // A longer term (旅行支票) is left to be split into its words, unless it is an idiom or a name.
  const senses = resolveSenses(cedict, records).filter(
    ({ kind, isIdiom }) =>
      kind === 'name' || (kind === 'everyday' && (hanzi.length < 4 || isIdiom)),
  );
  const [firstSense] = senses;
  if (!firstSense) return undefined;
  const getFrequency = (word: string) => wordIndex.get(word)?.[0]?.frequency;
  const readings = records.map((record) =>
    addWordSpacing(
      { hanzi, reading: convertCedictPinyin(record.pinyin) },
      firstSense,
      getFrequency,
    ),
  );
  return {
    readings: [...new Set(readings)],
    hasRareReadings: false,
    pos: firstSense.text.startsWith('to ') ? 'verb' : 'noun',
    frequency: MIN_WORD_FREQUENCY,
    isEntry: false,
    stems: new Set(extractSenseStems(senses.map(({ text }) => text))),
  };
}

/** Returns a memoized lookup over the dictionary's entries and then the rest of CC-CEDICT. */
export function createSentenceLexicon(wordIndex: WordIndex, cedict: Cedict): SentenceLexicon {
  const describeWord = memoize(
    (hanzi: string) =>
      describeEntry(hanzi, wordIndex) ?? describeCedictWord(hanzi, cedict, wordIndex),
  );
  return (hanzi) => (wordIndex.has(hanzi) || cedict.has(hanzi) ? describeWord(hanzi) : undefined);
}
