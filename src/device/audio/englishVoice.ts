import * as Speech from 'expo-speech';

export type SpeechEvent = 'started' | 'finished' | 'failed';

/** The system's English text-to-speech voice. Without one, no event may ever arrive. */
export interface EnglishVoice {
  speak(text: string, listener: (event: SpeechEvent) => void): void;
  stop(): void;
}

export const systemEnglishVoice: EnglishVoice = {
  speak(text, listener) {
    Speech.speak(text, {
      language: 'en',
      onStart: () => listener('started'),
      onDone: () => listener('finished'),
      onError: () => listener('failed'),
    });
  },
  stop: () => void Speech.stop(),
};
