import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { Entry } from '@/src/features/dictionary/entry';
import { useLookups } from '@/src/features/history/useLookups';

const MAX_RECENT_COUNT = 30;
const SUGGESTED_ENTRY_IDS = [
  '你好:ni3hao3',
  '谢谢:xie4xie5',
  '朋友:peng2you5',
  '茶:cha2',
  '学习:xue2xi2',
  '再见:zai4jian4',
];

/** Returns undefined while loading and, before the first lookup, a few suggested words. */
export function useRecentEntries(): { title: string; entries: Entry[] } | undefined {
  const { entries } = useDictionary();
  const lookups = useLookups();
  if (!lookups) return undefined;
  const findEntries = (ids: string[]) => ids.flatMap((id) => entries.findIntactById(id) ?? []);
  const recentIds = [...new Set(lookups.map((lookup) => lookup.entryId))];
  return recentIds.length > 0
    ? { title: 'Recent lookups', entries: findEntries(recentIds.slice(0, MAX_RECENT_COUNT)) }
    : { title: 'Try these', entries: findEntries(SUGGESTED_ENTRY_IDS) };
}
