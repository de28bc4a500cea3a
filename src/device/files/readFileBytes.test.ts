import { readFileBytes } from './readFileBytes';

jest.mock('expo-file-system', () => ({ FileMode: { ReadOnly: 'r' } }));

function createFile(content) {
  const handle = {
    offset: 0,
    readBytes(length) {
      const chunk = content.subarray(handle.offset, handle.offset + length);
      handle.offset += chunk.length;
      return chunk;
    },
    close() {},
  };
  return { size: content.length, open: () => handle };
}

test('a file of several chunks is read whole', async () => {
  const content = Buffer.alloc(2_500_000, 'abcdefg');
  expect(content.equals(await readFileBytes(createFile(content)))).toBe(true);
});

test.each([
  [{ offset: 1, length: 2 }, [2, 3]],
  [{ offset: 3, length: 5 }, [4]],
  [{ offset: 9, length: 5 }, []],
])('range %j returns the bytes that exist', async (range, expectedBytes) => {
  const bytes = await readFileBytes(createFile(Uint8Array.of(1, 2, 3, 4)), range);
  expect([...bytes]).toEqual(expectedBytes);
});
