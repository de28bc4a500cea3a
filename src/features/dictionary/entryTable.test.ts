import fc from 'fast-check';

import { createDevPackReader } from '@/test/support/testPacks';

import { openDictionary } from './dictionary';
import { createEntryId } from './entry';
import { compareEntryIds, encodeEntryTable, EntryTable } from './entryTable';
import { DamagedPackError } from './packFormat';

function createEntry(hanzi, reading, senses?) {
  const headword = {
    id: createEntryId(hanzi, reading),
    hanzi,
    reading,
    isPhrase: false,
    tier: 'full',
  };
  const clip = { file: 'audio-00.pack', offset: 5, length: 9 };
  const details = { file: 'details.pack', offset: 1, length: 2 };
  return senses
    ? { ...headword, isLocked: false, pos: 'verb', senses, clip, details }
    : { ...headword, isLocked: true };
}

const ENTRIES = [
  createEntry('长', 'chang2', ['long', 'tab\t and line\n break', 'null']),
  createEntry('长', 'zhang3'),
  createEntry('长城', 'Chang2cheng2'),
].sort(compareEntryIds);
const TABLE_TEXT = encodeEntryTable(ENTRIES);

test('an id ignores punctuation, capitals and word spacing', () => {
  expect(createEntryId('你好，中国！', 'ni3 hao3, Zhong1guo2!')).toBe('你好中国:ni3hao3zhong1guo2');
});

test('every entry is found by its id', () => {
  const table = new EntryTable(TABLE_TEXT);
  expect(ENTRIES.map(({ id }) => table.findById(id))).toEqual(ENTRIES);
});

test('a headword gives its readings and not its compounds', () => {
  expect(new EntryTable(TABLE_TEXT).findByHanzi('长').map(({ reading }) => reading)).toEqual([
    'chang2',
    'zhang3',
  ]);
});

test('locked and absent ids are filtered out', () => {
  expect(
    new EntryTable(TABLE_TEXT).filterUnlockedIds(['长:zhang3', '长:chang2', '无:wu2']),
  ).toEqual(['长:chang2']);
});

test('a truncated row is reported as damage', () => {
  const [line] = TABLE_TEXT.split('\n');
  fc.assert(
    fc.property(fc.nat(line.length - 1), (length) => {
      expect(() => new EntryTable(line.slice(0, length)).getByRow(0)).toThrow(DamagedPackError);
    }),
  );
});

test.each(['manifest.pack', 'catalog.pack'])(
  'arbitrary text in %s is reported as damage',
  async (damagedFileName) => {
    const reader = createDevPackReader('free');
    const texts = {
      'manifest.pack': await reader.readText('manifest.pack'),
      'entries.pack': TABLE_TEXT,
    };
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.json(), fc.string()), async (text) => {
        const readText = async (fileName) =>
          fileName === damagedFileName ? text : texts[fileName];
        await expect(openDictionary({ readText })).rejects.toThrow(DamagedPackError);
      }),
    );
  },
);
