import { useIsFocused } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Queryable } from '@/src/device/database/database';
import { useDevice } from '@/src/device/device';
import { useUserDataMutation, useUserDataQuery } from '@/src/features/storage/useUserData';

import { deleteLookups, insertLookup, readLookups } from './lookupStorage';

const MIN_LOOKUP_DURATION_MS = 1000;

export function prefetchLookups(queryClient: QueryClient, database: Queryable): Promise<void> {
  return queryClient.prefetchQuery({ queryKey: ['lookups'], queryFn: () => readLookups(database) });
}

export function useLookups() {
  return useUserDataQuery(['lookups'], readLookups);
}

export function useClearLookups() {
  return useUserDataMutation('lookups', deleteLookups);
}

/** Logs one lookup once the calling screen has stayed open for a second. */
export function useLogLookup(entryId: string): void {
  const { createUuid } = useDevice();
  const isFocused = useIsFocused();
  const { mutate: logLookup, isIdle } = useUserDataMutation('lookups', (transaction, _input, now) =>
    insertLookup(transaction, { id: createUuid(), entryId, viewedAt: now }),
  );

  useEffect(() => {
    if (!isFocused || !isIdle) return;
    const timer = setTimeout(logLookup, MIN_LOOKUP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocused, isIdle, logLookup]);
}
