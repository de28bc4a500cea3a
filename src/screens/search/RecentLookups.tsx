import { EntryRow } from '@/src/components/EntryRow';
import { ListSectionHeader } from '@/src/components/Section';
import { VirtualList } from '@/src/components/VirtualList';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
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

/** Before the first lookup, it suggests a few words instead. */
export function RecentLookups() {
  const { entries } = useDictionary();
  const lookups = useLookups();
  if (!lookups) return null;
  const recentIds = [...new Set(lookups.map((lookup) => lookup.entryId))].slice(
    0,
    MAX_RECENT_COUNT,
  );
  const hasLookups = recentIds.length > 0;

  return (
    <VirtualList
      data={(hasLookups ? recentIds : SUGGESTED_ENTRY_IDS).flatMap(
        (id) => entries.findById(id) ?? [],
      )}
      ListHeaderComponent={
        <ListSectionHeader title={hasLookups ? 'Recent lookups' : 'Try these'} />
      }
      renderItem={({ item }) => <EntryRow entry={item} />}
    />
  );
}
