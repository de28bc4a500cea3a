import path from 'node:path';

import { loadEntryDetails, openDictionary } from '@/src/features/dictionary/dictionary';
import { createEntryId } from '@/src/features/dictionary/entry';
import { compareEntryIds } from '@/src/features/dictionary/entryTable';
import { encodeWav } from '@/src/features/pronunciation/signal/wav';
import {
  createRecording,
  createTemporaryDirectory,
  measurePitchAt,
  synthesizeVowel,
  TONE_CONTOURS_HZ,
  writeFiles,
} from '@/test/support/content/packFixtures';

import { createRecordingScript } from './createRecordingScript';
import { createDirectoryPackReader } from './directoryPackReader';
import { encodePack } from './encodePack';
import { createListRecord, readDetailedEntries } from './listEntries';
import { publishPack } from './publishPack';
import { renderPack } from './renderPack';
import { planToneExamples } from './toneExamples';
import { decodeMp3 } from '../audio/decodeMp3';
import { planClip } from '../audio/planClip';
import { createRecordingIndex } from '../audio/recordingIndex';
import { ADDED_RECORDINGS_DIRECTORY, readAddedRecordings } from '../sources/addedRecordings';
import { hashDirectoryContents } from '../sources/fingerprint';

function createEntry(hanzi, reading, sense, tier, examples = []) {
  const isPhrase = reading.includes(' ');
  const id = createEntryId(hanzi, reading);
  return {
    id,
    hanzi,
    reading,
    senses: [sense],
    tier,
    isPhrase,
    pos: 'noun',
    details: { examples },
  };
}

const horse = createEntry('马', 'ma3', 'horse', 'free', [
  { hanzi: '马吗？', reading: 'ma3 ma5?', english: 'A horse?' },
]);
const hemp = createEntry('麻', 'ma2', 'a locked sense', 'full');
const fullPhrase = createEntry('妈骂', 'ma1 ma4', 'Mom scolds.', 'full');
const freePhrase = createEntry('骂马吗？', 'ma4 ma3 ma5?', 'Scold the horse?', 'free');
const entries = [horse, hemp, fullPhrase, freePhrase].sort(compareEntryIds);
const phraseRows = [fullPhrase, freePhrase].map((phrase) => entries.indexOf(phrase));
const catalog = {
  categories: [
    { id: 'farm', name: 'Farm', order: 0, sections: [{ name: 'All', rows: phraseRows }] },
  ],
  essentials: [],
  regionalRows: { mainland: [], taiwan: [] },
  firstWordRows: [],
  hskLevels: [],
  credits: [],
};

/** Builds a pack from four synthetic syllables and `sourceFiles`, and opens it. */
async function buildTestPack(
  packId,
  sourceFiles = {},
  cacheDirectory = createTemporaryDirectory(),
) {
  const directory = createTemporaryDirectory();
  const recordings = [1, 2, 3, 4].map((tone) => {
    writeFiles(directory, {
      [`ma${tone}.wav`]: encodeWav(synthesizeVowel(TONE_CONTOURS_HZ[tone])),
    });
    return createRecording('Syllables', 1, {
      pinyin: `ma${tone}`,
      file: path.join(directory, `ma${tone}.wav`),
    });
  });
  writeFiles(directory, sourceFiles);
  recordings.push(...readAddedRecordings(path.join(directory, ADDED_RECORDINGS_DIRECTORY)));

  const index = createRecordingIndex(recordings, () => []);
  const content = {
    entries: entries.map((entry) => ({ ...entry, plan: planClip(index, entry) })),
    catalog,
    toneExamples: planToneExamples(index),
  };
  const sources = { recordings, fetchRecordings: async () => {} };
  const renderedPack = await renderPack(packId, content, {
    sources,
    cacheDirectory,
    reportProgress: () => {},
  });
  const pack = encodePack({
    ...renderedPack,
    searchIndex: { keys: '', postings: new Uint8Array() },
  });
  const outputDirectory = path.join(directory, 'packs');
  await publishPack(outputDirectory, pack, 'fingerprint');
  const reader = createDirectoryPackReader(path.join(outputDirectory, packId));
  return { ...(await openDictionary(reader)), files: pack.files, outputDirectory };
}

