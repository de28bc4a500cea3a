import { type PlannedToneExample, planToneExamples } from './toneExamples';
import type { ClipPlan } from '../audio/clipPlan';
import { createReadingLookup } from '../audio/knownReadings';
import { planClip } from '../audio/planClip';
import { createRecordingIndex } from '../audio/recordingIndex';
import type { Cedict } from '../dictionary/cedict/loadCedict';
import type { CompiledDictionary, CompiledEntry } from '../dictionary/compiledDictionary';
import { buildSearchIndex } from '../search/buildSearchIndex';
import type { Recording } from '../sources/contentSources';

/** Everything that both packs are made from, before any audio is read. */
export interface PlannedContent {
  entries: (CompiledEntry & { plan: ClipPlan })[];
  catalog: CompiledDictionary['catalog'];
  toneExamples: PlannedToneExample[];
  searchIndex: ReturnType<typeof buildSearchIndex>;
}

export function planContent(
  { entries, catalog }: CompiledDictionary,
  cedict: Cedict,
  recordings: readonly Recording[],
): PlannedContent {
  const index = createRecordingIndex(recordings, createReadingLookup(entries, cedict));
  return {
    entries: entries.map((entry) => ({ ...entry, plan: planClip(index, entry) })),
    catalog,
    toneExamples: planToneExamples(index),
    searchIndex: buildSearchIndex(entries),
  };
}
