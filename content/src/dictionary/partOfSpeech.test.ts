import { buildGlossLexicon, inferPartsOfSpeech } from './partOfSpeech';

const lexicon = buildGlossLexicon(
  [{ senses: ['big; huge'], sourceTags: ['adjective'] }],
  'to spend lavishly; stinginess',
);

test.each([
  ['a verb gloss overrides a noun tag', { senses: ['to run'], sourceTags: ['noun'] }, ['verb']],
  ['a verb tag needs a verb gloss', { senses: ['a meeting'], sourceTags: ['verb'] }, ['noun']],
  [
    'a later sense confirms a second tag',
    { senses: ['to plan', 'plan'], sourceTags: ['noun', 'verb'] },
    ['verb', 'noun'],
  ],
  [
    'a tag decides a function word',
    { senses: ['although'], sourceTags: ['conjunction'] },
    ['conjunction'],
  ],
  ['the lexicon decides an untagged word', { senses: ['huge'] }, ['adjective']],
  ['a derived form identifies an adjective', { senses: ['stingy'] }, ['adjective']],
  ['a suffix decides an unknown gloss', { senses: ['abruptly'] }, ['adverb']],
  ['the sense states a measure word', { senses: ['measure word for boats'] }, ['measure word']],
  [
    'a capitalized reading is a name',
    { hanzi: '巴黎', senses: ['Paris'], isProperName: true },
    ['name'],
  ],
  ['a language is a noun', { hanzi: '法语', senses: ['French'], isProperName: true }, ['noun']],
])('%s', (_name, evidence, expected) => {
  expect(inferPartsOfSpeech({ hanzi: '词语', sourceTags: [], ...evidence }, lexicon)).toEqual(
    expected,
  );
});
