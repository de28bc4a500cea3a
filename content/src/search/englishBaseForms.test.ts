import { buildBaseForms } from './englishBaseForms';

const baseForms = buildBaseForms(
  new Set('car care city corn die go good hop hope mouse run see truck woman'.split(' ')),
);

test.each([
  ['cities', 'city'],
  ['women', 'woman'],
  ['mice', 'mouse'],
  ['goes', 'go'],
  ['went', 'go'],
  ['running', 'run'],
  ['seeing', 'see'],
  ['dying', 'die'],
  ['caring', 'care'],
  ['hoping', 'hope'],
  ['hoped', 'hope'],
  ['hopped', 'hop'],
  ['better', 'good'],
  ['lorries', 'truck'],
])('the base form of "%s" is "%s"', (form, expected) => {
  expect(baseForms.get(form)).toEqual([expected]);
});

test('a noun has no comparative', () => {
  expect(baseForms.has('corner')).toBe(false);
});
