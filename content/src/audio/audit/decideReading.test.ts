import { parseReading } from '@/src/pinyin/reading';

import { decideReading } from './decideReading';

function createVerdict(expectedTone, heardTone) {
  if (expectedTone === 5) return { kind: 'ungraded' };
  if (heardTone === null) return { kind: 'unsure' };
  return heardTone === expectedTone ? { kind: 'match' } : { kind: 'differentTone', heardTone };
}

/** `heardTones` has null where the judge is unsure. */
function decideFromTones(sharesByReading, heardTones) {
  const candidates = Object.entries(sharesByReading).map(([reading, readingShare]) => {
    const syllables = parseReading(reading);
    const verdicts = syllables.map(({ tone }, index) => createVerdict(tone, heardTones[index]));
    return { reading, readingShare, syllables, verdicts };
  });
  return decideReading(candidates);
}

test('selects the only reading that the tones allow, even if it is not the main one', () => {
  expect(decideFromTones({ jiao4hui4: 'main', jiao1hui4: 'common' }, [1, 4])).toEqual({
    reading: 'jiao1hui4',
    evidence: 'pitch',
  });
});

test('selects a neutral tone when a low syllable excludes a first tone', () => {
  expect(decideFromTones({ di4fang5: 'main', di4fang1: 'common' }, [4, 3])?.reading).toBe(
    'di4fang5',
  );
});

test('excludes a neutral tone when the syllable is high and level', () => {
  expect(decideFromTones({ di4fang5: 'main', di4fang1: 'common' }, [4, 1])?.reading).toBe(
    'di4fang1',
  );
});

test('selects the main reading of a word by rule when the other is rare', () => {
  expect(decideFromTones({ gao4su5: 'main', gao4su4: 'rare' }, [4, null])).toEqual({
    reading: 'gao4su5',
    evidence: 'rule',
  });
});

test.each([
  ['two common readings have the same tones', { tong2hang2: 'main', tong2xing2: 'common' }, [2, 2]],
  ['a character has two readings in one tone', { xue4: 'main', xie4: 'rare' }, [4]],
  ['the judge is unsure', { zhi3: 'main', zhi1: 'common' }, [null]],
  ['a rare reading has another full tone', { jin3liang4: 'main', jin4liang4: 'rare' }, [null, 4]],
  ['the tones fit no reading', { zhi3: 'main', zhi1: 'common' }, [4]],
  ['the tones fit only a rare reading', { hao3chi1: 'main', hao4chi1: 'rare' }, [4, 1]],
])('decides nothing when %s', (_reason, sharesByReading, heardTones) => {
  expect(decideFromTones(sharesByReading, heardTones)).toBeNull();
});
