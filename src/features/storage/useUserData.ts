import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Queryable, Transaction } from '@/src/device/database/database';
import { useDevice } from '@/src/device/device';

/** A write refreshes every query of its scope. */
type Scope = 'lookups' | 'lists' | 'cards' | 'quizResults' | 'takes';

/** Returns undefined while loading. A covered screen keeps its data and refreshes when shown again. */
export function useUserDataQuery<Data>(
  queryKey: [Scope, ...string[]],
  readData: (database: Queryable) => Promise<Data>,
): Data | undefined {
  const { database } = useDevice();
  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    subscribed: useIsFocused(),
    gcTime: Infinity,
  }).data;
}

/** Runs `writeData` in one transaction. The query client shows a failure to the user. */
export function useUserDataMutation<Input = void, Result = unknown>(
  scope: Scope,
  writeData: (transaction: Transaction, input: Input, now: number) => Promise<Result>,
) {
  const { database } = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) =>
      database.transact((transaction) => writeData(transaction, input, Date.now())),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [scope] }),
  });
}
