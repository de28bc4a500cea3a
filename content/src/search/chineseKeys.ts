import type { Lexicon } from '@/src/features/search/lexicon';
import type { MatchSyllable } from '@/src/features/search/matchText';
import {
  extractHanzi,
  isErhuaSuffix,
  NEUTRAL_TONE,
  parseReading,
  type Tone,
} from '@/src/pinyin/reading';
import { toSpokenReading } from '@/src/pinyin/sandhi';

import type { IndexKey } from './indexKey';
import type { CompiledEntry } from '../dictionary/compiledDictionary';

/** The full tone of a character in one syllable, keyed by both: `友you`. */
export type CitationTones = ReadonlyMap<string, Tone>;

/** `entries` must be sorted commonest first, so that the usual tone is the one kept. */
export function collectCitationTones(entries: readonly CompiledEntry[]): CitationTones {
  const citationTones = new Map<string, Tone>();
  for (const { hanzi, reading } of entries) {
    const characters = extractHanzi(hanzi);
    parseReading(reading.toLowerCase()).forEach(({ letters, tone }, index) => {
      const key = `${characters[index]}${letters}`;
      if (tone !== NEUTRAL_TONE && !citationTones.has(key)) citationTones.set(key, tone);
    });
  }
  return citationTones;
}

function createSpelling(
  hanzi: string,
  reading: string,
  citationTones: CitationTones,
): MatchSyllable[] {
  const characters = extractHanzi(hanzi);
  const spokenSyllables = parseReading(toSpokenReading(hanzi, reading));
  const spelling: MatchSyllable[] = [];
  parseReading(reading.toLowerCase()).forEach((syllable, index) => {
    const { letters, tone } = syllable;
    const character = characters[index] ?? '';
    const tones = [tone, spokenSyllables[index]?.tone ?? tone];
    if (isErhuaSuffix(syllable)) {
      // The digit of an erhua syllable is written before or after its r: na3r, nar3.
      tones.push(...(spelling.at(-1)?.tones ?? []));
    } else if (tone === NEUTRAL_TONE && index > 0) {
      // Textbooks and Taiwan speakers keep the full tone of many unstressed syllables: péngyǒu.
      tones.push(citationTones.get(character + letters) ?? tone);
    }
    spelling.push({ hanzi: character, letters, tones: [...new Set(tones)] });
  });
  return spelling;
}

/** Lists the ways to write `entry`, its own characters and reading first. */
export function listSpellings(
  entry: CompiledEntry,
  lexicon: Lexicon,
  citationTones: CitationTones,
): MatchSyllable[][] {
  const { hanzi, reading, traditionalForms, details } = entry;
  const main = createSpelling(hanzi, reading, citationTones);
  const taiwan = details.taiwanReading
    ? createSpelling(hanzi, details.taiwanReading, citationTones)
    : main;
  // Keyboards need "er" for the suffix 儿: yihuier.
  const fullErhua = main.map((syllable): MatchSyllable => {
    if (syllable.letters !== 'r') return syllable;
    return { ...syllable, letters: 'er', tones: [NEUTRAL_TONE, 2] };
  });
  const traditional = traditionalForms.map((form) => {
    const characters = extractHanzi(form).map(lexicon.getStandardForm);
    return main.map((syllable, index) => ({
      ...syllable,
      hanzi: characters[index] ?? syllable.hanzi,
    }));
  });
  const spellings = [main, taiwan, fullErhua, ...traditional];
  return [...new Map(spellings.map((spelling) => [JSON.stringify(spelling), spelling])).values()];
}

/** Zh, ch and sh are typed as one letter or two, and the suffix 儿 has no initial. */
function listInitials(syllables: string[]): string[] {
  const fullSyllables = syllables.filter((letters) => letters !== 'r');
  if (fullSyllables.length < 2) return [];
  return [/^./, /^[zcs]h|^./].map((pattern) =>
    fullSyllables.map((letters) => pattern.exec(letters)?.[0]).join(''),
  );
}

export function listChineseKeys(
  entry: CompiledEntry,
  spellings: readonly MatchSyllable[][],
): IndexKey[] {
  // Pinyin that straddles two words of a phrase is an accident: "pinguo" in 奶制品过敏.
  const canStartPinyin = parseReading(entry.reading).map(
    ({ separator }, index) =>
      !entry.isPhrase || index === 0 || separator !== '' || !entry.reading.includes(' '),
  );
  return spellings.flatMap((spelling, spellingIndex) => {
    const grade = spellingIndex === 0 ? 0 : 1;
    const characters = spelling.map(({ hanzi }) => hanzi);
    const syllables = spelling.map(({ letters }) => letters.replaceAll('ü', 'u'));
    const keys = listInitials(syllables).map((key): IndexKey => ({
      table: 'initials',
      key,
      grade,
    }));
    spelling.forEach((_, start) => {
      const table = start === 0 ? 'headwords' : 'suffixes';
      keys.push({ table, key: characters.slice(start).join(''), grade });
      if (canStartPinyin[start]) keys.push({ table, key: syllables.slice(start).join(''), grade });
    });
    return keys;
  });
}
