import type { Tone } from '@/src/pinyin/reading';

interface ToneDescription {
  name: string;
  shape: string;
  description: string;
  /** What to do when this tone came out as another. */
  hint: string;
  /** Pitch from 1 (low) to 5 (high), from the start of the syllable to its end. */
  pitchLevels: number[];
}

export const TONES: readonly Tone[] = [1, 2, 3, 4, 5];

export const TONE_DESCRIPTIONS: Record<Tone, ToneDescription> = {
  1: {
    name: 'First tone',
    shape: 'High and level',
    description: 'Hold one high note, as if singing it.',
    hint: 'Start high and keep it level.',
    pitchLevels: [5, 5, 5, 5, 5],
  },
  2: {
    name: 'Second tone',
    shape: 'Rising',
    description: 'Climb from the middle of your voice, like a surprised “What?”',
    hint: 'Start in the middle and rise, as in “What?”',
    pitchLevels: [2.5, 2.8, 3.5, 4.3, 5],
  },
  3: {
    name: 'Third tone',
    shape: 'Low',
    description: 'Sink to the bottom of your voice. It rises again only before a pause.',
    hint: 'Sink to the bottom of your voice and linger there.',
    pitchLevels: [2.4, 1.4, 1, 1.6, 3],
  },
  4: {
    name: 'Fourth tone',
    shape: 'Falling',
    description: 'Drop sharply from high to low, like a firm “No!”',
    hint: 'Start high and drop sharply, as in “No!”',
    pitchLevels: [5, 4.2, 3.2, 2, 1],
  },
  5: {
    name: 'Neutral tone',
    shape: 'Short and light',
    description: 'An unstressed syllable whose pitch follows the one before it.',
    hint: 'Keep it short and light.',
    pitchLevels: [2.4, 2],
  },
};
