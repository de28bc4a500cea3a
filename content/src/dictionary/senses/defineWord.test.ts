import { defineWord } from './defineWord';
import { resolveSenses } from './resolveSenses';
import { indexRecords } from '../cedict/loadCedict';

const createRecord = (simplified, pinyin, english, traditional = simplified) => ({
  simplified,
  traditional,
  pinyin,
  english,
  classifiers: [],
});

/** Defines the headword of the first record. */
function defineRecords(...records) {
  const cedict = indexRecords(records);
  const hanzi = records[0].simplified;
  return defineWord(hanzi, resolveSenses(cedict, cedict.get(hanzi)), {});
}

test('replaces an erhua pointer with the meaning of its target', () => {
  const { senses } = defineRecords(
    createRecord('盖儿', 'gai4 r5', ['erhua variant of 蓋|盖[gai4]']),
    createRecord('盖', 'gai4', ['lid']),
  );
  expect(senses).toEqual(['lid']);
});

test('glosses a character that occurs in one word as a bound form', () => {
  const definition = defineRecords(
    createRecord('葡', 'pu2', ['used in 葡萄[pu2 tao5]']),
    createRecord('葡萄', 'pu2 tao5', ['grape']),
  );
  expect(definition).toMatchObject({ senses: ['grape (in 葡萄)'], isBoundForm: true });
});

test('terminates on circular pointers', () => {
  const { senses } = defineRecords(
    createRecord('甲', 'jia3', ['see 乙[yi3]']),
    createRecord('乙', 'yi3', ['see 甲[jia3]']),
  );
  expect(senses).toEqual([]);
});

test('orders literary senses and surnames after the everyday sense', () => {
  const { senses } = defineRecords(
    createRecord('牛', 'Niu2', ['surname Niu']),
    createRecord('牛', 'niu2', ['(literary) a star', 'cow']),
  );
  expect(senses).toEqual(['cow', '(literary) a star', 'surname Niu']);
});

test.each([
  ['slang', ['duck', '(slang) gigolo']],
  ['crude wording', ['small bird', '(fig.) penis']],
  ['a Latin name', ['camphor tree (plant)', 'Cinnamomum camphora']],
  ['a bare label', ['state', '(bound form)']],
  ['an unspecified name', ['Fen River (in Shanxi)', 'name of a river']],
  ['a rewording', ['plain silk', 'silk (cloth), plain']],
  ['a verb phrase without "to"', ['to be used to', 'used to']],
  ['an elaboration', ['qigong', 'qigong, a system of breathing']],
])('omits %s as a later sense', (_description, definitions) => {
  expect(defineRecords(createRecord('甲', 'jia3', definitions)).senses).toEqual([definitions[0]]);
});

test('keeps a later sense that shares one word with the first', () => {
  const definitions = ['rice (grain)', 'rice wine'];
  expect(defineRecords(createRecord('甲', 'jia3', definitions)).senses).toEqual(definitions);
});

test('removes a qualifier together with its repeated gloss', () => {
  const { senses } = defineRecords(
    createRecord('球拍', 'qiu2 pai1', ['(tennis, badminton etc) racket; (cricket) bat']),
  );
  expect(senses[1]).toBe('(cricket) bat');
});

test('starts with the traditional spelling that more words use', () => {
  const { senses } = defineRecords(
    createRecord('后', 'hou4', ['queen; empress']),
    createRecord('后', 'hou4', ['after'], '後'),
    createRecord('后来', 'hou4 lai2', ['later'], '後來'),
  );
  expect(senses).toEqual(['after', 'queen; empress']);
});

test('moves the glosses that exceed 40 characters to the second sense', () => {
  const { senses } = defineRecords(
    createRecord('考察', 'kao3 cha2', ['to inspect; to study; to make an on-site investigation']),
  );
  expect(senses).toEqual(['to inspect; to study', 'to make an on-site investigation']);
});

test('starts an idiom with its figurative meaning', () => {
  const { senses } = defineRecords(
    createRecord('画蛇添足', 'hua4 she2 tian1 zu2', [
      'lit. to give a snake feet',
      'fig. to overdo it',
    ]),
  );
  expect(senses[0]).toBe('to overdo it');
});
