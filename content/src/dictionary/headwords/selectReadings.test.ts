import { selectReadings } from './selectReadings';
import { indexRecords } from '../cedict/loadCedict';

const recordedSyllables = new Set(['dong1', 'xi1', 'jin3', 'jin4', 'liang4', 'yu3', 'yu4', 'bai2']);

function selectFrom(hanzi, definitionsByPinyin) {
  const records = Object.entries(definitionsByPinyin).map(([pinyin, definition]) => ({
    simplified: hanzi,
    traditional: hanzi,
    pinyin,
    english: [definition],
  }));
  const context = {
    cedict: indexRecords(records),
    lists: { recordedWords: new Set(), recordedSyllables },
    sharesById: new Map(),
    requiredIds: new Set(),
  };
  return selectReadings(hanzi, context).map(({ reading }) => reading);
}

test('merges a surname into the lower-case reading', () => {
  expect(selectFrom('白', { Bai2: 'surname Bai', bai2: 'white' })).toEqual(['bai2']);
});

test('keeps one of two tone variants with the same meaning', () => {
  expect(selectFrom('尽量', { 'jin3 liang4': 'fully', 'jin4 liang4': 'fully' })).toHaveLength(1);
});

test('keeps tone variants with different meanings', () => {
  expect(selectFrom('东西', { 'dong1 xi1': 'east and west', 'dong1 xi5': 'thing' })).toHaveLength(
    2,
  );
});

test('drops a second reading that is only literary', () => {
  expect(selectFrom('雨', { yu3: 'rain', yu4: '(literary) to fall' })).toEqual(['yu3']);
});

test('drops a reading whose syllable has no recording', () => {
  expect(selectFrom('呣', { m2: 'huh' })).toEqual([]);
});
