import { z } from 'zod';

import { packRangeSchema } from './packFormat';

/** Row indexes in the pack's entry table. */
const rowsSchema = z.array(z.number());

const phraseCategorySchema = z.object({
  id: z.string(),
  name: z.string(),
  order: z.int(),
  sections: z.array(z.object({ name: z.string(), rows: rowsSchema })),
});

const creditSchema = z.object({
  kind: z.enum(['text', 'voice', 'font']),
  name: z.string(),
  /** What the source contributes, its copyright line and how it was changed. */
  description: z.string(),
  licence: z.string(),
  url: z.string().optional(),
});

/** Everything in a pack that is about more than one entry. */
export const catalogSchema = z.object({
  categories: z.array(phraseCategorySchema),
  /** The shortcuts at the top of the Phrases tab. */
  essentials: z.array(z.object({ label: z.string(), row: z.number() })),
  /** Phrases that are said in only one region. */
  regionalRows: z.object({ mainland: rowsSchema, taiwan: rowsSchema }),
  /** A beginner's first words, most basic first. */
  firstWordRows: rowsSchema,
  /** The words of each level, commonest first. `standard` 2 is the old HSK and 3 the new one. */
  hskLevels: z.array(z.object({ standard: z.literal([2, 3]), level: z.int(), rows: rowsSchema })),
  /** One example for each tone, in the order 1 to 4, then neutral. */
  toneExamples: z.array(
    z.object({ hanzi: z.string(), reading: z.string(), sense: z.string(), clip: packRangeSchema }),
  ),
  fullEdition: z.object({
    wordCount: z.int(),
    phraseCount: z.int(),
    exampleCount: z.int(),
    wholeRecordingCount: z.int(),
  }),
  credits: z.array(creditSchema),
});

export type Catalog = z.infer<typeof catalogSchema>;
export type PhraseCategory = z.infer<typeof phraseCategorySchema>;
export type Credit = z.infer<typeof creditSchema>;
