import { useEffect, useState } from 'react';

import { ActionTiles } from '@/src/components/ActionTiles';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { ListOptionsSheet } from '@/src/components/ListOptionsSheet';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StackScreen } from '@/src/components/StackScreen';
import { StudyModeSheet } from '@/src/components/StudyModeSheet';
import { useOpenPlaylist } from '@/src/components/useOpenPlaylist';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { useListEntryIds } from '@/src/features/lists/useListEntries';
import { useList } from '@/src/features/lists/useLists';

import { EditionTile } from './EditionTile';
import { ListEntries } from './ListEntries';
import type { ScreenProps } from '../routes';

export function ListDetailScreen({ route, navigation }: ScreenProps<'ListDetail'>) {
  const { listId } = route.params;
  const { entries } = useDictionary();
  const list = useList(listId);
  const entryIds = useListEntryIds(listId);
  const openPlaylist = useOpenPlaylist();
  const [sheet, setSheet] = useState<'options' | 'flashcards' | null>(null);

  useEffect(() => {
    if (list === null) navigation.goBack();
  }, [list, navigation]);

  if (!list || !entryIds) return <StackScreen title={list?.name ?? 'List'} />;
  const unlockedIds = entries.filterUnlockedIds(entryIds);
  const source = `list:${listId}` as const;
  const playlist = { listId, title: list.name, entryIds: unlockedIds };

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
      {unlockedIds.length > 0 && (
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
      <EditionTile list={list} entryIds={entryIds} unlockedCount={unlockedIds.length} />
      <ListEntries
        listId={listId}
        entryIds={entryIds}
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
