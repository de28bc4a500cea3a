import { getSpokenSyllables } from '@/src/pinyin/sandhi';

import { acceptSandhiVariants } from './acceptSandhiVariants';

test.each([
  ['我很好', 'wo3 hen3 hao3', 2, 'match'],
  ['我很好', 'wo3 hen3 hao3', 4, 'differentTone'],
  ['你好', 'ni3hao3', 3, 'differentTone'],
])(
  'the first syllable of %s (%s) heard as tone %i is a %s',
  (hanzi, reading, heardTone, expected) => {
    const [verdict] = acceptSandhiVariants(getSpokenSyllables(hanzi, reading), [
      { kind: 'differentTone', heardTone },
    ]);
    expect(verdict.kind).toBe(expected);
  },
);
