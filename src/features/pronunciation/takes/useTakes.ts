import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Queryable } from '@/src/device/database/database';
import { useDevice } from '@/src/device/device';
import type { Entry } from '@/src/features/dictionary/entry';
import { useUserDataQuery } from '@/src/features/storage/useUserData';
import { getSpokenSyllables } from '@/src/pinyin/sandhi';

import {
  deleteTakes,
  MAX_TAKES_PER_ENTRY,
  readEarlierPitchSummaries,
  readTakes,
  saveTake,
  type Take,
} from './takeStorage';
import { acceptSandhiVariants } from '../acceptSandhiVariants';
import { analyzeTake, type TakeAnalysis } from '../analysis/analyzeTake';
import { computeWaveform } from '../signal/computeWaveform';
import type { PcmAudio } from '../signal/pcmAudio';
import { decodeWav } from '../signal/wav';

export interface TakeReport extends TakeAnalysis {
  waveform: number[];
}

async function createTakeReport(
  database: Queryable,
  entry: Entry,
  takeId: string,
  audio: PcmAudio,
): Promise<TakeReport> {
  const earlierTakes = await readEarlierPitchSummaries(database, takeId);
  const syllables = getSpokenSyllables(entry.hanzi, entry.reading);
  const { verdicts, ...analysis } = await analyzeTake({ audio, syllables, earlierTakes });
  return {
    ...analysis,
    verdicts: verdicts && acceptSandhiVariants(syllables, verdicts),
    waveform: computeWaveform(audio),
  };
}

export function useTakes(entryId: string): Take[] | undefined {
  return useUserDataQuery(['takes', entryId], (database) => readTakes(database, entryId));
}

/** Returns undefined without a take, while it is analysed, and when its file is unreadable. */
export function useTakeReport(entry: Entry, take: Take | undefined): TakeReport | undefined {
  const { database, files } = useDevice();
  return useQuery({
    queryKey: ['takeReport', take?.id],
    queryFn: take
      ? async () =>
          createTakeReport(
            database,
            entry,
            take.id,
            decodeWav(await files.readBytes(take.filePath)),
          )
      : skipToken,
    throwOnError: false,
  }).data;
}

export type TakeRejection = 'silence' | 'unclear';

/** Calls `onReport` before it stores the take. Resolves to the reason when it does not store it. */
export type SaveTake = (
  audio: PcmAudio,
  onReport: (report: TakeReport) => void,
) => Promise<TakeRejection | undefined>;

export function useSaveTake(entry: Entry): SaveTake {
  const device = useDevice();
  const queryClient = useQueryClient();
  return async (audio, onReport) => {
    const id = device.createUuid();
    const report = await createTakeReport(device.database, entry, id, audio);
    if (report.problem === 'silence' || report.problem === 'hum') return 'silence';
    // These checks sometimes refuse real speech, so the take is stored unless it would delete another.
    if (report.problem === 'noise' || report.problem === 'nonSpeech') {
      const storedTakes = await readTakes(device.database, entry.id);
      if (storedTakes.length >= MAX_TAKES_PER_ENTRY) return 'unclear';
    }
    onReport(report);
    queryClient.setQueryData(['takeReport', id], report);
    await saveTake(device, {
      id,
      entryId: entry.id,
      audio,
      pitchSummary: report.pitchSummary,
      createdAt: Date.now(),
    });
    await queryClient.invalidateQueries({ queryKey: ['takes'] });
    return undefined;
  };
}

export function useDeleteTakes() {
  const device = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (selection: { takeId?: string }) => deleteTakes(device, selection),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['takes'] }),
  });
}
