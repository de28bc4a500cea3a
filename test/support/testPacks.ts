import path from 'node:path';

import { createPackArchive } from '@/content/src/pack/createPackArchive';
import { createDirectoryPackReader } from '@/content/src/pack/directoryPackReader';
import { openDictionary } from '@/src/features/dictionary/dictionary';
import { encodeEntryTable } from '@/src/features/dictionary/entryTable';

/** Reads a pack that `npm test` has built into dev/packs. */
export function createDevPackReader(packId) {
  return createDirectoryPackReader(path.join(__dirname, '../../dev/packs', packId));
}

export function openDevPack(packId) {
  return openDictionary(createDevPackReader(packId));
}

const EMPTY_CATALOG = {
  categories: [],
  essentials: [],
  regionalRows: { mainland: [], taiwan: [] },
  firstWordRows: [],
  hskLevels: [],
  toneExamples: [],
  fullEdition: { wordCount: 1, phraseCount: 0, exampleCount: 0, wholeRecordingCount: 1 },
  credits: [],
};

/** A full pack of one entry. `replacedFiles` is applied after the manifest is made; null omits a file. */
export function createSmallArchive({
  version = 1,
  audioByteCount = 2000,
  replacedFiles = {},
} = {}) {
  const range = { file: 'audio-00.pack', offset: 0, length: 10 };
  const entry = {
    id: '图书馆:tu2shu1guan3',
    hanzi: '图书馆',
    reading: 'tu2shu1guan3',
    isPhrase: false,
    tier: 'full',
    isLocked: false,
    pos: 'noun',
    senses: ['library'],
    clip: range,
    details: range,
  };
  const files = {
    'catalog.pack': Buffer.from(JSON.stringify(EMPTY_CATALOG)),
    'entries.pack': Buffer.from(encodeEntryTable([entry])),
    'audio-00.pack': Buffer.alloc(audioByteCount, `audio of version ${version}`),
  };
  const fileSizes = Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name, bytes.length]),
  );
  const manifest = JSON.stringify({
    formatVersion: 1,
    id: 'full',
    version,
    entryCount: 1,
    fileSizes,
  });

  const archivedFiles = Object.entries({ ...files, 'manifest.pack': manifest, ...replacedFiles })
    .filter(([, content]) => content !== null)
    .map(([name, content]) => [name, Buffer.from(content)]);
  return createPackArchive(new Map(archivedFiles));
}
