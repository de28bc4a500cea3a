import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudioOutput } from './audioOutput';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, create() {}, write() {} })),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    replace: jest.fn(),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
  })),
}));

const SOUND = { bytes: new Uint8Array(4), format: 'mp3' };
const PLAYING = { playing: true, currentTime: 0.2, duration: 1 };

beforeEach(() => jest.clearAllMocks());

function collectEvents(statuses) {
  const events = [];
  createAudioOutput().play(SOUND, 1, (event) => events.push(event));
  const [, emitStatus] = createAudioPlayer.mock.results[0].value.addListener.mock.lastCall;
  statuses.forEach((status) => emitStatus(status));
  return events;
}

test('audio plays with the mute switch on and with the screen locked', () => {
  createAudioOutput();
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('slow playback keeps the pitch', () => {
  createAudioOutput().play(SOUND, 0.75, () => {});
  expect(createAudioPlayer.mock.results[0].value.setPlaybackRate).toHaveBeenCalledWith(
    0.75,
    'high',
  );
});

test('a playlist uses the player that keeps the session, on the lock screen', () => {
  const output = createAudioOutput();
  const nowPlaying = { title: '水', artist: 'Food' };
  output.setNowPlaying(nowPlaying);
  output.play(SOUND, 1, () => {});
  const playerIndex = createAudioPlayer.mock.calls.findIndex(
    ([, options]) => options.keepAudioSessionActive,
  );
  const player = createAudioPlayer.mock.results[playerIndex].value;
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, nowPlaying);
  expect(player.play).toHaveBeenCalled();
});

test('a call is reported as a pause and a resumption', () => {
  expect(collectEvents([PLAYING, { ...PLAYING, playing: false }, PLAYING])).toEqual([
    'paused',
    'resumed',
  ]);
});

test('loading and reaching the end are not reported as pauses', () => {
  const loading = { playing: false, currentTime: 0, duration: 1 };
  const atEnd = { playing: false, currentTime: 1, duration: 1 };
  expect(collectEvents([loading, PLAYING, atEnd, { ...atEnd, didJustFinish: true }])).toEqual([
    'finished',
  ]);
});

test('an undecodable clip is reported as a failure', () => {
  expect(collectEvents([{ error: 'Source error' }])).toEqual(['failed']);
});
