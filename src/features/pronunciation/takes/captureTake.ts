import type { Microphone, MicrophoneChunk } from '@/src/device/microphone/microphone.types';

import { normalizeLoudness } from '../signal/normalizeLoudness';
import { getDurationMs, type PcmAudio } from '../signal/pcmAudio';
import { trimSilence } from '../signal/trimSilence';

export const MAX_TAKE_MS = 10_000;
const MIN_TAKE_MS = 400;
/** A call stops the samples without any event. */
const STALL_TIMEOUT_MS = 1500;

export type CaptureFailure = 'tooShort' | 'silence' | 'interrupted' | 'microphoneUnavailable';

export type CaptureResult = { audio: PcmAudio } | { failure: CaptureFailure };

export interface Capture {
  /** Ends the take after the chunk in flight, which holds the end of the last syllable. */
  finish(): void;
  cancel(): void;
  /** Resolves once the microphone is closed. The audio is trimmed and levelled. Never rejects. */
  result: Promise<CaptureResult>;
}

function prepareTake(recorded: PcmAudio): CaptureResult {
  if (getDurationMs(recorded) < MIN_TAKE_MS) return { failure: 'tooShort' };
  const speech = trimSilence(recorded);
  return speech ? { audio: normalizeLoudness(speech) } : { failure: 'silence' };
}

export function captureTake(
  microphone: Microphone,
  onChunk: (chunk: PcmAudio, elapsedMs: number) => void,
): Capture {
  let buffer: Float32Array | undefined;
  let recorded: PcmAudio | undefined;
  let state: 'recording' | 'finishing' | 'finished' | 'interrupted' = 'recording';
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveEnded = () => {};
  const ended = new Promise<void>((resolve) => (resolveEnded = resolve));
  const hasEnded = () => state === 'finished' || state === 'interrupted';

  function endCapture(finalState: 'finished' | 'interrupted'): void {
    if (!hasEnded()) state = finalState;
    clearTimeout(stallTimer);
    resolveEnded();
  }

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    if (!hasEnded()) stallTimer = setTimeout(() => endCapture('interrupted'), STALL_TIMEOUT_MS);
  }

  function appendChunk(chunk: MicrophoneChunk): void {
    if (hasEnded()) return;
    buffer ??= new Float32Array((chunk.sampleRate * MAX_TAKE_MS) / 1000);
    const offset = recorded?.samples.length ?? 0;
    const samples = chunk.samples.subarray(0, buffer.length - offset);
    buffer.set(samples, offset);
    recorded = {
      samples: buffer.subarray(0, offset + samples.length),
      sampleRate: chunk.sampleRate,
    };
    onChunk(chunk, getDurationMs(recorded));
    if (state === 'finishing' || recorded.samples.length === buffer.length) endCapture('finished');
    restartStallTimer();
  }

  async function runCapture(): Promise<CaptureResult> {
    const stream = await microphone.openStream(appendChunk);
    restartStallTimer();
    await ended;
    // iOS can refuse to restore the playback mode when a call starts. The take is complete by then.
    await stream.close().catch(() => undefined);
    return state === 'finished' && recorded ? prepareTake(recorded) : { failure: 'interrupted' };
  }

  return {
    finish() {
      if (state === 'recording') state = 'finishing';
    },
    cancel: () => endCapture('interrupted'),
    result: runCapture().catch(() => ({ failure: 'microphoneUnavailable' })),
  };
}
