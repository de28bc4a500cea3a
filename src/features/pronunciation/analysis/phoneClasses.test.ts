import { getSyllablePhones } from './phoneClasses';

test.each([
  ['ma', 'nasal', 'aaa'],
  ['zhuang', 'affricate', 'uan'],
  ['shi', 'sibilant', 'eee'],
  ['you', null, 'ieu'],
  ['gui', 'stop', 'uei'],
  ['lüe', 'liquid', 'iee'],
  ['tian', 'aspirate', 'ien'],
  ['wanr', null, 'uae'],
  ['er', null, 'eee'],
])('%s has the initial %s and the final %s', (letters, initial, [head, nucleus, tail]) => {
  expect(getSyllablePhones(letters)).toEqual({
    initial,
    final: [`head-${head}`, `nucleus-${nucleus}`, `tail-${tail}`],
  });
});
