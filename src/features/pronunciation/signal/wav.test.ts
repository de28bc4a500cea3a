import fc from 'fast-check';

import { decodeWav, encodeWav } from './wav';

function createWav(formatTag, channelCount, bitsPerSample, data) {
  const header = Buffer.from(encodeWav({ samples: new Float32Array(0), sampleRate: 8000 }));
  header.writeUInt16LE(formatTag, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt16LE(bitsPerSample, 34);
  header.writeUInt32LE(data.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(data.buffer)]);
}

test('a round trip keeps the sample rate and 16-bit precision', () => {
  const samplesArbitrary = fc.float32Array({ min: -1, max: 1, noNaN: true });
  fc.assert(
    fc.property(samplesArbitrary, fc.integer({ min: 8000, max: 96_000 }), (samples, sampleRate) => {
      const decoded = decodeWav(encodeWav({ samples, sampleRate }));
      expect(decoded.sampleRate).toBe(sampleRate);
      expect([...decoded.samples]).toEqual([...samples].map((sample) => expect.closeTo(sample, 3)));
    }),
  );
});

test('clips samples beyond full scale', () => {
  const { samples } = decodeWav(
    encodeWav({ samples: Float32Array.of(1.5, -1.5), sampleRate: 8000 }),
  );
  expect([...samples]).toEqual([expect.closeTo(1), expect.closeTo(-1)]);
});

test.each([
  ['8-bit', createWav(1, 1, 8, Uint8Array.of(64))],
  ['24-bit', createWav(1, 1, 24, Uint8Array.of(0, 0, 0xc0))],
  ['32-bit float', createWav(3, 1, 32, Float32Array.of(-0.5))],
  ['stereo', createWav(1, 2, 16, Int16Array.of(-32768, 0))],
])('decodes %s audio', (_name, bytes) => {
  expect([...decodeWav(bytes).samples]).toEqual([-0.5]);
});

test('skips an unknown chunk of odd length', () => {
  const wav = createWav(1, 1, 16, Int16Array.of(16384));
  const bytes = Buffer.concat([
    wav.subarray(0, 36),
    Buffer.from('LIST\x01\0\0\0a\0'),
    wav.subarray(36),
  ]);
  expect([...decodeWav(bytes).samples]).toEqual([0.5]);
});

test.each([
  ['no RIFF/WAVE header', Buffer.from('not audio')],
  ['no "data" chunk', createWav(1, 1, 16, Int16Array.of(0)).subarray(0, 36)],
  ['0 channels', createWav(1, 0, 16, Int16Array.of(0))],
  ['Unsupported WAV encoding', createWav(7, 1, 8, Uint8Array.of(0))],
])('rejects a file with the error "%s"', (message, bytes) => {
  expect(() => decodeWav(bytes)).toThrow(message);
});
