import type { Catalog } from '@/src/features/dictionary/catalog';

import type { PackContent, PackId } from './encodePack';
import type { PlannedContent } from './planContent';
import { createVoiceCredits } from './voiceCredits';
import { listPlanRecordings, listPlanSpeakers } from '../audio/clipPlan';
import { renderClips, type RenderOptions } from '../audio/renderClips';

function countFullEdition({ entries }: PlannedContent): Catalog['fullEdition'] {
  const phraseCount = entries.filter(({ isPhrase }) => isPhrase).length;
  const examples = entries.flatMap(({ details }) => details.examples.map(({ hanzi }) => hanzi));
  return {
    wordCount: entries.length - phraseCount,
    phraseCount,
    exampleCount: new Set(examples).size,
    wholeRecordingCount: entries.filter(({ plan }) => plan.kind === 'whole').length,
  };
}

/** Renders the clips of the entries that the pack unlocks, and completes its catalog. */
export async function renderPack(
  packId: PackId,
  content: PlannedContent,
  options: RenderOptions,
): Promise<Omit<PackContent, 'searchIndex'>> {
  const { entries, catalog, toneExamples } = content;
  const unlockedEntries = entries.filter(({ tier }) => packId === 'full' || tier === 'free');
  const plans = [...unlockedEntries, ...toneExamples].map(({ plan }) => plan);
  const clips = await renderClips(plans, options);
  const clipsByPlan = new Map(plans.map((plan, index) => [plan, clips[index]!]));
  return {
    id: packId,
    entries,
    audioByEntryId: new Map(
      unlockedEntries.map(({ id, plan }) => [
        id,
        { ...clipsByPlan.get(plan)!, audioKind: plan.kind, speakers: listPlanSpeakers(plan) },
      ]),
    ),
    catalog: {
      ...catalog,
      fullEdition: countFullEdition(content),
      credits: [...catalog.credits, ...createVoiceCredits(plans.flatMap(listPlanRecordings))],
    },
    toneExamples: toneExamples.map(({ plan, ...text }) => ({
      ...text,
      mp3: clipsByPlan.get(plan)!.mp3,
    })),
  };
}
