import { getSpokenSyllables, type SpokenSyllable } from '@/src/pinyin/sandhi';

import type { ReadingLookup } from './knownReadings';
import { groupBy } from '../dictionary/groupBy';
import type { Recording } from '../sources/contentSources';

/** A recording whose reading is certain. */
export interface IndexedRecording extends Recording {
  syllables: SpokenSyllable[];
}

/** Every list is in order of preference. */
export interface RecordingIndex {
  byText: ReadonlyMap<string, IndexedRecording[]>;
  /** Syllable clips and one-syllable words in all tones, by their letters. */
  monosyllablesByLetters: ReadonlyMap<string, IndexedRecording[]>;
  /** The speaker with the most recordings. */
  principalSpeaker: string | undefined;
}

/** Returns undefined for a clip that is named by characters with several readings or none. */
function resolveReading(recording: Recording, getReadings: ReadingLookup): string | undefined {
  if (recording.pinyin) return recording.pinyin.replaceAll('v', 'ü');
  const readings = getReadings(recording.text);
  return recording.decidedReading ?? (readings.length === 1 ? readings[0]?.reading : undefined);
}

export function createRecordingIndex(
  recordings: readonly Recording[],
  getReadings: ReadingLookup,
): RecordingIndex {
  const indexedRecordings = recordings
    .flatMap((recording) => {
      const reading = resolveReading(recording, getReadings);
      return reading
        ? [{ syllables: getSpokenSyllables(recording.text, reading), ...recording }]
        : [];
    })
    .sort((first, second) => first.voice.rank - second.voice.rank);
  const [principalRecordings] = [...groupBy(recordings, ({ speaker }) => speaker).values()].sort(
    (first, second) => second.length - first.length,
  );
  return {
    byText: groupBy(indexedRecordings, ({ text }) => text),
    monosyllablesByLetters: groupBy(
      indexedRecordings.filter(
        ({ kind, syllables }) => kind !== 'sentence' && syllables.length === 1,
      ),
      ({ syllables }) => syllables[0]!.letters,
    ),
    principalSpeaker: principalRecordings?.[0]?.speaker,
  };
}
