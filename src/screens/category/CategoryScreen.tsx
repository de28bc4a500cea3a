import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTiles } from '@/src/components/ActionTiles';
import { AddToListSheet } from '@/src/components/AddToListSheet';
import { EntryRow } from '@/src/components/EntryRow';
import { formatCount } from '@/src/components/formatCount';
import { NotFoundScreen } from '@/src/components/NotFoundScreen';
import { ListSectionHeader } from '@/src/components/Section';
import { StackScreen } from '@/src/components/StackScreen';
import { StudyModeSheet } from '@/src/components/StudyModeSheet';
import { UpgradeOffer } from '@/src/components/UpgradeOffer';
import { useOpenPlaylist } from '@/src/components/useOpenPlaylist';
import { VirtualList } from '@/src/components/VirtualList';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { findCategory, groupPhrases } from '@/src/features/phrasebook/phraseBook';
import { spacing } from '@/src/theme/metrics';

import type { ScreenProps } from '../routes';

export function CategoryScreen({ route }: ScreenProps<'Category'>) {
  const dictionary = useDictionary();
  const openPlaylist = useOpenPlaylist();
  const [sheet, setSheet] = useState<'study' | 'addToList' | null>(null);
  const category = findCategory(dictionary, route.params.categoryId);
  if (!category) return <NotFoundScreen message="This category isn't in the phrase book." />;

  const { sections, lockedEntries } = groupPhrases(dictionary, category);
  const entryIds = sections.flatMap((section) => section.entries.map((entry) => entry.id));
  const lockedSections =
    lockedEntries.length > 0 ? [{ name: 'In the full edition', entries: lockedEntries }] : [];

  return (
    <StackScreen title={category.name} showsMiniPlayer>
      <VirtualList
        data={[...sections, ...lockedSections].flatMap(({ name, entries }) => [name, ...entries])}
        getItemType={(item) => typeof item}
        ListHeaderComponent={
          <ActionTiles
            actions={[
              {
                label: 'Play all',
                icon: 'play',
                onPress: () => openPlaylist({ title: category.name, entryIds }),
              },
              { label: 'Study', icon: 'albums-outline', onPress: () => setSheet('study') },
              {
                label: 'Add all to list',
                icon: 'bookmark-outline',
                onPress: () => setSheet('addToList'),
              },
            ]}
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {lockedEntries.length > 0 && (
              <UpgradeOffer
                detail={`${formatCount(lockedEntries.length, 'more phrase')} in ${category.name}`}
              />
            )}
          </View>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <ListSectionHeader title={item} />
          ) : (
            <EntryRow entry={item} arrangement="englishFirst" />
          )
        }
      />
      {sheet === 'study' && (
        <StudyModeSheet
          title="Study"
          source={`category:${category.id}`}
          modes={['leitner', 'simple', 'quiz']}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'addToList' && (
        <AddToListSheet
          entryIds={entryIds}
          suggestedName={category.name}
          onClose={() => setSheet(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.gutter },
});
