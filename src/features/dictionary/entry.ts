import { extractHanzi, parseReading } from '@/src/pinyin/reading';

import type { PackRange } from './packFormat';

export type Tier = 'free' | 'full';

interface Headword {
  id: string;
  /** Simplified characters. A phrase may contain full-width punctuation. */
  hanzi: string;
  /** Numbered Pinyin in dictionary tones; see `src/pinyin/reading.ts`. */
  reading: string;
  isPhrase: boolean;
  tier: Tier;
}

/** A full-tier entry as the free pack knows it. */
export interface LockedEntry extends Headword {
  isLocked: true;
}

export interface UnlockedEntry extends Headword {
  isLocked: false;
  /** Up to three parts of speech, joined by ", ". */
  pos: string;
  /** The first sense is the everyday meaning. */
  senses: [string, ...string[]];
  /** Location of the MP3 clip. */
  clip: PackRange;
  /** Location of the `EntryDetails` JSON. */
  details: PackRange;
}

export type Entry = LockedEntry | UnlockedEntry;

/**
 * User data refers to entries by this id, so it depends only on characters, syllables and tones,
 * and not on punctuation, capitals or word spacing: `你好:ni3hao3`.
 */
export function createEntryId(hanzi: string, reading: string): string {
  const syllables = parseReading(reading).map(({ letters, tone }) => `${letters}${tone}`);
  return `${extractHanzi(hanzi).join('')}:${syllables.join('').toLowerCase()}`;
}

export function parseEntryId(id: string): { hanzi: string; reading: string } {
  const [hanzi = '', reading = ''] = id.split(':');
  return { hanzi, reading };
}

export function isUnlocked(entry: Entry | undefined): entry is UnlockedEntry {
  return entry?.isLocked === false;
}
