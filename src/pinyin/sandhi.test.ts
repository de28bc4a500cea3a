import { getSpokenSyllables, toSpokenReading } from './sandhi';

test.each([
  ['你好', 'ni3hao3', 'ni2hao3'],
  ['展览馆', 'zhan3lan3guan3', 'zhan2lan2guan3'],
  ['我很好', 'wo3 hen3 hao3', 'wo3 hen2 hao3'],
  ['我也很好', 'wo3 ye3 hen3 hao3', 'wo2 ye3 hen2 hao3'],
  ['买水果', 'mai3 shui3guo3', 'mai3 shui2guo3'],
  ['哪儿有', 'na3r5 you3', 'na2r5 you3'],
  ['哪里', 'na3li5', 'na2li5'],
  ['往左拐', 'wang3 zuo3 guai3', 'wang2 zuo2 guai3'],
  ['大一号', 'da4 yi1 hao4', 'da4 yi2 hao4'],
  ['不用', 'bu4yong4', 'bu2yong4'],
  ['不客气', 'bu4 ke4qi5', 'bu2 ke4qi5'],
  ['一定', 'yi1ding4', 'yi2ding4'],
  ['一起', 'yi1qi3', 'yi4qi3'],
  ['一个', 'yi1 ge5', 'yi2 ge5'],
  ['一点儿', 'yi1dian3r5', 'yi4dian3r5'],
  ['一点五', 'yi1 dian3 wu3', 'yi1 dian2 wu3'],
  ['不一定', 'bu4yi1ding4', 'bu4yi2ding4'],
  ['一百一十', 'yi1bai3 yi1shi2', 'yi4bai3 yi1shi2'],
])('%s (%s) is spoken as %s', (hanzi, reading, expected) => {
  expect(toSpokenReading(hanzi, reading)).toBe(expected);
});

test.each([
  ['好，请坐', 'hao3, qing3 zuo4'],
  ['姐姐', 'jie3jie5'],
  ['椅子', 'yi3zi5'],
  ['不好', 'bu4 hao3'],
  ['对不起', 'dui4bu5qi3'],
  ['部队', 'bu4dui4'],
  ['医院', 'yi1yuan4'],
  ['一', 'yi1'],
  ['第一次', 'di4yi1ci4'],
  ['十一个', 'shi2yi1 ge4'],
  ['星期一见', 'xing1qi1yi1 jian4'],
  ['一月', 'yi1yue4'],
  ['地下一层', 'di4xia4 yi1 ceng2'],
])('%s (%s) is spoken as written', (hanzi, reading) => {
  expect(toSpokenReading(hanzi, reading)).toBe(reading);
});

test('the erhua suffix joins the syllable before it', () => {
  expect(getSpokenSyllables('哪儿', 'na3r5')).toMatchObject([
    { hanzi: '哪儿', letters: 'nar', tone: 3 },
  ]);
});

test('儿 read as ér is a syllable of its own', () => {
  expect(getSpokenSyllables('儿子', 'er2zi5')).toHaveLength(2);
});
