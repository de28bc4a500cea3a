import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTiles } from '@/src/components/ActionTiles';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { formatEntryCount } from '@/src/components/formatCount';
import { IconButton } from '@/src/components/IconButton';
import { ListOptionsSheet } from '@/src/components/ListOptionsSheet';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { SearchField } from '@/src/components/SearchField';
import { StackScreen } from '@/src/components/StackScreen';
import { StudyModeSheet } from '@/src/components/StudyModeSheet';
import { useOpenPlaylist } from '@/src/components/useOpenPlaylist';
import { useIsKeyboardVisible } from '@/src/device/keyboard';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { useListEntryIds } from '@/src/features/lists/useListEntries';
import { useListFilter } from '@/src/features/lists/useListFilter';
import { useList } from '@/src/features/lists/useLists';
import { spacing } from '@/src/theme/metrics';

import { EditionTile } from './EditionTile';
import { ListCaption } from './ListCaption';
import { ListEntries } from './ListEntries';
import type { ScreenProps } from '../routes';

export function ListDetailScreen({ route, navigation }: ScreenProps<'ListDetail'>) {
  const { listId } = route.params;
  const { entries } = useDictionary();
  const list = useList(listId);
  const entryIds = useListEntryIds(listId);
  const filter = useListFilter(entryIds ?? []);
  const isKeyboardVisible = useIsKeyboardVisible();
  const openPlaylist = useOpenPlaylist();
  const [sheet, setSheet] = useState<'options' | 'flashcards' | null>(null);

  useEffect(() => {
    if (list === null) navigation.goBack();
  }, [list, navigation]);

  if (!list || !entryIds) return <StackScreen title={list?.name ?? 'List'} />;
  const unlockedIds = entries.filterUnlockedIds(entryIds);
  const source = `list:${listId}` as const;
  const playlist = { listId, title: list.name, entryIds: unlockedIds };
  // While a sheet is open, the keyboard belongs to its rename dialog.
  const isTypingQuery = filter.isAvailable && isKeyboardVisible && sheet === null;
  const showsTiles = !isTypingQuery && !filter.result;

  return (
    <StackScreen
      title={list.name}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="List options"
          onPress={() => setSheet('options')}
        />
      }
      showsMiniPlayer
    >
      {showsTiles && unlockedIds.length > 0 && (
        <ActionTiles
          actions={[
            {
              label: 'Play list',
              icon: 'play',
              onPress: () => openPlaylist(playlist),
            },
            { label: 'Flashcards', icon: 'albums-outline', onPress: () => setSheet('flashcards') },
            {
              label: 'Quiz',
              icon: 'timer-outline',
              onPress: () => navigation.navigate('QuizSetup', { source }),
            },
          ]}
        />
      )}
      {showsTiles && (
        <EditionTile list={list} entryIds={entryIds} unlockedCount={unlockedIds.length} />
      )}
      {filter.isAvailable && (
        <View style={styles.filterField}>
          <SearchField
            label="Search this list"
            placeholder={`Search ${formatEntryCount(entryIds.length)}`}
            query={filter.query}
            onQueryChange={filter.setQuery}
            onFocus={filter.prepareIndex}
          />
        </View>
      )}
      {!filter.isAvailable && entryIds.length > 0 && (
        <ListCaption
          text={`${formatEntryCount(entryIds.length)} · drag to reorder, swipe to remove`}
        />
      )}
      <ListEntries
        listId={listId}
        entryIds={entryIds}
        filterResult={filter.result}
        onPlayFrom={(entryId) => openPlaylist(playlist, entryId)}
      >
        <ScrollingContent>
          <Card>
            <EmptyState
              icon="bookmark-outline"
              title="This list is empty"
              message="Add words from any entry."
            >
              <Button
                label="Find a word"
                kind="primary"
                onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
              />
            </EmptyState>
          </Card>
        </ScrollingContent>
      </ListEntries>
      {sheet === 'options' && <ListOptionsSheet list={list} onClose={() => setSheet(null)} />}
      {sheet === 'flashcards' && (
        <StudyModeSheet
          title="Flashcards"
          source={source}
          modes={['leitner', 'simple']}
          onClose={() => setSheet(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  filterField: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
