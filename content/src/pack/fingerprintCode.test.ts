import path from 'node:path';

import { createTemporaryDirectory, writeFiles } from '@/test/support/content/packFixtures';

import { fingerprintCode } from './fingerprintCode';

function fingerprintWithImport(importedSource) {
  const directory = createTemporaryDirectory();
  writeFiles(directory, { 'entry.ts': "export * from './gain';", 'gain.ts': importedSource });
  return fingerprintCode(path.join(directory, 'entry.ts'));
}

test('changes when an imported module changes', async () => {
  expect(await fingerprintWithImport('export const gain = 1;')).not.toBe(
    await fingerprintWithImport('export const gain = 2;'),
  );
});

test('ignores comments and types', async () => {
  expect(await fingerprintWithImport('export const gain = 1;')).toBe(
    await fingerprintWithImport('/** In dB. */ export const gain: number = 1;'),
  );
});
