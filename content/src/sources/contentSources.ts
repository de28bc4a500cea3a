import path from 'node:path';

export interface Recording {
  /** Absolute path of the MP3 or WAV file. */
  file: string;
  /** The characters spoken, without punctuation. Empty for a syllable. */
  text: string;
  /**
   * Numbered Pinyin, or empty when the source names the clip by its characters only. A word has a
   * reading in dictionary tones. A sentence has spaced syllables in the tones as spoken.
   */
  pinyin: string;
  /** For a word with several readings and no `pinyin`, the one in recording-readings.tsv. */
  decidedReading?: string;
  kind: 'word' | 'syllable' | 'sentence';
  /** Display name. It is the voice's name, followed by an id when the voice is a corpus. */
  speaker: string;
  voice: Voice;
  licence: string;
}

/** A speaker, or a corpus of speakers, as credited. */
export interface Voice {
  name: string;
  description: string;
  url?: string;
  /** Among recordings of the same text, the lowest rank is used. */
  rank: number;
}

/** The third-party input of a build. */
export interface ContentSources {
  /** The directory that holds `tatoeba/`, or null to build without third-party sentences. */
  directory: string | null;
  recordings: Recording[];
  /** Changes whenever a source file changes. */
  fingerprint: string;
  /** Makes the files of `recordings` readable, downloading those that are missing. */
  fetchRecordings(recordings: readonly Recording[]): Promise<void>;
  fetchAllRecordings(): Promise<void>;
}

export type ProgressReporter = (message: string) => void;

/** Returns a recording's path as the tables write it: relative, with forward slashes. */
export function getSourcePath({ directory }: ContentSources, { file }: Recording): string {
  return path.relative(directory ?? '', file).replaceAll(path.sep, '/');
}
