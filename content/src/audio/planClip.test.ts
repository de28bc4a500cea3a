import { createRecording } from '@/test/support/content/packFixtures';

import { planClip } from './planClip';
import { createRecordingIndex } from './recordingIndex';

const READINGS = {
  你: ['ni3'],
  泥: ['ni2'],
  我: ['wo3'],
  窝: ['wo1'],
  水: ['shui3'],
  茶: ['cha2'],
  药: ['yao4'],
  买: ['mai3'],
  妈: ['ma1'],
  站: ['zhan4'],
  火: ['huo3'],
  用: ['yong4'],
  只: ['zhi1', 'zhi3'],
  薄: ['bao2', 'bo2', 'bo4'],
  吗: ['ma5', 'ma2'],
  了: ['le5', 'liao3'],
  你好: ['ni3hao3'],
  东西: ['dong1xi5', 'dong1xi1'],
  火车: ['huo3che1'],
  可以: ['ke3yi3'],
  大学: ['da4xue2'],
};
const SYLLABLES =
  'ni hao wo shui cha yao mai ma zhi bao bo dong xi huo che zhan ke yi da xue sheng bu yong le huan na er';

const syllableRecordings = SYLLABLES.split(' ').flatMap((letters) =>
  [1, 2, 3, 4].map((tone) => createRecording('Syllables', 4, { pinyin: letters + tone })),
);

function createWords(speaker, rank, texts) {
  return texts.split(' ').map((text) => createRecording(speaker, rank, { text }));
}

/** Plans an entry from `recordings` and the syllables, and returns its kind and file names. */
function planFiles(hanzi, reading, recordings = []) {
  const getReadings = (text) => (READINGS[text] ?? []).map((known) => ({ reading: known }));
  const index = createRecordingIndex([...syllableRecordings, ...recordings], getReadings);
  const { kind, pieces } = planClip(index, { hanzi, reading });
  const files = pieces.flatMap((piece) => [piece.recording, piece.erhuaRecording ?? []].flat());
  return `${kind}: ${files.map(({ file }) => file.slice(1)).join(' ')}`;
}

describe('whole clips', () => {
  test('use the speaker with the lowest rank', () => {
    const recordings = [...createWords('Second', 2, '你好'), ...createWords('First', 1, '你好')];
    expect(planFiles('你好！', 'ni3hao3!', recordings)).toBe('whole: First/你好');
  });

  test('use the word clip of a character with one reading', () => {
    expect(planFiles('水', 'shui3', createWords('First', 1, '水'))).toBe('whole: First/水');
  });

  test.each([
    ['只', 'zhi1'],
    ['只', 'zhi3'],
    ['薄', 'bao2'],
  ])('use the syllable for %s %s, which has several readings', (hanzi, reading) => {
    expect(planFiles(hanzi, reading, createWords('First', 1, hanzi))).toBe(
      `whole: Syllables/${reading}`,
    );
  });

  test('prefer the syllable to a character whose reading was decided', () => {
    const recording = createRecording('First', 1, { text: '只', decidedReading: 'zhi1' });
    expect(planFiles('只', 'zhi1', [recording])).toBe('whole: Syllables/zhi1');
  });

  test('use a decided neutral reading, which has no syllable clip', () => {
    const recording = createRecording('First', 1, { text: '吗', decidedReading: 'ma5' });
    expect(planFiles('吗', 'ma5', [recording])).toBe('whole: First/吗');
  });

  test('use a homophone for a character whose syllable has no clip', () => {
    const recording = createRecording('First', 1, { text: '贵', pinyin: 'gui4' });
    expect(planFiles('柜', 'gui4', [recording])).toBe('whole: First/贵');
  });

  test('never use a word whose reading is undecided', () => {
    expect(planFiles('东西', 'dong1xi5', createWords('First', 1, '东西'))).toMatch(/^joined/);
  });

  test('use a decided word for that reading only', () => {
    const recordings = [createRecording('First', 1, { text: '东西', decidedReading: 'dong1xi5' })];
    expect(planFiles('东西', 'dong1xi5', recordings)).toBe('whole: First/东西');
    expect(planFiles('东西', 'dong1xi1', recordings)).toBe('joined: Syllables/dong1 Syllables/xi1');
  });

  test('exclude a syllable that has to be reshaped', () => {
    expect(planFiles('了', 'le5', createWords('First', 1, '了'))).toBe('joined: Syllables/le1');
  });

  test.each([
    ['whole', 'the tones as spoken', 'ni2 xi3 huan5 cha2 ma5'],
    ['whole', 'a full tone on an unstressed syllable', 'ni2 xi3 huan1 cha2 ma5'],
    ['whole', 'another phrasing of third tones', 'ni3 xi3 huan5 cha2 ma5'],
    ['joined', 'a southern initial', 'ni2 xi3 huan5 ca2 ma5'],
    ['joined', 'a wrong tone', 'ni2 xi3 huan5 cha1 ma5'],
    ['joined', 'a full tone on a particle', 'ni2 xi3 huan5 cha2 ma1'],
  ])('a sentence is %s when its transcript has %s', (expectedKind, _difference, pinyin) => {
    const sentence = createRecording('Corpus', 7, { kind: 'sentence', text: '你喜欢茶吗', pinyin });
    expect(planFiles('你喜欢茶吗？', 'ni3 xi3huan5 cha2 ma5?', [sentence])).toMatch(
      `${expectedKind}:`,
    );
  });
});

describe('joined clips', () => {
  test('use the longest pieces', () => {
    expect(planFiles('火车站', 'huo3che1zhan4', createWords('First', 1, '火 火车 站'))).toBe(
      'joined: First/火车 First/站',
    );
  });

  test('use a homophone to stay in one voice', () => {
    expect(planFiles('我要茶', 'wo3 yao4 cha2', createWords('First', 1, '我 药 茶'))).toBe(
      'joined: First/我 First/药 First/茶',
    );
  });

  test('prefer one voice to a longer piece in another voice', () => {
    expect(planFiles('火车站', 'huo3che1zhan4', createWords('Second', 2, '火车'))).toBe(
      'joined: Syllables/huo3 Syllables/che1 Syllables/zhan4',
    );
  });

  test('say 不用 as bú yòng', () => {
    expect(planFiles('不用', 'bu4yong4')).toBe('joined: Syllables/bu2 Syllables/yong4');
  });

  test('make a raised third tone from a level tone of the same speaker', () => {
    expect(planFiles('我买茶', 'wo3 mai3 cha2', createWords('First', 1, '我 窝 买 茶'))).toBe(
      'joined: First/窝 First/买 First/茶',
    );
  });

  test('skip a word whose last tone changes before the next word', () => {
    expect(planFiles('可以买', 'ke3yi3 mai3', createWords('First', 1, '可以 买'))).toBe(
      'joined: Syllables/ke2 Syllables/yi2 Syllables/mai3',
    );
  });

  test('skip a word that straddles a word boundary', () => {
    const recordings = createWords('Syllables', 4, '大学');
    expect(planFiles('大学生', 'da4xue2sheng1', recordings)).toContain('大学');
    expect(planFiles('大学生', 'da4 xue2sheng1', recordings)).not.toContain('大学');
  });

  test('make an erhua syllable from the plain syllable and er', () => {
    expect(planFiles('哪儿', 'na3r5')).toBe('joined: Syllables/na3 Syllables/er3');
  });

  test('fail on a syllable that has no recording', () => {
    expect(() => planFiles('猫', 'mao1')).toThrow('No recordings cover every syllable of 猫');
  });
});
