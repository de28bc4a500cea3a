import { cleanDefinition } from './cleanDefinition';

test.each([
  ['to lend sth to sb', 'to lend something to someone'],
  ['(Tw) (coll.) scooter', '(Taiwan) (informal) scooter'],
  ['classifier for boats', 'measure word for boats'],
  ['kitten (CL:隻|只[zhi1])', 'kitten'],
  ['fast train (abbr. for 高速鐵路|高速铁路[gao1 su4 tie3 lu4])', 'fast train'],
  ['to study (as in 學習|学习[xue2 xi2])', 'to study (as in 学习)'],
  ['conduct (Taiwan pr. [xing4])', 'conduct'],
  ['to add legs to a snake (idiom); to overdo it', 'to overdo it; to add legs to a snake'],
  ['also pr. [shei2]', ''],
  ['the left half of 說', ''],
])('"%s" becomes "%s"', (definition, expected) => {
  expect(cleanDefinition(definition)).toBe(expected);
});
