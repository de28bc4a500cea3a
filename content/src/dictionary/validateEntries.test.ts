import { createEmptyDetails } from './compileWords';
import { findEntryErrors, findFreeCountErrors } from './validateEntries';

const entry = {
  id: '书:shu1',
  hanzi: '书',
  reading: 'shu1',
  senses: ['book'],
  details: createEmptyDetails(),
};
const hasGlyph = (character) => character !== '☃';
const addDetails = (details) => ({ ...entry, details: { ...entry.details, ...details } });

test('accepts a valid entry', () => {
  expect(findEntryErrors([entry], hasGlyph)).toEqual([]);
});

test.each([
  ['a traditional headword', { ...entry, hanzi: '書' }, 'traditional character 書'],
  [
    'a traditional character in a note',
    addDetails({ usageNote: 'See 讀.' }),
    'traditional character 讀',
  ],
  ['a missing glyph', { ...entry, senses: ['☃'] }, 'no glyph for "☃"'],
  ['an extra syllable', { ...entry, reading: 'shu1ben3' }, 'the syllable count'],
  [
    'a missing syllable in an example',
    addDetails({ examples: [{ hanzi: '看书。', reading: 'kan4.', english: 'Read.' }] }),
    'the syllable count',
  ],
  [
    'a dangling link',
    addDetails({ compoundIds: ['书包:shu1bao1'] }),
    'dangling link to 书包:shu1bao1',
  ],
])('reports %s with the entry id', (_name, invalidEntry, expected) => {
  expect(findEntryErrors([invalidEntry], hasGlyph)).toEqual([
    expect.stringContaining(`书:shu1: ${expected}`),
  ]);
});

test('reports a repeated id', () => {
  expect(findEntryErrors([entry, { ...entry }], hasGlyph)).toEqual(['书:shu1: repeated id']);
});

test.each([
  [180, 120, 0],
  [181, 119, 1],
  [180, 119, 1],
])('%i free words and %i free phrases give %i errors', (wordCount, phraseCount, errorCount) => {
  const entries = [
    ...Array(wordCount).fill({ tier: 'free', isPhrase: false }),
    ...Array(phraseCount).fill({ tier: 'free', isPhrase: true }),
  ];
  expect(findFreeCountErrors(entries)).toHaveLength(errorCount);
});
