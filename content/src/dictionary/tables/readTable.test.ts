import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readTable } from './readTable';
import { reviewRowSchema } from './rowSchemas';

const directory = mkdtempSync(path.join(tmpdir(), 'tables-'));

afterAll(() => rmSync(directory, { recursive: true }));

function readReviewLine(line) {
  const filePath = path.join(directory, 'reviews.tsv');
  writeFileSync(filePath, `hanzi\treading\tpos\tfirst_sense\tbound\n${line}\n`);
  return readTable(filePath, reviewRowSchema);
}

test('keeps quotation marks as text', () => {
  expect(readReviewLine('好\thao3\tadjective, adverb\t"good"\t')).toEqual([
    { hanzi: '好', reading: 'hao3', pos: ['adjective', 'adverb'], first_sense: '"good"' },
  ]);
});

test.each([
  ['a missing cell', '好\thao3\tadjective'],
  ['an unknown part of speech', '好\thao3\tadj\t\t'],
  ['a reading with tone marks', '好\thǎo\t\t\t'],
  ['v for ü', '女\tnv3\t\t\t'],
])('rejects %s and names the row', (_name, line) => {
  expect(() => readReviewLine(line)).toThrow(`reviews.tsv, row 2 (${line[0]}`);
});
