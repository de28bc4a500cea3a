import { z } from 'zod';
import { create } from 'zustand';

import { readStoredValue, writeStoredValue } from '@/src/device/storedValue';
import { showSaveFailure } from '@/src/features/toast/toastStore';

import { type LocalDate, toLocalDate } from './streak';

const STORAGE_KEY = 'studyDays';

export const useStudyDaysStore = create<{ studyDays: ReadonlySet<LocalDate> }>(() => ({
  studyDays: new Set(),
}));

export function useStudyDays(): ReadonlySet<LocalDate> {
  return useStudyDaysStore((state) => state.studyDays);
}

export async function loadStudyDays(): Promise<void> {
  const values = await readStoredValue(STORAGE_KEY, z.array(z.unknown()).catch([]));
  useStudyDaysStore.setState({
    studyDays: new Set(values.filter((value) => typeof value === 'string')),
  });
}

/** Stores today's local date, so that a later change of time zone cannot move it. */
export function recordStudyDay(): void {
  const today = toLocalDate(Date.now());
  const previousDays = useStudyDaysStore.getState().studyDays;
  if (previousDays.has(today)) return;
  const studyDays = new Set(previousDays).add(today);
  writeStoredValue(STORAGE_KEY, [...studyDays]).then(
    () => useStudyDaysStore.setState({ studyDays }),
    showSaveFailure,
  );
}
