import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useDevice } from '@/src/device/device';
import { useIsAppActive } from '@/src/device/useIsAppActive';
import { acquireAudioFocus, releaseAudioFocus } from '@/src/features/playback/audioFocus';

import { type Capture, type CaptureFailure, type CaptureResult, captureTake } from './captureTake';
import { useAnalysisWarmUp } from './useAnalysisWarmUp';
import type { SaveTake, TakeRejection, TakeReport } from './useTakes';
import { measureLevels } from '../signal/measureLevels';
import type { PcmAudio } from '../signal/pcmAudio';

export type RecorderFailure = CaptureFailure | TakeRejection | 'saveFailed';

export type RecorderState =
  | { phase: 'idle'; failure?: RecorderFailure }
  /** `levels` holds one value from 0 to 100 for each chunk so far. */
  | { phase: 'recording'; elapsedMs: number; levels: number[] }
  /** `report` is set as soon as the take has been judged. */
  | { phase: 'saving'; report?: TakeReport };

const METER_RANGE_DB = 60;

function measureMeterLevel(chunk: PcmAudio): number {
  const levelDb = Math.max(-METER_RANGE_DB, ...measureLevels(chunk, 0.02));
  return Math.min(100, 100 * (1 + levelDb / METER_RANGE_DB));
}

export function useRecorder(saveTake: SaveTake) {
  const { microphone, playHaptic } = useDevice();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [state, setState] = useState<RecorderState>({ phase: 'idle' });
  const captureRef = useRef<Capture | null>(null);
  // The microphone is open by then, and the learner has yet to speak.
  useAnalysisWarmUp(state.phase === 'recording' && state.elapsedMs > 0);

  // A call, the background or another screen closes the microphone.
  useEffect(() => () => captureRef.current?.cancel(), [isFocused, isAppActive]);

  async function storeResult(result: CaptureResult): Promise<RecorderFailure | undefined> {
    if ('failure' in result) return result.failure;
    setState({ phase: 'saving' });
    const showReport = (report: TakeReport) => setState({ phase: 'saving', report });
    return saveTake(result.audio, showReport).catch(() => 'saveFailed' as const);
  }

  async function startRecording(): Promise<void> {
    if (captureRef.current) return;
    const focusOwner = { key: 'microphone', onFocusLoss: () => captureRef.current?.cancel() };
    const levels: number[] = [];
    acquireAudioFocus(focusOwner);
    playHaptic('selection');
    setState({ phase: 'recording', elapsedMs: 0, levels: [] });
    captureRef.current = captureTake(microphone, (chunk, elapsedMs) => {
      levels.push(measureMeterLevel(chunk));
      setState({ phase: 'recording', elapsedMs, levels: [...levels] });
    });
    const result = await captureRef.current.result;
    releaseAudioFocus(focusOwner);
    setState({ phase: 'idle', failure: await storeResult(result) });
    captureRef.current = null;
  }

  return { state, startRecording, stopRecording: () => captureRef.current?.finish() };
}
