import fc from 'fast-check';

/** Returns a repeatable stand-in for `Math.random`. */
export function createSeededRandom(seed) {
  const [integers] = fc.sample(
    fc.noBias(fc.infiniteStream(fc.nat(2 ** 30 - 1), { noHistory: true })),
    { seed, numRuns: 1 },
  );
  return () => integers.next().value / 2 ** 30;
}
