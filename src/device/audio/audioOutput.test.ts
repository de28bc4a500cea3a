import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioOutput } from './audioOutput';

const mockFileNames = new Set();
const mockWrite = jest.fn();

jest.useFakeTimers();
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    exists: mockFileNames.has(name),
    create: () => mockFileNames.add(name),
    delete: () => mockFileNames.delete(name),
    write: (bytes) => mockWrite(name, bytes),
  })),
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const SOUND = { bytes: new Uint8Array(4), format: 'mp3' };
const NOW_PLAYING = { title: '水', artist: 'Food' };
const LOADED = { playing: false, currentTime: 0, duration: 1 };
const PLAYING = { playing: true, currentTime: 0.2, duration: 1 };
const PAUSED = { ...PLAYING, playing: false };
const AT_END = { playing: false, currentTime: 1, duration: 1 };
const FINISHED = { ...AT_END, didJustFinish: true };

let player;
let output;
let events;

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  mockFileNames.clear();
  Platform.OS = 'ios';
  player = {
    ...LOADED,
    replace: jest.fn(),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
  };
  createAudioPlayer.mockReturnValue(player);
  output = createAudioOutput();
  events = [];
  output.play(SOUND, 1, (event) => events.push(event));
});

function emitStatus(status) {
  player.addListener.mock.lastCall[1](status);
}

function advancePlayer(statuses) {
  for (const status of statuses) {
    Object.assign(player, status);
    emitStatus(status);
  }
}

test('the scratch files of one format are deleted and the others kept', () => {
  output.play({ ...SOUND, format: 'wav' }, 1, () => {});
  output.play({ ...SOUND, format: 'wav' }, 1, () => {});
  output.deleteScratchFiles('wav');
  expect([...mockFileNames]).toEqual(['sound-0.mp3']);
});

describe('a prepared sound', () => {
  const nextSound = { bytes: Uint8Array.of(1), format: 'mp3' };
  const otherSound = { bytes: Uint8Array.of(2), format: 'mp3' };

  beforeEach(() => {
    output.prepare(nextSound);
    mockWrite.mockClear();
  });

  test('plays without another write', () => {
    output.play(nextSound, 1, () => {});
    expect(player.replace).toHaveBeenLastCalledWith({ uri: 'file:///cache/sound-1.mp3' });
    expect(mockWrite).not.toHaveBeenCalled();
  });

  test('is not played in place of another', () => {
    output.play(otherSound, 1, () => {});
    expect(mockWrite.mock.calls).toEqual([['sound-1.mp3', otherSound.bytes]]);
  });

  test('is written again after the system has purged the cache', () => {
    mockFileNames.clear();
    output.play(nextSound, 1, () => {});
    expect(mockWrite.mock.calls).toEqual([['sound-1.mp3', nextSound.bytes]]);
  });

  test('never overwrites the file of the current sound', () => {
    for (let index = 0; index < 10; index++) output.prepare({ ...otherSound });
    expect(mockWrite).not.toHaveBeenCalledWith('sound-0.mp3', expect.anything());
  });
});

test('audio plays with the mute switch on and with the screen locked', () => {
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('slow playback keeps the pitch', () => {
  output.play(SOUND, 0.75, () => {});
  expect(player.setPlaybackRate).toHaveBeenLastCalledWith(0.75, 'high');
});

test('a playlist shows on the lock screen', () => {
  output.setNowPlaying(NOW_PLAYING);
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, NOW_PLAYING);
});

describe('events', () => {
  test('a call is reported as a pause and a resumption', () => {
    advancePlayer([PLAYING, PAUSED, PLAYING]);
    expect(events).toEqual(['paused', 'resumed']);
  });

  test('loading and reaching the end are not reported as pauses', () => {
    advancePlayer([LOADED, PLAYING, AT_END, FINISHED]);
    expect(events).toEqual(['finished']);
  });

  test('a queued pause of the previous sound is ignored', () => {
    emitStatus(PLAYING);
    emitStatus(PAUSED);
    expect(events).toEqual([]);
  });

  test('a queued finish of the previous sound is ignored', () => {
    emitStatus(FINISHED);
    expect(events).toEqual([]);
  });

  test('a refused audio session is reported as a pause', () => {
    player.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    output.play(SOUND, 1, (event) => events.push(event));
    jest.runAllTicks();
    expect(events).toEqual(['paused']);
  });

  test('an undecodable clip is reported as a failure', () => {
    emitStatus({ error: 'Source error' });
    expect(events).toEqual(['failed']);
  });
});

describe('audio session', () => {
  test('is released after a single sound', () => {
    output.stop();
    jest.runAllTimers();
    expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
  });

  test('stays active when another sound follows', () => {
    output.stop();
    output.play(SOUND, 1, () => {});
    jest.runAllTimers();
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  test('stays active between the sounds of a playlist', () => {
    output.setNowPlaying(NOW_PLAYING);
    output.stop();
    jest.runAllTimers();
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  test('is released after a playlist', () => {
    output.setNowPlaying(NOW_PLAYING);
    output.stop();
    output.setNowPlaying(null);
    jest.runAllTimers();
    expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
  });

  test('is never deactivated on Android', () => {
    Platform.OS = 'android';
    output.stop();
    jest.runAllTimers();
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });
});