async function measureClipPitch(pack, entryId) {
  const { clip } = pack.entries.findById(entryId);
  return measurePitchAt(await decodeMp3(await pack.reader.readBytes(clip.file, clip)), 0.5);
}

const sharedCacheDirectory = createTemporaryDirectory();
let freePack;
let fullPack;

beforeAll(async () => {
  freePack = await buildTestPack('free', {}, sharedCacheDirectory);
  fullPack = await buildTestPack('full', {}, sharedCacheDirectory);
});

test('the free pack locks the entries of the full tier', () => {
  expect(freePack.manifest.entryCount).toBe(2);
  expect(freePack.entries.findById(hemp.id)).toMatchObject({ hanzi: '麻', isLocked: true });
});

test("the free pack holds no locked entry's sense", () => {
  expect(Buffer.concat([...fullPack.files.values()]).includes(hemp.senses[0])).toBe(true);
  expect(Buffer.concat([...freePack.files.values()]).includes(hemp.senses[0])).toBe(false);
});

test('the free pack describes the full edition', () => {
  expect(freePack.catalog.fullEdition).toEqual({
    wordCount: 2,
    phraseCount: 2,
    exampleCount: 1,
    wholeRecordingCount: 2,
  });
});

test('a build with an empty cache gives the same bytes', async () => {
  const { outputDirectory } = await buildTestPack('full');
  expect(hashDirectoryContents(outputDirectory)).toBe(
    hashDirectoryContents(fullPack.outputDirectory),
  );
});

test('a changed source file is not served from the cache', async () => {
  const sourceFiles = { 'ma3.wav': encodeWav(synthesizeVowel([120])) };
  const pack = await buildTestPack('free', sourceFiles, sharedCacheDirectory);
  expect(await measureClipPitch(pack, horse.id)).toBeCloseTo(120, -1);
});

test('a silent recording fails the build', async () => {
  const sourceFiles = { 'ma3.wav': encodeWav(synthesizeVowel([200], { amplitude: 0 })) };
  await expect(buildTestPack('free', sourceFiles)).rejects.toThrow('ma3.wav is silent');
});

test('the entry list has the fields of the specification', async () => {
  const records = (await readDetailedEntries(fullPack)).map(createListRecord);
  expect(records).toHaveLength(4);
  expect(records).toContainEqual({
    id: '马:ma3',
    hanzi: '马',
    pinyin: 'mǎ',
    pinyinPlain: 'ma',
    pinyinNumeric: 'ma3',
    pos: 'noun',
    senses: ['horse'],
    examples: [{ zh: '马吗？', pinyin: 'mǎ ma?', en: 'A horse?' }],
    isPhrase: false,
    phraseCategoryId: null,
    audioFile: expect.stringMatching(/^audio-00\.pack#\d+\+\d+$/),
    tier: 'free',
    audioKind: 'whole',
    speaker: 'Syllables',
  });
});

test('the recording script lists joined phrases, free ones first', async () => {
  expect((await createRecordingScript(fullPack)).map(({ file }) => file)).toEqual([
    'recordings/<speaker>/骂马吗_ma4ma3ma5.wav',
    'recordings/<speaker>/妈骂_ma1ma4.wav',
  ]);
});

describe('a recording added under its name in the script', () => {
  let pack;

  beforeAll(async () => {
    const [{ file }] = await createRecordingScript(fullPack);
    const sourceFiles = { [file.replace('<speaker>', 'Li Na')]: encodeWav(synthesizeVowel([120])) };
    pack = await buildTestPack('full', sourceFiles, sharedCacheDirectory);
  });

  test('replaces the joined clip', async () => {
    const details = await loadEntryDetails(pack, pack.entries.findById(freePhrase.id));
    expect(details).toMatchObject({ audioKind: 'whole', speakers: ['Li Na'] });
    expect(await measureClipPitch(pack, freePhrase.id)).toBeCloseTo(120, -1);
  });

  test('adds its speaker to the credits', () => {
    expect(pack.catalog.credits.map(({ name }) => name)).toEqual(['Li Na', 'Syllables']);
  });

  test('removes the phrase from the script', async () => {
    expect((await createRecordingScript(pack)).map(({ hanzi }) => hanzi)).toEqual(['妈骂']);
  });
});
