import { type ClipPlan, listPlanSpeakers } from '../audio/clipPlan';
import { planClip } from '../audio/planClip';
import type { RecordingIndex } from '../audio/recordingIndex';

const FULL_TONE_EXAMPLES = [
  { hanzi: '妈', reading: 'ma1', sense: 'mother' },
  { hanzi: '麻', reading: 'ma2', sense: 'hemp' },
  { hanzi: '马', reading: 'ma3', sense: 'horse' },
  { hanzi: '骂', reading: 'ma4', sense: 'to scold' },
];
const NEUTRAL_TONE_EXAMPLE = { hanzi: '妈妈', reading: 'ma1ma5', sense: 'mom' };

export interface PlannedToneExample {
  hanzi: string;
  reading: string;
  sense: string;
  plan: ClipPlan;
}

/** Plans the tone guide's clips. Tones are comparable only in one voice. */
export function planToneExamples(index: RecordingIndex): PlannedToneExample[] {
  const planExamples = (source: RecordingIndex) =>
    FULL_TONE_EXAMPLES.map((example) => ({ ...example, plan: planClip(source, example) }));
  const preferredExamples = planExamples(index);
  const speakers = new Set(preferredExamples.flatMap(({ plan }) => listPlanSpeakers(plan)));
  const syllablesOnlyIndex = { ...index, byText: new Map() };
  return [
    ...(speakers.size === 1 ? preferredExamples : planExamples(syllablesOnlyIndex)),
    { ...NEUTRAL_TONE_EXAMPLE, plan: planClip(index, NEUTRAL_TONE_EXAMPLE) },
  ];
}
