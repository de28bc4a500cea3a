import { create } from 'zustand';

import type { Dictionary } from './dictionary';

const useDictionaryStore = create<{ dictionary: Dictionary | null }>(() => ({ dictionary: null }));

function selectDictionary({ dictionary }: { dictionary: Dictionary | null }): Dictionary {
  if (!dictionary) throw new Error('The dictionary was read before setActiveDictionary was called');
  return dictionary;
}

/** Switches every screen to another pack in one step. */
export function setActiveDictionary(dictionary: Dictionary): void {
  useDictionaryStore.setState({ dictionary });
}

export function getActiveDictionary(): Dictionary {
  return selectDictionary(useDictionaryStore.getState());
}

export function useDictionary(): Dictionary {
  return useDictionaryStore(selectDictionary);
}

/** Unlike `useDictionary`, this may be called before a pack has been opened. */
export function useIsFullPackActive(): boolean {
  return useDictionaryStore(({ dictionary }) => dictionary?.manifest.id === 'full');
}
