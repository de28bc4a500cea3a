import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';

import { microphone } from './microphone';
import { scheduleSessionRelease } from '../audio/audioSession';

jest.useFakeTimers();
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
  AudioModule: { AudioStream: jest.fn() },
}));

let nativeStream;

beforeEach(() => {
  jest.clearAllMocks();
  nativeStream = {
    start: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
  };
  AudioModule.AudioStream.mockReturnValue(nativeStream);
});

test('closing the stream restores the playback session', async () => {
  await (await microphone.openStream(() => {})).close();
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});

test('a stream that fails to start restores the playback session too', async () => {
  nativeStream.start.mockRejectedValue(new Error('Busy'));
  await expect(microphone.openStream(() => {})).rejects.toThrow('Busy');
  expect(setAudioModeAsync).toHaveBeenCalled();
});

test('a stereo buffer becomes mono at its own sample rate', async () => {
  const onChunk = jest.fn();
  await microphone.openStream(onChunk);
  nativeStream.addListener.mock.lastCall[1]({
    data: Float32Array.of(1, 0, 0.5, 0).buffer,
    sampleRate: 48_000,
    channels: 2,
  });
  expect(onChunk).toHaveBeenCalledWith({ samples: Float32Array.of(1, 0.5), sampleRate: 48_000 });
});

test('a recording that follows a clip keeps the session active', async () => {
  scheduleSessionRelease();
  await microphone.openStream(() => {});
  jest.runAllTimers();
  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

test('an expired one-time permission can be requested again', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await microphone.requestPermission();
  getRecordingPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await microphone.getPermission()).toBe('undetermined');
});

test('a permission that the user has just denied stays denied', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await microphone.requestPermission();
  getRecordingPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await microphone.getPermission()).toBe('denied');
});
