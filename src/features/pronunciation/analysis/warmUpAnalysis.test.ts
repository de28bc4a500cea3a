import { createSyllable } from '@/test/support/fakeAudio';

import { analyzeTake } from './analyzeTake';
import { warmUpAnalysis } from './warmUpAnalysis';

test('the warm-up vowel passes the signal checks, so that the networks run', async () => {
  const { problem } = await warmUpAnalysis();
  expect(['silence', 'noise', 'hum']).not.toContain(problem);
});

test('a warm-up in progress does not change the analysis of a take', async () => {
  const take = {
    audio: createSyllable(2),
    syllables: [{ letters: 'ma', tone: 2 }],
    earlierTakes: [],
  };
  const expected = await analyzeTake(take);
  // Every step exceeds the time slice, so the two analyses alternate.
  let time = 0;
  const nowSpy = jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
  const [actual] = await Promise.all([analyzeTake(take), warmUpAnalysis()]);
  nowSpy.mockRestore();
  expect(actual).toEqual(expected);
});
