import type { z } from 'zod';
import { create } from 'zustand';

import { readStoredValue, writeStoredValue } from '@/src/device/storedValue';
import { showSaveFailure } from '@/src/features/toast/toastStore';

/**
 * A store that is kept in AsyncStorage. Every field of `schema` needs its own `catch`, so that one
 * missing or damaged value does not reset the others.
 */
export function createPreferenceStore<Values extends object>(
  storageKey: string,
  schema: z.ZodType<Values>,
) {
  const defaults = schema.parse({});
  const useStore = create<Values>(() => defaults);
  return {
    useStore,
    load: async () =>
      useStore.setState(await readStoredValue(storageKey, schema.catch(defaults)), true),
    update: (changes: Partial<Values>) => {
      useStore.setState(changes);
      writeStoredValue(storageKey, useStore.getState()).catch(showSaveFailure);
    },
  };
}
