import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionTiles } from '@/src/components/ActionTiles';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { ListOptionsSheet } from '@/src/components/ListOptionsSheet';
import { NewListDialog } from '@/src/components/NewListDialog';
import { ReadyMadeListTile } from '@/src/components/ReadyMadeListTile';
import { MoveButtons } from '@/src/components/reorder/MoveButtons';
import { ReorderableList } from '@/src/components/reorder/ReorderableList';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { Section } from '@/src/components/Section';
import { TabScreen } from '@/src/components/TabScreen';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { StudyList } from '@/src/features/lists/listStorage';
import { moveItem } from '@/src/features/lists/moveItem';
import { createReadyMadeGroups } from '@/src/features/lists/readyMadeLists';
import { useLists, useReorderLists } from '@/src/features/lists/useLists';

import { ListRow } from './ListRow';

export function ListsScreen() {
  const navigation = useNavigation();
  const lists = useLists();
  const [isCreatingList, setIsCreatingList] = useState(false);

  return (
    <TabScreen title="Lists">
      <ActionTiles
        actions={[
          { label: 'New list', icon: 'add', onPress: () => setIsCreatingList(true) },
          {
            label: 'Ready-made',
            icon: 'library-outline',
            onPress: () => navigation.navigate('ReadyMadeLists'),
          },
          {
            label: 'Import',
            icon: 'download-outline',
            onPress: () => navigation.navigate('ImportList'),
          },
        ]}
      />
      {lists && (lists.length === 0 ? <NoLists /> : <UserLists lists={lists} />)}
      {isCreatingList && <NewListDialog onClose={() => setIsCreatingList(false)} />}
    </TabScreen>
  );
}

function NoLists() {
  const suggestions = createReadyMadeGroups(useDictionary()).flatMap((group) =>
    group.lists.slice(0, 1),
  );
  return (
    <ScrollingContent>
      <Card>
        <EmptyState
          icon="bookmark-outline"
          title="No lists yet"
          message="Collect words and phrases, then play them hands-free, study them or take a quiz."
        />
      </Card>
      <Section title="Start with one tap">
        {suggestions.map((list) => (
          <ReadyMadeListTile key={list.name} list={list} />
        ))}
      </Section>
    </ScrollingContent>
  );
}

function UserLists({ lists }: { lists: StudyList[] }) {
  const reorderLists = useReorderLists();
  const [optionsListId, setOptionsListId] = useState<string>();
  const optionsList = lists.find((list) => list.id === optionsListId);
  const moveList = (fromIndex: number, toIndex: number) =>
    reorderLists(moveItem(lists, fromIndex, toIndex));

  return (
    <>
      <ReorderableList
        items={lists}
        getKey={(list) => list.id}
        renderRow={(list) => (
          <ListRow list={list} onOpenOptions={() => setOptionsListId(list.id)} />
        )}
        onMove={moveList}
      />
      {optionsList && (
        <ListOptionsSheet list={optionsList} onClose={() => setOptionsListId(undefined)}>
          <MoveButtons
            index={lists.indexOf(optionsList)}
            rowCount={lists.length}
            onMove={moveList}
          />
        </ListOptionsSheet>
      )}
    </>
  );
}
