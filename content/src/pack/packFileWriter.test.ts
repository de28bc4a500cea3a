import { writeAudioShards } from './packFileWriter';

test('stores identical clips once', () => {
  const { files } = writeAudioShards([Buffer.from('ma'), Buffer.from('ni'), Buffer.from('ma')]);
  expect(files.get('audio-00.pack').toString()).toBe('mani');
});

describe('with 11 MB of clips', () => {
  const clips = Array.from({ length: 220 }, (_, index) => Buffer.alloc(50_000, index));
  const shards = writeAudioShards(clips);

  test('every shard has 2 to 3 MB', () => {
    expect([...shards.files.values()].map((bytes) => bytes.length)).toEqual(
      Array(5).fill(2_200_000),
    );
  });

  test("a clip's range holds the clip", () => {
    for (const clip of clips) {
      const { file, offset, length } = shards.getRange(clip);
      expect(clip.equals(shards.files.get(file).subarray(offset, offset + length))).toBe(true);
    }
  });
});
