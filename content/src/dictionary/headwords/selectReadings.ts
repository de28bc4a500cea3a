import { createEntryId } from '@/src/features/dictionary/entry';
import { isErhuaSuffix, NEUTRAL_TONE, parseReading } from '@/src/pinyin/reading';
import { toPlainPinyin } from '@/src/pinyin/spelling';
import { pinyin } from 'pinyin-pro';

import { type Cedict, convertCedictPinyin, isProperName } from '../cedict/loadCedict';
import { groupBy } from '../groupBy';
import type { ReadingShare } from '../readingShares';
import type { WordLists } from './readWordLists';
import { findLeadingSense } from '../senses/defineWord';
import { extractStems } from '../senses/glosses';
import { resolveSenses, type Sense } from '../senses/resolveSenses';

export interface ReadingContext {
  cedict: Cedict;
  lists: Pick<WordLists, 'recordedWords' | 'recordedSyllables'>;
  sharesById: ReadonlyMap<string, ReadingShare>;
  /** Ids that a table refers to, which are never dropped. */
  requiredIds: ReadonlySet<string>;
}

export interface CandidateReading {
  id: string;
  reading: string;
  senses: Sense[];
  leadingSense: Sense;
}

function listCandidates(hanzi: string, cedict: Cedict): CandidateReading[] {
  const recordsById = groupBy(cedict.get(hanzi) ?? [], (record) =>
    createEntryId(hanzi, convertCedictPinyin(record.pinyin)),
  );
  return [...recordsById].flatMap(([id, records]) => {
    const senses = resolveSenses(cedict, records);
    const leadingSense = findLeadingSense(senses);
    const readings = records.map((record) => convertCedictPinyin(record.pinyin));
    const reading =
      readings.find((text) => isProperName(text) === leadingSense?.isProperName) ?? readings[0];
    const isUsable = leadingSense && reading && parseReading(reading).length === hanzi.length;
    return isUsable ? [{ id, reading, senses, leadingSense }] : [];
  });
}

/** Sorts by the stated share, then pinyin-pro's default reading first, then everyday words. */
function sortByLikelihood(
  hanzi: string,
  candidates: CandidateReading[],
  sharesById: ReadingContext['sharesById'],
): CandidateReading[] {
  const defaultReading = pinyin(hanzi, { toneType: 'num', toneSandhi: false }).replaceAll('0', '5');
  const defaultId = createEntryId(hanzi, defaultReading);
  const computeScore = ({ id, leadingSense }: CandidateReading) =>
    8 * Number(sharesById.get(id) === 'main') +
    4 * Number(sharesById.get(id) === 'common') +
    2 * Number(id === defaultId) +
    Number(leadingSense.kind === 'everyday');
  return candidates.sort(
    (first, second) =>
      computeScore(second) - computeScore(first) || second.senses.length - first.senses.length,
  );
}

/** True when `candidate` differs from `main` only in tones and their meanings overlap. */
function isToneVariant(candidate: CandidateReading, main: CandidateReading): boolean {
  if (toPlainPinyin(candidate.reading) !== toPlainPinyin(main.reading)) return false;
  const mainStems = new Set(main.senses.flatMap((sense) => extractStems(sense.text)));
  return candidate.senses.some(({ text }) => {
    const stems = extractStems(text);
    return stems.filter((stem) => mainStems.has(stem)).length >= Math.max(1, stems.length / 2);
  });
}

function hasSyllableRecordings(reading: string, recordedSyllables: ReadonlySet<string>): boolean {
  return parseReading(reading.toLowerCase()).every((syllable, index) => {
    if (isErhuaSuffix(syllable)) return index > 0;
    const tones = syllable.tone === NEUTRAL_TONE ? [1, 2, 3, 4] : [syllable.tone];
    return tones.some((tone) => recordedSyllables.has(`${syllable.letters}${tone}`));
  });
}

/** Returns the readings of `hanzi` that become entries, the main one first. */
export function selectReadings(hanzi: string, context: ReadingContext): CandidateReading[] {
  const { cedict, lists, sharesById, requiredIds } = context;
  const candidates = sortByLikelihood(hanzi, listCandidates(hanzi, cedict), sharesById);
  const [main] = candidates;
  if (!main) return [];
  return candidates.filter((candidate) => {
    if (requiredIds.has(candidate.id)) return true;
    const hasAudio = hasSyllableRecordings(candidate.reading, lists.recordedSyllables);
    if (candidate === main) return hasAudio || lists.recordedWords.has(hanzi);
    const isObscure = ['literary', 'variant', 'slang'].includes(candidate.leadingSense.kind);
    if (isObscure && !sharesById.has(candidate.id)) return false;
    // Each full tone of a single character is kept, because compounds use it.
    const isFullToneCharacter = hanzi.length === 1 && !candidate.reading.endsWith('5');
    return hasAudio && (isFullToneCharacter || !isToneVariant(candidate, main));
  });
}
