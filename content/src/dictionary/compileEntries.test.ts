import { indexRecords } from './cedict/loadCedict';
import { compileEntries } from './compileDictionary';

const cedict = indexRecords([
  {
    simplified: '谢谢',
    traditional: '謝謝',
    pinyin: 'xie4 xie5',
    english: ['to thank', 'thanks'],
    classifiers: [],
  },
]);
const word = { hanzi: '谢谢', reading: 'xie4xie5' };
const phrase = {
  ...word,
  section: 'Thanks',
  tier: 'free',
  english: ['Thank you', 'Thanks'],
  glosses: ['thanks'],
  replies: [],
};

function compileTables(overrides, sentencePairs) {
  const tables = {
    headwords: [{ ...word, hsk2: 1, source_pos: [], frequency: 5.5 }],
    extraWords: [],
    supplementaryWords: [],
    publisherWords: [],
    freeWords: [],
    readingShares: [],
    reviews: [],
    senseCorrections: [],
    readingCorrections: [],
    readingErrata: [],
    usageNotes: [],
    wordTiles: [],
    measureWords: [],
    measureWordGlosses: [],
    approvedSentences: [],
    componentGlosses: [],
    examples: [],
    supplementaryExamples: [],
    categories: [],
    ...overrides,
  };
  return compileEntries(tables, cedict, sentencePairs);
}

const compileWithPhrase = (overrides) =>
  compileTables({ categories: [{ id: 'basics', phrases: [{ ...phrase, ...overrides }] }] });

describe('corrections', () => {
  test('a sense correction replaces the later senses', () => {
    const [entry] = compileTables({ senseCorrections: [{ ...word, later_senses: ['cheers'] }] });
    expect(entry.senses).toEqual(['to thank', 'cheers']);
  });

  test('a corrected sense that resembles the first one is kept', () => {
    const senseCorrections = [{ ...word, later_senses: ['to thank (formally)'] }];
    expect(compileTables({ senseCorrections })[0].senses).toContain('to thank (formally)');
  });

  test('a measure word row sets the measure words', () => {
    const measureWord = { hanzi: '声', reading: 'sheng1' };
    const [entry] = compileTables({ measureWords: [{ ...word, measure_words: [measureWord] }] });
    expect(entry.details.measureWords).toMatchObject([measureWord]);
  });

  test('a corrected reading keeps the senses of the original one', () => {
    const [entry] = compileTables({
      headwords: [{ hanzi: '谢谢', reading: 'xie4xie4', source_pos: [], frequency: 5.5 }],
      readingCorrections: [{ ...word, corrected_reading: 'xie4xie4' }],
    });
    expect(entry.senses).toEqual(['to thank', 'thanks']);
  });

  test('an erratum changes the reading and keeps the id', () => {
    const [entry] = compileTables({ readingErrata: [{ ...word, corrected_reading: 'xie4xie4' }] });
    expect(entry).toMatchObject({ id: '谢谢:xie4xie5', reading: 'xie4xie4' });
  });

  test('an erratum for an unknown entry fails', () => {
    expect(() => compileTables({ readingErrata: [{ hanzi: '谢', reading: 'xie4' }] })).toThrow(
      '谢:xie4: listed in reading-errata.tsv',
    );
  });

  test('a sense correction for an unknown word fails', () => {
    expect(() =>
      compileTables({ senseCorrections: [{ hanzi: '谢', reading: 'xie4', later_senses: [] }] }),
    ).toThrow('谢:xie4: listed in sense-corrections.tsv');
  });

  test.each([
    ['11-12', 1],
    ['11-1', 0],
  ])('approving Tatoeba id %s gives %i examples of sentence 11-12', (approvedId, expectedCount) => {
    const [entry] = compileTables(
      { approvedSentences: [{ ...word, sentence_ids: [approvedId] }] },
      [
        {
          id: '11-12',
          chinese: '谢谢，谢谢！',
          english: 'Thanks!',
          credit: 'Tatoeba #11 (a) & #12 (b)',
        },
      ],
    );
    expect(entry.details.examples).toHaveLength(expectedCount);
  });
});

describe('word reviews', () => {
  test('a first sense is not repeated among the other senses', () => {
    const [entry] = compileTables({ reviews: [{ ...word, pos: [], first_sense: 'thanks' }] });
    expect(entry.senses).toEqual(['thanks', 'to thank']);
  });

  test('an empty cell keeps the computed value', () => {
    const [entry] = compileTables({ reviews: [{ ...word, pos: ['expression'] }] });
    expect(entry).toMatchObject({ pos: 'expression', senses: ['to thank', 'thanks'] });
  });

  test('a row for an unknown word fails', () => {
    expect(() =>
      compileTables({ reviews: [{ hanzi: '谢谢', reading: 'xie4xie4', pos: [] }] }),
    ).toThrow('谢谢:xie4xie4: listed in word-reviews');
  });

  test('a repeated row fails', () => {
    const review = { ...word, pos: [] };
    expect(() => compileTables({ reviews: [review, review] })).toThrow(
      '谢谢:xie4xie5: repeated id',
    );
  });
});

describe('publisher words', () => {
  test('replace the senses of CC-CEDICT and of a review', () => {
    const [entry] = compileTables({
      publisherWords: [{ ...word, pos: ['verb'], senses: ['to express gratitude'] }],
      reviews: [{ ...word, pos: ['expression'], first_sense: 'thanks' }],
    });
    expect(entry).toMatchObject({ pos: 'verb', senses: ['to express gratitude'] });
  });

  test('add an entry that no other table lists', () => {
    const entries = compileTables({
      publisherWords: [{ hanzi: '多谢', reading: 'duo1xie4', pos: [], senses: ['many thanks'] }],
    });
    expect(entries.map((entry) => entry.id)).toContain('多谢:duo1xie4');
  });
});

describe('phrases', () => {
  test('a phrase with the id of a word is one entry', () => {
    expect(compileWithPhrase({})).toMatchObject([
      {
        isPhrase: true,
        senses: ['Thank you', 'Thanks', 'to thank'],
        frequency: 5.5,
        details: { hsk2Level: 1 },
      },
    ]);
  });

  test('the reading mirrors the punctuation in ASCII', () => {
    const entries = compileWithPhrase({
      hanzi: '好， 谢谢！',
      reading: 'hao3 xie4xie5',
      glosses: ['OK', 'thanks'],
    });
    expect(entries[0]).toMatchObject({ hanzi: '好，谢谢！', reading: 'hao3, xie4xie5!' });
  });

  test('a reply that is not a phrase fails', () => {
    expect(() => compileWithPhrase({ replies: ['不客气'] })).toThrow(
      '谢谢:xie4xie5: dangling link',
    );
  });
});

test('an example for an unknown word fails', () => {
  const example = {
    word: '好',
    word_reading: 'hao3',
    hanzi: '好。',
    reading: 'hao3',
    english: 'OK.',
  };
  expect(() => compileTables({ examples: [example] })).toThrow(
    '好:hao3: listed in an example table',
  );
});
