import { z } from 'zod';

/** docs/content.md describes each table and column. */

const partOfSpeechSchema = z.enum([
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'number',
  'measure word',
  'preposition',
  'conjunction',
  'particle',
  'interjection',
  'name',
  'idiom',
  'expression',
  'prefix',
  'suffix',
  'onomatopoeia',
]);

/** An empty cell becomes `undefined`. */
function createOptionalCell<Value>(schema: z.ZodType<Value>) {
  return z.preprocess((cell) => (cell === '' ? undefined : cell), schema.optional());
}

/** An empty cell becomes an empty list. */
function createListCell<Item>(separator: string, itemSchema: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((cell) => (cell === '' ? [] : cell.split(separator).map((item) => item.trim())))
    .pipe(z.array(itemSchema));
}

const text = z.string().trim().min(1);
const hanzi = z.string().regex(/^\p{Script=Han}+$/u, 'Expected Chinese characters only');
const segmentedHanzi = z
  .string()
  .regex(
    /^(\p{Script=Han}+[，。？！、：；…]*( |$))+$/u,
    'Expected space-separated Chinese words with trailing punctuation',
  );
const reading = z
  .string()
  .regex(/^[A-Za-z][a-zü]*[1-5]( ?[A-Za-z][a-zü]*[1-5])*$/, 'Expected numbered Pinyin')
  .refine((cell) => !cell.includes('v'), 'Expected ü instead of v');
const partsOfSpeech = createListCell(',', partOfSpeechSchema).refine(
  (items) => items.length <= 3,
  'Expected at most three parts of speech',
);
const region = createOptionalCell(z.enum(['mainland', 'taiwan']));
const hskLevel = createOptionalCell(z.coerce.number().int().min(1).max(7));

function countWords(cell: string): number {
  return cell.split(' ').length;
}

function hasReadingPerWord(row: { hanzi: string; reading: string }): boolean {
  return countWords(row.hanzi) === countWords(row.reading);
}

export const wordKeySchema = z.object({ hanzi, reading });

export const hskReadingRowSchema = wordKeySchema.extend({ hsk2: hskLevel, hsk3: hskLevel });

export const headwordRowSchema = hskReadingRowSchema.extend({
  source_pos: createListCell(',', partOfSpeechSchema),
  frequency: z.coerce.number().min(0).max(9),
});

export const definedWordRowSchema = wordKeySchema.extend({
  pos: partsOfSpeech,
  senses: createListCell('|', text).refine((items) => items.length > 0, 'Expected a sense'),
  region,
});

export const reviewRowSchema = wordKeySchema.extend({
  pos: partsOfSpeech,
  first_sense: createOptionalCell(text),
  bound: createOptionalCell(z.enum(['bound', 'free'])),
});

export const readingCorrectionRowSchema = wordKeySchema.extend({
  corrected_reading: createOptionalCell(reading),
});

export const readingErratumRowSchema = readingCorrectionRowSchema.extend({
  taiwan_reading: createOptionalCell(reading),
});

export const senseCorrectionRowSchema = wordKeySchema.extend({
  later_senses: createListCell('|', text),
});

const measureWordSchema = z
  .string()
  .transform((item) => ({ hanzi: item.split(' ')[0] ?? '', reading: item.split(' ')[1] ?? '' }))
  .pipe(wordKeySchema);

export const measureWordRowSchema = wordKeySchema.extend({
  measure_words: createListCell('|', measureWordSchema),
});

export const wordTileRowSchema = wordKeySchema
  .extend({ glosses: createListCell('|', text) })
  .refine((row) => row.glosses.length === row.hanzi.length, 'Expected one gloss per character');

export const usageNoteRowSchema = wordKeySchema.extend({ note: text });

export const componentGlossRowSchema = wordKeySchema.extend({ gloss: text });

export const readingShareRowSchema = wordKeySchema.extend({
  share: z.enum(['main', 'common', 'rare']),
});

export const exampleRowSchema = z
  .object({ word: hanzi, word_reading: reading, hanzi: segmentedHanzi, reading, english: text })
  .refine(
    (row) => row.hanzi.replaceAll(' ', '').includes(row.word),
    'Expected hanzi to contain word',
  )
  .refine(hasReadingPerWord, 'Expected the same word count in hanzi and reading');

export const approvedSentenceRowSchema = wordKeySchema.extend({
  sentence_ids: createListCell('|', z.string().regex(/^\d+-\d+$/)).refine(
    (items) => items.length <= 3,
    'Expected at most three sentences',
  ),
});

export const categoryRowSchema = z.object({ id: z.string().regex(/^[a-z-]+$/), name: text });

export const phraseRowSchema = z
  .object({
    section: text,
    tier: z.enum(['free', 'full']),
    hanzi: segmentedHanzi,
    reading,
    english: createListCell('|', text).pipe(z.tuple([text], text)),
    glosses: createListCell('|', text),
    region,
    counterpart: createOptionalCell(text),
    replies: createListCell('|', text),
    essential: createOptionalCell(text.max(20)),
    note: createOptionalCell(text),
  })
  .refine(hasReadingPerWord, 'Expected the same word count in hanzi and reading')
  .refine((row) => row.glosses.length === countWords(row.hanzi), 'Expected one gloss per word');

export const creditRowSchema = z.object({
  kind: z.enum(['text', 'font']),
  name: text,
  description: text,
  licence: text,
  url: createOptionalCell(z.url()),
});

export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;
export type ReadingCorrectionRow = z.infer<typeof readingCorrectionRowSchema>;
export type SenseCorrectionRow = z.infer<typeof senseCorrectionRowSchema>;
export type MeasureWordRow = z.infer<typeof measureWordRowSchema>;
export type WordKey = z.infer<typeof wordKeySchema>;
export type HeadwordRow = z.infer<typeof headwordRowSchema>;
export type DefinedWordRow = z.infer<typeof definedWordRowSchema>;
export type ReviewRow = z.infer<typeof reviewRowSchema>;
export type ReadingShareRow = z.infer<typeof readingShareRowSchema>;
export type ExampleRow = z.infer<typeof exampleRowSchema>;
