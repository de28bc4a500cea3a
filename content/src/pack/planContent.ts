import { type PlannedToneExample, planToneExamples } from './toneExamples';
import type { ClipPlan } from '../audio/clipPlan';
import { createReadingLookup } from '../audio/knownReadings';
import { planClip } from '../audio/planClip';
import { createRecordingIndex } from '../audio/recordingIndex';
import type { Cedict } from '../dictionary/cedict/loadCedict';
import type { CompiledDictionary, CompiledEntry } from '../dictionary/compiledDictionary';
import type { Recording } from '../sources/contentSources';

/** The text and clip plans of both packs, before any audio is read. */
export interface PlannedContent {
  entries: (CompiledEntry & { plan: ClipPlan })[];
  catalog: CompiledDictionary['catalog'];
  toneExamples: PlannedToneExample[];
}

export function planContent(
  { entries, catalog }: CompiledDictionary,
  cedict: Cedict,
  recordings: readonly Recording[],
): PlannedContent {
  const index = createRecordingIndex(recordings, createReadingLookup(entries, cedict));
  return {
    entries: entries.map((entry) => ({ plan: planClip(index, entry), ...entry })),
    catalog,
    toneExamples: planToneExamples(index),
  };
}
