import { z } from 'zod';

import {
  QUESTION_COUNTS,
  QUESTION_TYPES,
  SECONDS_PER_QUESTION,
} from '@/src/features/quiz/quizOptions';
import { createPreferenceStore } from '@/src/features/storage/createPreferenceStore';

import { STUDY_MODE_IDS } from './studyModes';

const preferencesSchema = z.object({
  source: z.string().catch(''),
  mode: z.enum(STUDY_MODE_IDS).catch('leitner'),
  simpleEntryIdsBySource: z.record(z.string(), z.string().optional()).catch({}),
  questionCount: z.literal(QUESTION_COUNTS).catch(10),
  secondsPerQuestion: z.literal(SECONDS_PER_QUESTION).catch(20),
  questionType: z.enum(QUESTION_TYPES).catch('zh-en'),
});

/** Releases up to 1.1.0 stored the Simple mode position of one source, as `lastSimpleCard`. */
const migratingSchema = preferencesSchema
  .extend({
    lastSimpleCard: z.object({ source: z.string(), entryId: z.string() }).nullable().catch(null),
  })
  .transform(({ lastSimpleCard: card, ...preferences }): z.infer<typeof preferencesSchema> =>
    card
      ? { ...preferences, simpleEntryIdsBySource: { [card.source]: card.entryId } }
      : preferences,
  );

/** The last choices on the Study tab and in the quiz setup, and where Simple mode stopped. */
export const {
  useStore: useStudyPreferences,
  load: loadStudyPreferences,
  update: updateStudyPreferences,
} = createPreferenceStore('studyPreferences', migratingSchema);
