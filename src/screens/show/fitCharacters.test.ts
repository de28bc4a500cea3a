import { getCategoryRows } from '@/src/features/phrasebook/phraseBook';
import { HANZI_LINE_HEIGHT_RATIO } from '@/src/theme/typography';
import { openDevPack } from '@/test/support/testPacks';

import { fitCharacters } from './fitCharacters';

const SMALL_AREA = { width: 288, height: 320 };
const ADDRESS_PHRASE = { hanzi: '请去这个地址', reading: 'qing3 qu4 zhe4ge5 di4zhi3' };

test('lines break between words when that costs little size', () => {
  expect(fitCharacters(ADDRESS_PHRASE, SMALL_AREA).lines).toEqual(['请去', '这个', '地址']);
});

test('a wide area gets one line', () => {
  expect(fitCharacters(ADDRESS_PHRASE, { width: 600, height: 150 }).lines).toEqual([
    '请去这个地址',
  ]);
});

test('no line starts with punctuation', () => {
  expect(
    fitCharacters({ hanzi: '你好，买单', reading: 'ni3hao3, mai3dan1' }, SMALL_AREA).lines,
  ).toEqual(['你好，', '买单']);
});

test('every phrase fits a 320-point screen at 40 points or more', async () => {
  const { catalog, entries } = await openDevPack('free');
  for (const row of catalog.categories.flatMap(getCategoryRows)) {
    const { lines, fontSize } = fitCharacters(entries.getByRow(row), SMALL_AREA);
    expect(fontSize).toBeGreaterThanOrEqual(40);
    expect(Math.max(...lines.map((line) => line.length)) * fontSize).toBeLessThanOrEqual(
      SMALL_AREA.width,
    );
    expect(lines.length * fontSize * HANZI_LINE_HEIGHT_RATIO).toBeLessThanOrEqual(
      SMALL_AREA.height,
    );
  }
});
