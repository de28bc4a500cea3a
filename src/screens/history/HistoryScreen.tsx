import { StyleSheet, View } from 'react-native';

import { EntryRow } from '@/src/components/EntryRow';
import { formatDay } from '@/src/components/formatTime';
import { ListSectionHeader } from '@/src/components/Section';
import { TabScreen } from '@/src/components/TabScreen';
import { VirtualList } from '@/src/components/VirtualList';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { groupLookupsByDay } from '@/src/features/history/groupLookups';
import { useLookups } from '@/src/features/history/useLookups';
import { useCurrentTime } from '@/src/features/study/useCurrentTime';
import { layout } from '@/src/theme/layout';

import { FlashcardStatistics } from './FlashcardStatistics';
import { LookupsHeader } from './LookupsHeader';
import { QuizScoresCard } from './QuizScoresCard';
import { StreakCard } from './StreakCard';

export function HistoryScreen() {
  const { entries } = useDictionary();
  const now = useCurrentTime();
  const lookups = useLookups();
  const items = groupLookupsByDay(lookups ?? []).flatMap(({ time, entryIds }) => [
    time,
    ...entryIds,
  ]);

  return (
    <TabScreen title="History">
      <VirtualList
        data={items}
        getItemType={(item) => typeof item}
        ListHeaderComponent={
          <View style={[layout.screenContent, items.length > 0 && styles.aboveLookups]}>
            <StreakCard now={now} />
            <FlashcardStatistics now={now} />
            <QuizScoresCard />
            {lookups && <LookupsHeader hasLookups={lookups.length > 0} />}
          </View>
        }
        renderItem={({ item }) =>
          typeof item === 'number' ? (
            <ListSectionHeader title={formatDay(item, now)} />
          ) : (
            <EntryRow entry={entries.findByIdOrPlaceholder(item)} />
          )
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  aboveLookups: { paddingBottom: 0 },
});
