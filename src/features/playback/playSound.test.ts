import { hideToast, useToastStore } from '@/src/features/toast/toastStore';
import { createFakeAudioOutput } from '@/test/support/fakeAudio';

import { playSound } from './playSound';

const createRequest = (key) => ({
  key,
  rate: 1,
  loadSound: async () => ({ bytes: key, format: 'mp3' }),
});
const flushPromises = () => new Promise(setImmediate);

beforeEach(() => hideToast());

test('a new sound interrupts the current one', async () => {
  const output = createFakeAudioOutput();
  const firstResult = playSound(output, createRequest('first'));
  await flushPromises();
  playSound(output, createRequest('second'));
  expect(await firstResult).toBe('interrupted');
});

test('a sound that is replaced while it loads never plays', async () => {
  const output = createFakeAudioOutput();
  playSound(output, createRequest('first'));
  playSound(output, createRequest('second'));
  await flushPromises();
  expect(output.playedSounds).toMatchObject([{ bytes: 'second' }]);
});

test('a missing clip shows "Audio unavailable"', async () => {
  await playSound(createFakeAudioOutput(), {
    key: 'missing',
    rate: 1,
    loadSound: () => Promise.reject(new Error('ENOENT')),
  });
  expect(useToastStore.getState().toast.message).toBe('Audio unavailable');
});

test('a sound that the system pauses counts as interrupted', async () => {
  const output = createFakeAudioOutput();
  const result = playSound(output, createRequest('first'));
  await flushPromises();
  output.emitEvent('paused');
  expect(await result).toBe('interrupted');
});

test('a sound that the system resumes is released when it finishes', async () => {
  const output = createFakeAudioOutput();
  playSound(output, createRequest('first'));
  await flushPromises();
  for (const event of ['paused', 'resumed', 'finished']) output.emitEvent(event);
  expect(output.isSounding).toBe(false);
});
