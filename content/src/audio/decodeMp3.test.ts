import { synthesizeVowel } from '@/test/support/content/packFixtures';

import { decodeMp3 } from './decodeMp3';
import { encodeMp3 } from './encodeMp3';
import { hashBytes } from '../sources/fingerprint';

test('returns the same samples regardless of earlier and concurrent calls', async () => {
  const bytes = await encodeMp3(synthesizeVowel([220]));
  const results = await Promise.all(Array.from({ length: 40 }, () => decodeMp3(bytes)));
  const hashes = results.map(({ samples }) => hashBytes(new Uint8Array(samples.buffer)));
  expect(new Set(hashes).size).toBe(1);
});
