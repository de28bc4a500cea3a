import { createFakeMicrophone, createSilence, createSyllable } from '@/test/support/fakeAudio';

import { captureTake } from './captureTake';
import { getDurationMs } from '../signal/pcmAudio';

jest.useFakeTimers();

let microphone;
let onChunk;
let capture;

beforeEach(() => {
  microphone = createFakeMicrophone();
  onChunk = jest.fn();
  capture = captureTake(microphone, onChunk);
});

function releaseAfter(audio) {
  microphone.emitAudio(audio);
  capture.finish();
  microphone.emitAudio(createSilence(0.1));
}

test('speech is returned without the silence around it', async () => {
  releaseAfter(createSyllable(1));
  const durationMs = getDurationMs((await capture.result).audio);
  expect(durationMs).toBeGreaterThan(450);
  expect(durationMs).toBeLessThan(900);
});

test('recording stops by itself at 10 s', async () => {
  microphone.emitAudio(createSilence(12, 44_100));
  await capture.result;
  expect(onChunk.mock.lastCall[1]).toBe(10_000);
});

test.each([
  ['a brief tap', 'tooShort', () => releaseAfter(createSilence(0.1))],
  ['a silent take', 'silence', () => releaseAfter(createSilence(2))],
  ['leaving the screen', 'interrupted', () => capture.cancel()],
  ['a call that stops the samples', 'interrupted', () => jest.advanceTimersByTimeAsync(2000)],
])('%s ends as %s with the microphone closed', async (_name, failure, endCapture) => {
  await endCapture();
  expect(await capture.result).toEqual({ failure });
  expect(microphone.isOpen).toBe(false);
});

test('a take is kept when closing the microphone fails', async () => {
  const { openStream } = microphone;
  microphone.openStream = async (listener) => {
    await openStream(listener);
    return { close: () => Promise.reject(new Error('The audio session is busy')) };
  };
  capture = captureTake(microphone, onChunk);
  releaseAfter(createSyllable(1));
  expect(await capture.result).toHaveProperty('audio');
});

test('a microphone that cannot be opened is reported', async () => {
  const { result } = captureTake({ openStream: () => Promise.reject(new Error('Busy')) }, onChunk);
  expect(await result).toEqual({ failure: 'microphoneUnavailable' });
});
