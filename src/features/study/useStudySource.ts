import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { Queryable } from '@/src/device/database/database';
import { useDevice } from '@/src/device/device';
import type { Dictionary } from '@/src/features/dictionary/dictionary';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { useLists } from '@/src/features/lists/useLists';

import { getSourceName, readSourceEntryIds, type StudySource } from './studySource';

/** Returns an empty string while the lists load. */
export function useSourceName(source: StudySource): string {
  const dictionary = useDictionary();
  const lists = useLists();
  return lists ? getSourceName(dictionary, lists, source) : '';
}

/**
 * Builds a session from the source's entries, once for each mounted screen, so that later writes
 * do not change a session in progress. Returns undefined while loading.
 */
export function useStudySession<Session>(
  source: StudySource,
  createSession: (
    entryIds: string[],
    context: { database: Queryable; dictionary: Dictionary },
  ) => Session | Promise<Session>,
): Session | undefined {
  const { database } = useDevice();
  const dictionary = useDictionary();
  return useQuery<Session>({
    queryKey: ['studySession', useId(), source],
    queryFn: async () =>
      createSession(await readSourceEntryIds(database, dictionary, source), {
        database,
        dictionary,
      }),
    gcTime: 0,
  }).data;
}
