import { setActiveDictionary } from '@/src/features/dictionary/dictionaryStore';
import { acquireAudioFocus } from '@/src/features/playback/audioFocus';
import { getDurationMs } from '@/src/features/pronunciation/signal/pcmAudio';
import { decodeWav } from '@/src/features/pronunciation/signal/wav';
import { useSettings } from '@/src/features/settings/settings';
import { hideToast, useToastStore } from '@/src/features/toast/toastStore';
import { createFakeAudioOutput, createFakeEnglishVoice } from '@/test/support/fakeAudio';
import { openDevPack } from '@/test/support/testPacks';

import { createPlayerStore } from './playerStore';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
// No timer ever fires, as on Android with the screen locked.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] });

let audioOutput;
let englishVoice;
let store;

const flushPromises = () => new Promise(setImmediate);
const getPlayer = () => store.getState().player;

async function emitEvent(emitter, event) {
  emitter.emitEvent(event);
  await flushPromises();
}

async function playList(settings = {}, entryIds = ['水:shui3', '茶:cha2', '咖啡:ka1fei1']) {
  useSettings.setState({ speed: 1, playerGapSec: 5, englishAfter: false, ...settings });
  store.getState().openPlaylist({ title: 'Drinks', entryIds });
  await flushPromises();
}

beforeAll(async () => {
  const reader = { readBytes: async (_fileName, { length }) => new Uint8Array(length) };
  setActiveDictionary({ ...(await openDevPack('free')), reader });
});

beforeEach(() => {
  hideToast();
  audioOutput = createFakeAudioOutput();
  englishVoice = createFakeEnglishVoice();
  store = createPlayerStore({ audioOutput, englishVoice });
});

test('three words play to the end with 5 s of silent audio between them', async () => {
  await playList();
  while (getPlayer().status === 'playing') await emitEvent(audioOutput, 'finished');
  const sounds = audioOutput.playedSounds.map(({ format, bytes }) =>
    format === 'wav' ? getDurationMs(decodeWav(bytes)) : 'clip',
  );
  expect(sounds).toEqual(['clip', 5000, 'clip', 5000, 'clip']);
});

test('the speed setting applies to clips and not to gaps', async () => {
  await playList({ speed: 0.75 });
  await emitEvent(audioOutput, 'finished');
  expect(audioOutput.playedSounds.map(({ rate }) => rate)).toEqual([0.75, 1]);
});

test('the lock screen shows the entry until the player closes', async () => {
  await playList();
  expect(audioOutput.nowPlaying).toEqual({ title: '水 · water', artist: 'Drinks' });
  store.getState().closePlayer();
  expect(audioOutput.nowPlaying).toBeNull();
});

test('the first sense is spoken between the clip and the gap', async () => {
  await playList({ englishAfter: true });
  await emitEvent(audioOutput, 'finished');
  await emitEvent(englishVoice, 'finished');
  expect([englishVoice.spokenTexts, getPlayer().step]).toEqual([['water'], 'gap']);
});

test.each([
  ['fails', () => emitEvent(englishVoice, 'failed')],
  ['never starts', () => emitEvent(audioOutput, 'finished')],
])('a voice that %s is reported and not tried again', async (_name, endSpeech) => {
  await playList({ englishAfter: true });
  await emitEvent(audioOutput, 'finished');
  await endSpeech();
  while (getPlayer().status === 'playing') await emitEvent(audioOutput, 'finished');
  expect(useToastStore.getState().toast.message).toMatch('No English voice');
  expect(englishVoice.spokenTexts).toHaveLength(1);
});

test('a call pauses the list and its end resumes it', async () => {
  await playList();
  await emitEvent(audioOutput, 'paused');
  expect(getPlayer().status).toBe('paused');
  await emitEvent(audioOutput, 'resumed');
  expect([getPlayer().status, audioOutput.isSounding]).toEqual(['playing', true]);
});

test('another sound pauses the list and stops its speech', async () => {
  await playList({ englishAfter: true });
  await emitEvent(audioOutput, 'finished');
  acquireAudioFocus({ key: 'other', onFocusLoss() {} });
  expect([getPlayer().status, audioOutput.isSounding]).toEqual(['paused', false]);
  expect(englishVoice.stop).toHaveBeenCalled();
});

test('a missing clip shows "Audio unavailable" and is skipped', async () => {
  await playList({}, ['龘:da2', '茶:cha2']);
  expect(useToastStore.getState().toast.message).toBe('Audio unavailable');
  expect(getPlayer()).toMatchObject({ entryIndex: 1, status: 'playing' });
});
