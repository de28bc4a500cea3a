import { synthesizeNonSpeech } from '@/bench/tones/nonSpeech';
import { createRandom } from '@/bench/tones/random';
import { addRoomNoise, synthesizeSpeech, TONE_SHAPES } from '@/bench/tones/syntheticVoice';

export function createFakeAudioOutput() {
  let listener;
  const output = {
    /** Every sound that was started, as `{ format, bytes, rate }`. */
    playedSounds: [],
    nowPlaying: null,
    isSounding: false,
    prepare: jest.fn(),
    play(sound, rate, soundListener) {
      output.playedSounds.push({ ...sound, rate });
      output.isSounding = true;
      listener = soundListener;
    },
    pause() {
      output.isSounding = false;
    },
    stop() {
      output.isSounding = false;
      listener = undefined;
    },
    deleteScratchFiles: jest.fn(),
    getProgress: () => 0.5,
    setNowPlaying(nowPlaying) {
      output.nowPlaying = nowPlaying;
    },
    emitEvent: (event) => listener?.(event),
  };
  return output;
}

export function createFakeEnglishVoice() {
  let listener;
  const voice = {
    spokenTexts: [],
    speak(text, speechListener) {
      voice.spokenTexts.push(text);
      listener = speechListener;
    },
    stop: jest.fn(),
    emitEvent: (event) => listener(event),
  };
  return voice;
}

export function createFakeMicrophone() {
  let onChunk;
  const microphone = {
    permission: 'granted',
    isOpen: false,
    getPermission: async () => microphone.permission,
    requestPermission: async () => microphone.permission,
    openSettings: jest.fn(async () => true),
    async openStream(chunkListener) {
      onChunk = chunkListener;
      microphone.isOpen = true;
      return { close: async () => void (microphone.isOpen = false) };
    },
    /** Delivers `samples` in chunks of 100 ms, as a phone does. */
    emitAudio({ samples, sampleRate }) {
      for (let offset = 0; offset < samples.length; offset += sampleRate / 10) {
        onChunk({ samples: samples.subarray(offset, offset + sampleRate / 10), sampleRate });
      }
    },
  };
  return microphone;
}

export function createSilence(seconds, sampleRate = 16_000) {
  return { samples: new Float32Array(seconds * sampleRate), sampleRate };
}

/** One synthetic syllable in `tone`, with room noise around it. */
export function createSyllable(tone, middleHz = 220) {
  return addRoomNoise(synthesizeSpeech([TONE_SHAPES[tone]], { middleHz }));
}

export function createNoiseBurst() {
  return addRoomNoise(synthesizeNonSpeech('noise', 1, createRandom(1)));
}
