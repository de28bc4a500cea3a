import fc from 'fast-check';
import JSZip from 'jszip';

import { sliceStoredFiles } from './sliceStoredFiles';

const filesArbitrary = fc.dictionary(fc.stringMatching(/^[a-z]{1,8}\.pack$/), fc.uint8Array());

function createZip(files) {
  const archive = new JSZip();
  for (const [name, bytes] of Object.entries(files)) archive.file(name, bytes);
  return archive.generateAsync({ type: 'uint8array' });
}

test('returns the files that jszip stored', async () => {
  await fc.assert(
    fc.asyncProperty(filesArbitrary, async (files) => {
      expect(Object.fromEntries(sliceStoredFiles(await createZip(files)))).toEqual(files);
    }),
  );
});

test('a truncated archive gives no more files than the whole one', async () => {
  await fc.assert(
    fc.asyncProperty(filesArbitrary, fc.nat(300), async (files, length) => {
      const archive = (await createZip(files)).subarray(0, length);
      expect(sliceStoredFiles(archive).size).toBeLessThanOrEqual(Object.keys(files).length);
    }),
  );
});
