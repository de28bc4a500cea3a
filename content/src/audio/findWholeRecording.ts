import { NEUTRAL_TONE, parseReading, type Tone } from '@/src/pinyin/reading';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import type { IndexedRecording, RecordingIndex } from './recordingIndex';

function hasSameReading(
  recording: IndexedRecording,
  syllables: readonly SpokenSyllable[],
): boolean {
  return (
    recording.syllables.length === syllables.length &&
    recording.syllables.every(({ letters, dictionaryTone }, index) => {
      const expected = syllables[index]!;
      return letters === expected.letters && dictionaryTone === expected.dictionaryTone;
    })
  );
}

/** Speakers vary in two ways that leave the meaning of a phrase unchanged. */
function isOptionalTone(syllables: readonly SpokenSyllable[], index: number, tone: Tone): boolean {
  const syllable = syllables[index]!;
  // In a run of third tones, the ones that rise depend on the speaker's phrasing.
  if (syllable.dictionaryTone === 3 && syllables[index + 1]?.dictionaryTone === 3) {
    return tone === 2 || tone === 3;
  }
  // An unstressed syllable other than a particle may keep its own tone: 喜欢 xǐhuān, 那个 nàgè.
  const isParticle = syllable.startsWord && syllable.hanzi !== '不';
  return syllable.tone === NEUTRAL_TONE && !isParticle && syllables.length > 2;
}

/** Sentence transcripts give tones and accents as spoken, such as zi for zhi or xin for xing. */
function hasMatchingTranscript({ pinyin }: IndexedRecording, syllables: readonly SpokenSyllable[]) {
  const transcript = parseReading(pinyin.replaceAll('v', 'ü'));
  return (
    transcript.length === syllables.length &&
    transcript.every(({ letters, tone }, index) => {
      const expected = syllables[index]!;
      return (
        letters === expected.letters &&
        (tone === expected.tone || isOptionalTone(syllables, index, tone))
      );
    })
  );
}

/** Returns the preferred unbroken recording of exactly these syllables, if there is one. */
export function findWholeRecording(
  index: RecordingIndex,
  syllables: readonly SpokenSyllable[],
): IndexedRecording | undefined {
  const text = syllables.map(({ hanzi }) => hanzi).join('');
  const textRecordings = (index.byText.get(text) ?? []).filter((recording) =>
    recording.kind === 'sentence'
      ? hasMatchingTranscript(recording, syllables)
      : hasSameReading(recording, syllables),
  );
  const homophones = (index.monosyllablesByLetters.get(syllables[0]?.letters ?? '') ?? []).filter(
    (recording) => hasSameReading(recording, syllables),
  );
  const syllableRecording = homophones.find(({ kind }) => kind === 'syllable');
  if (!syllableRecording) return textRecordings[0] ?? homophones[0];

  // A syllable clip is named by its reading, which is more certain than a decided reading.
  const preferredRecording = textRecordings.find(
    ({ decidedReading, voice }) => !decidedReading && voice.rank <= syllableRecording.voice.rank,
  );
  return preferredRecording ?? syllableRecording;
}
