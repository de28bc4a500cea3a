import fc from 'fast-check';

import { loadEntryDetails } from '@/src/features/dictionary/dictionary';
import { toSpokenReading } from '@/src/pinyin/sandhi';
import { createSeededRandom } from '@/test/support/seededRandom';
import { openDevPack } from '@/test/support/testPacks';

import { createQuestions } from './createQuestions';
import { areConfusable } from './fairness';

let dictionary;
let allIds;

beforeAll(async () => {
  dictionary = await openDevPack('full');
  allIds = [...dictionary.entries.getUnlockedIds()];
});

function createQuiz(
  sourceIds,
  questionCount,
  { questionType = 'zh-en', seed = 1, entries = dictionary.entries } = {},
) {
  return createQuestions(sourceIds, questionCount, {
    entries,
    questionType,
    random: createSeededRandom(seed),
  });
}

const findEntry = (hanzi) => dictionary.entries.findByHanzi(hanzi)[0];
const findIds = (words) => words.split(' ').map((hanzi) => findEntry(hanzi).id);

/** Counts the values that occur in more than one choice. */
function countSharedValues(choices, getValues) {
  const values = choices.flatMap((choice) => [...new Set(getValues(choice))]);
  return values.length - new Set(values).size;
}

test('every question over the full pack has four choices and one defensible answer', () => {
  const sourceArbitrary = fc.tuple(fc.nat(allIds.length - 1), fc.integer({ min: 1, max: 30 }));
  fc.assert(
    // Neighbouring rows share characters, meanings and sounds, so they are the hardest sources.
    fc.property(fc.noBias(sourceArbitrary), fc.nat(), ([start, length], seed) => {
      for (const { answer, choices } of createQuiz(allIds.slice(start, start + length), 10, {
        questionType: 'audio',
        seed,
      })) {
        expect(choices.map((choice) => choice.isPhrase)).toEqual(Array(4).fill(answer.isPhrase));
        expect(choices).toContain(answer);
        expect(
          countSharedValues(choices, ({ senses }) =>
            senses.flatMap((sense) => sense.toLowerCase().split('; ')),
          ),
        ).toBe(0);
        expect(countSharedValues(choices, ({ hanzi }) => [hanzi])).toBe(0);
        expect(
          countSharedValues(choices, ({ hanzi, reading }) => [
            toSpokenReading(hanzi, reading).toLowerCase(),
          ]),
        ).toBe(0);
      }
    }),
  );
});

test('every free entry gets four unlocked choices when it is the only one in its list', async () => {
  const { entries } = await openDevPack('free');
  const choiceCounts = [...entries.getUnlockedIds()].map(
    (id) => createQuiz([id], 5, { entries })[0].choices.filter((choice) => !choice.isLocked).length,
  );
  expect(new Set(choiceCounts)).toEqual(new Set([4]));
});

test.each([
  ['明天', '明日', 'en-zh'],
  ['高兴', '快乐', 'zh-en'],
  ['厕所', '洗手间', 'zh-en'],
  ['害怕', '恐惧', 'zh-en'],
  ['他', '她', 'audio'],
])('%s and %s are confusable in a %s question', (first, second, questionType) => {
  expect(areConfusable(findEntry(first), findEntry(second), questionType)).toBe(true);
});

test('a Taiwan phrase is confusable with its mainland counterpart', async () => {
  const distinguishable = [];
  for (const row of dictionary.catalog.regionalRows.taiwan) {
    const entry = dictionary.entries.getByRow(row);
    const { counterpartId } = await loadEntryDetails(dictionary, entry);
    if (counterpartId && !areConfusable(entry, dictionary.entries.findById(counterpartId), 'en-zh'))
      distinguishable.push(entry.hanzi);
  }
  expect(distinguishable).toEqual([]);
});

test('the question count is capped at the size of the source, with no entry asked twice', () => {
  const sourceIds = findIds('水 茶 猫');
  expect(
    createQuiz(sourceIds, 10)
      .map(({ answer }) => answer.id)
      .sort(),
  ).toEqual([...sourceIds].sort());
});

test('wrong choices come from the source, with like length and part of speech', () => {
  const nounIds = findIds('苹果 机场 护照 医生');
  const question = createQuiz([...nounIds, ...findIds('吃 买 走 听')], 8).find(
    ({ answer }) => answer.hanzi === '苹果',
  );
  expect(question.choices.map(({ id }) => id).sort()).toEqual(nounIds.sort());
});

test('the right answer falls evenly on the four positions', () => {
  const counts = [0, 0, 0, 0];
  for (const { answer, choices } of createQuiz(allIds, 2000)) counts[choices.indexOf(answer)]++;
  expect(counts.filter((count) => Math.abs(count - 500) > 60)).toEqual([]);
});
