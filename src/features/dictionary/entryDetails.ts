import { z } from 'zod';

import { nativeProfileSchema } from '@/src/features/pronunciation/analysis/nativeProfile';

const exampleSchema = z.object({
  hanzi: z.string(),
  reading: z.string(),
  english: z.string(),
  /** Attribution of a third-party sentence. */
  credit: z.string().optional(),
});

/** A word of a phrase, a character of a word, or a measure word. */
const componentSchema = z.object({
  hanzi: z.string(),
  reading: z.string(),
  /** The meaning that the component has in this entry. */
  gloss: z.string(),
  entryId: z.string().optional(),
});

const entryIdsSchema = z.array(z.string()).default([]);

/** The part of an entry that is read from the pack only when a screen needs it. */
export const entryDetailsSchema = z.object({
  audioKind: z.enum(['whole', 'joined']),
  speakers: z.array(z.string()),
  nativeProfile: nativeProfileSchema,
  examples: z.array(exampleSchema).default([]),
  components: z.array(componentSchema).default([]),
  measureWords: z.array(componentSchema).default([]),
  /** Level in the old HSK (2.0), 1 to 6. */
  hsk2Level: z.int().optional(),
  /** Level in the new HSK (3.0), 1 to 6, or 7 for the band 7-9. */
  hsk3Level: z.int().optional(),
  taiwanReading: z.string().optional(),
  /** True for a character that appears only inside longer words. */
  isBoundForm: z.boolean().default(false),
  /** Common words that contain the headword, commonest first. */
  compoundIds: entryIdsSchema,
  /** Phrase-book entries that use the word. */
  phraseIds: entryIdsSchema,
  phraseCategoryId: z.string().optional(),
  usageNote: z.string().optional(),
  region: z.enum(['mainland', 'taiwan']).optional(),
  /** The other region's wording. */
  counterpartId: z.string().optional(),
  replyIds: entryIdsSchema,
});

export type EntryDetails = z.infer<typeof entryDetailsSchema>;
export type Example = z.infer<typeof exampleSchema>;
export type EntryComponent = z.infer<typeof componentSchema>;
export type Region = NonNullable<EntryDetails['region']>;
