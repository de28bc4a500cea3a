import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@/test/support/content/packFixtures';
import JSZip from 'jszip';

import { isPackCurrent, publishPack } from './publishPack';
import { hashBytes } from '../sources/fingerprint';
import { listFiles } from '../sources/listFiles';

let outputDirectory;

beforeEach(() => {
  outputDirectory = createTemporaryDirectory();
});

function publishFiles(id, texts, fingerprint = 'first') {
  const files = new Map(Object.entries(texts).map(([name, text]) => [name, Buffer.from(text)]));
  return publishPack(
    outputDirectory,
    { manifest: { id, version: 7, entryCount: 2 }, files },
    fingerprint,
  );
}

function readOutput(file) {
  return readFileSync(path.join(outputDirectory, file));
}

test('describes the archive in full.json', async () => {
  await publishFiles('full', { 'entries.pack': 'rows' });
  const archive = readOutput('full-7.zip');
  expect(JSON.parse(readOutput('full.json'))).toEqual({
    version: 7,
    entryCount: 2,
    bytesTotal: archive.length,
    sha256: hashBytes(archive),
  });
});

test('stores shards and deflates text in the archive', async () => {
  await publishFiles('full', { 'audio-00.pack': 'a'.repeat(500), 'entries.pack': 'e'.repeat(500) });
  expect(readOutput('full-7.zip').includes('a'.repeat(500))).toBe(true);
  expect(readOutput('full-7.zip').includes('e'.repeat(500))).toBe(false);
});

test('gives archived files a constant date', async () => {
  await publishFiles('full', { 'entries.pack': 'rows' });
  const archive = await JSZip.loadAsync(readOutput('full-7.zip'));
  expect(archive.file('text.zip').date.toISOString()).toBe('2000-01-01T00:00:00.000Z');
});

test('lists the files of the free pack for the bundler', async () => {
  await publishFiles('free', { 'entries.pack': 'rows' });
  expect(readOutput('freePackAssets.js').toString()).toContain(
    "'entries.pack': require('./free/entries.pack')",
  );
});

test('removes files that only the previous build had', async () => {
  await publishFiles('free', { 'audio-00.pack': 'a', 'audio-01.pack': 'b' });
  await publishFiles('free', { 'audio-00.pack': 'c' });
  expect(listFiles(path.join(outputDirectory, 'free'))).toEqual(['audio-00.pack']);
});

test('keeps the previous pack when a write fails', async () => {
  await publishFiles('free', { 'entries.pack': 'old', 'details.pack': 'old' });
  mkdirSync(path.join(outputDirectory, 'free/details.pack.tmp'));
  await expect(
    publishFiles('free', { 'entries.pack': 'new', 'details.pack': 'new' }, 'second'),
  ).rejects.toThrow('EISDIR');
  expect(readOutput('free/entries.pack').toString()).toBe('old');
  expect(isPackCurrent(outputDirectory, 'free', 'first')).toBe(true);
});

test('a pack is stale when its inputs have changed', async () => {
  await publishFiles('free', { 'entries.pack': 'rows' });
  expect(isPackCurrent(outputDirectory, 'free', 'second')).toBe(false);
});

test('a pack is stale when one of its files is missing', async () => {
  await publishFiles('full', { 'entries.pack': 'rows' });
  rmSync(path.join(outputDirectory, 'full-7.zip'));
  expect(isPackCurrent(outputDirectory, 'full', 'first')).toBe(false);
});
