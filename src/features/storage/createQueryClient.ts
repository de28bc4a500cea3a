import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';

import { showSaveFailure } from '@/src/features/toast/toastStore';

// The default scheduler waits for a timer, which shows a dropped row in its old position for a frame.
notifyManager.setScheduler(queueMicrotask);

/** All data is local, so nothing waits for the network or expires, and a failed read is fatal. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({ onError: showSaveFailure }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
