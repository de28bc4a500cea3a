import type { PcmAudio } from './pcmAudio';

const HEADER_BYTES = 44;
const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;
const FORMAT_CHUNK_BYTES = 16;
const EXTENSIBLE_FORMAT_CHUNK_BYTES = 40;
const INT16_MAX = 0x7fff;

type SampleReader = (data: DataView, offset: number) => number;

/** Sample readers by format tag, then by bits per sample. */
const SAMPLE_READERS: Record<number, Record<number, SampleReader>> = {
  [FORMAT_PCM]: {
    8: (data, offset) => (data.getUint8(offset) - 128) / 128,
    16: (data, offset) => data.getInt16(offset, true) / 2 ** 15,
    24: (data, offset) =>
      ((data.getInt8(offset + 2) << 16) | data.getUint16(offset, true)) / 2 ** 23,
    32: (data, offset) => data.getInt32(offset, true) / 2 ** 31,
  },
  [FORMAT_FLOAT]: {
    32: (data, offset) => data.getFloat32(offset, true),
    64: (data, offset) => data.getFloat64(offset, true),
  },
};

/** Encodes `audio` as a mono 16-bit PCM WAV file. Samples beyond full scale are clipped. */
export function encodeWav({ samples, sampleRate }: PcmAudio): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * 2);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) =>
    bytes.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );
  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  header.setUint32(16, FORMAT_CHUNK_BYTES, true);
  header.setUint16(20, FORMAT_PCM, true);
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * 2, true); // Bytes per second
  header.setUint16(32, 2, true); // Bytes per frame
  header.setUint16(34, 16, true); // Bits per sample
  writeTag(36, 'data');
  header.setUint32(40, samples.length * 2, true);

  // Int16Array has the CPU's byte order, which is little-endian on every supported platform.
  const data = new Int16Array(bytes.buffer, HEADER_BYTES);
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index]!;
    data[index] = sample > 1 ? INT16_MAX : sample < -1 ? -INT16_MAX : sample * INT16_MAX;
  }
  return bytes;
}

function readTag(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function findChunk(bytes: Uint8Array, tag: string): DataView {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 12;
  while (offset + 8 <= bytes.length) {
    const start = offset + 8;
    // A streamed file declares a placeholder size that runs past its end.
    const size = Math.min(file.getUint32(offset + 4, true), bytes.length - start);
    if (readTag(bytes, offset) === tag) {
      return new DataView(bytes.buffer, bytes.byteOffset + start, size);
    }
    offset = start + size + (size % 2);
  }
  throw new Error(`Invalid WAV file: no "${tag}" chunk.`);
}

function readFormat(chunk: DataView) {
  if (chunk.byteLength < FORMAT_CHUNK_BYTES) {
    throw new Error(`Invalid WAV file: the "fmt " chunk has only ${chunk.byteLength} bytes.`);
  }
  const isExtensible =
    chunk.getUint16(0, true) === FORMAT_EXTENSIBLE &&
    chunk.byteLength >= EXTENSIBLE_FORMAT_CHUNK_BYTES;
  const formatTag = chunk.getUint16(isExtensible ? 24 : 0, true);
  const channelCount = chunk.getUint16(2, true);
  const sampleRate = chunk.getUint32(4, true);
  const bitsPerSample = chunk.getUint16(14, true);
  if (channelCount === 0 || sampleRate === 0) {
    throw new Error(`Invalid WAV file: ${channelCount} channels at ${sampleRate} Hz.`);
  }
  const readSample = SAMPLE_READERS[formatTag]?.[bitsPerSample];
  if (!readSample) {
    throw new Error(`Unsupported WAV encoding: format tag ${formatTag}, ${bitsPerSample} bits.`);
  }
  return { channelCount, sampleRate, bytesPerSample: bitsPerSample / 8, readSample };
}

/** Decodes an integer or floating-point PCM WAV file and mixes its channels down to mono. */
export function decodeWav(bytes: Uint8Array): PcmAudio {
  if (readTag(bytes, 0) !== 'RIFF' || readTag(bytes, 8) !== 'WAVE') {
    throw new Error('Invalid WAV file: no RIFF/WAVE header.');
  }
  const { channelCount, sampleRate, bytesPerSample, readSample } = readFormat(
    findChunk(bytes, 'fmt '),
  );
  const data = findChunk(bytes, 'data');
  const samples = new Float32Array(Math.floor(data.byteLength / bytesPerSample / channelCount));
  for (let index = 0; index < samples.length; index++) {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel++) {
      sum += readSample(data, (index * channelCount + channel) * bytesPerSample);
    }
    samples[index] = sum / channelCount;
  }
  return { samples, sampleRate };
}
