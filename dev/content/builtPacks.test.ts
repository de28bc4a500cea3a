/** Checks the packs in dev/packs, which `npm test` builds before it starts Jest. */

import path from 'node:path';

import { decodeMp3 } from '@/content/src/audio/decodeMp3';
import { createDirectoryPackReader } from '@/content/src/pack/directoryPackReader';
import { readDetailedEntries } from '@/content/src/pack/listEntries';
import { isAudioShard } from '@/content/src/pack/packFileWriter';
import { hasRealRecordings } from '@/content/src/sources/sourceDirectory';
import { loadEntryDetails, openDictionary } from '@/src/features/dictionary/dictionary';
import { getDurationMs } from '@/src/features/pronunciation/signal/pcmAudio';
import { computeSum } from '@/src/features/pronunciation/signal/statistics';
import { measurePitchAt } from '@/test/support/content/packFixtures';

const describeWithRecordings = hasRealRecordings() || process.env.CI ? describe : describe.skip;

async function openPack(packId) {
  const pack = await openDictionary(
    createDirectoryPackReader(path.join(__dirname, '../packs', packId)),
  );
  return { ...pack, detailedEntries: await readDetailedEntries(pack) };
}

const packs = {};

beforeAll(async () => {
  packs.free = await openPack('free');
  packs.full = await openPack('full');
});

async function decodeClip(clip) {
  return decodeMp3(await packs.full.reader.readBytes(clip.file, clip));
}

function loadDetails(entryId) {
  return loadEntryDetails(packs.full, packs.full.entries.findById(entryId));
}

/** Returns the pitch change in semitones between two fractions of a clip's voiced part. */
async function measurePitchChange(clip, startFraction, endFraction) {
  const audio = await decodeClip(clip);
  return 12 * Math.log2(measurePitchAt(audio, endFraction) / measurePitchAt(audio, startFraction));
}

test('the free pack unlocks 300 entries and lists all others', () => {
  expect(packs.free.detailedEntries).toHaveLength(300);
  expect(packs.free.entries.rowCount).toBe(packs.full.detailedEntries.length);
});

test("the free pack's audio belongs to its own entries and the tone guide", () => {
  const { detailedEntries, catalog, manifest } = packs.free;
  const clips = [...detailedEntries.map(({ entry }) => entry), ...catalog.toneExamples];
  const clipSizes = new Map(clips.map(({ clip }) => [`${clip.file}:${clip.offset}`, clip.length]));
  const shardSizes = Object.entries(manifest.fileSizes).filter(([name]) => isAudioShard(name));
  expect(computeSum(shardSizes.map(([, size]) => size))).toBe(computeSum([...clipSizes.values()]));
});

test.each(['free', 'full'])('the %s pack credits each of its speakers', (packId) => {
  const { detailedEntries, catalog } = packs[packId];
  const creditText = JSON.stringify(catalog.credits.filter(({ kind }) => kind === 'voice'));
  const nameParts = new Set(
    detailedEntries.flatMap(({ details }) => details.speakers.join(' ').split(' ')),
  );
  expect([...nameParts].filter((part) => !creditText.includes(part))).toEqual([]);
});

test("a clip is as long as its profile says, apart from the encoder's padding", async () => {
  for (const { entry, details } of packs.full.detailedEntries.filter((_, row) => row % 500 === 0)) {
    const paddingMs =
      getDurationMs(await decodeClip(entry.clip)) - details.nativeProfile.durationMs;
    expect(paddingMs).toBeGreaterThanOrEqual(0);
    expect(paddingMs).toBeLessThan(110);
  }
});

test('不用 starts with a rising tone', async () => {
  const { nativeProfile } = await loadDetails('不用:bu4yong4');
  const pitches = nativeProfile.contours[0].filter((pitch) => pitch !== null);
  expect(pitches.at(-1)).toBeGreaterThan(pitches[1]);
});

describeWithRecordings('with the real recordings (skipped when the sources are absent)', () => {
  test('more than 12,000 entries have a whole recording', () => {
    const wholeEntries = packs.full.detailedEntries.filter(
      ({ details }) => details.audioKind === 'whole',
    );
    expect(wholeEntries.length).toBeGreaterThan(12_000);
    expect(packs.free.catalog.fullEdition.wholeRecordingCount).toBe(wholeEntries.length);
  });

  test('at most ten free words are joined', () => {
    const joinedWords = packs.free.detailedEntries.filter(
      ({ entry, details }) => !entry.isPhrase && details.audioKind === 'joined',
    );
    expect(joinedWords.length).toBeLessThanOrEqual(10);
  });

  test.each([
    ['你好:ni3hao3', 'Congcong'],
    ['水:shui3', 'Yue Tan'],
    ['东西:dong1xi5', 'Yue Tan'],
    ['只:zhi1', 'Chen Wang'],
    ['薄:bao2', 'Chen Wang'],
  ])('%s is a whole recording by %s', async (entryId, speaker) => {
    expect(await loadDetails(entryId)).toMatchObject({ audioKind: 'whole', speakers: [speaker] });
  });

  test('只 zhī has a level tone', async () => {
    const { clip } = packs.full.entries.findById('只:zhi1');
    expect(Math.abs(await measurePitchChange(clip, 0.1, 0.5))).toBeLessThan(1.5);
  });

  test('薄 báo and 薄 bó have different clips', () => {
    const { entries } = packs.full;
    expect(entries.findById('薄:bao2').clip).not.toEqual(entries.findById('薄:bo2').clip);
  });

  test("the tone guide's clips are level, rising, dipping and falling", async () => {
    const [first, second, third, fourth] = packs.full.catalog.toneExamples.map(({ clip }) => clip);
    expect(Math.abs(await measurePitchChange(first, 0.4, 0.9))).toBeLessThan(1.5);
    expect(await measurePitchChange(second, 0.4, 0.95)).toBeGreaterThan(2);
    expect(await measurePitchChange(third, 0.1, 0.55)).toBeLessThan(-2);
    expect(await measurePitchChange(fourth, 0.4, 0.95)).toBeLessThan(-2);
  });
});
