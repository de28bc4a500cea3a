/** The task that runs in the tone audit's worker processes. */

import {
  analyzeTake,
  type TakeAnalysis,
  type TakeInput,
} from '@/src/features/pronunciation/analysis/analyzeTake';

import { loadRecording } from '../loadRecording';

export async function judgeFile(
  file: string,
  input: Omit<TakeInput, 'audio'>,
): Promise<TakeAnalysis> {
  return analyzeTake({ ...input, audio: await loadRecording(file) });
}
