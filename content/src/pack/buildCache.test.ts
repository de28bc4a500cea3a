import { createTemporaryDirectory } from '@/test/support/content/packFixtures';

import { getCachedResult } from './buildCache';

async function cacheFirstResult() {
  const key = { directory: createTemporaryDirectory(), name: 'index', fingerprint: 'a' };
  await getCachedResult(key, async () => 'first');
  return key;
}

test('returns the cached result for the same fingerprint', async () => {
  const key = await cacheFirstResult();
  expect(await getCachedResult(key, async () => 'second')).toBe('first');
});

test('recomputes the result for another fingerprint', async () => {
  const key = await cacheFirstResult();
  expect(await getCachedResult({ ...key, fingerprint: 'b' }, async () => 'second')).toBe('second');
});

test('keeps a separate result for each name', async () => {
  const key = await cacheFirstResult();
  expect(await getCachedResult({ ...key, name: 'plan' }, async () => 'second')).toBe('second');
});
