import { z } from 'zod';

/** What the pack builder measures in a clip, because a phone cannot decode MP3 in JavaScript. */
export const nativeProfileSchema = z.object({
  durationMs: z.number(),
  /** Bar heights from 0 to 100, evenly spaced over the clip. */
  waveform: z.array(z.number()),
  /**
   * For each spoken syllable, evenly spaced pitch points in semitones from the speaker's middle
   * pitch. A point is null where the syllable is unvoiced.
   */
  contours: z.array(z.array(z.number().nullable())),
});

export type NativeProfile = z.infer<typeof nativeProfileSchema>;
