import { useState } from 'react';
import { View } from 'react-native';

import { AddToListSheet } from '@/src/components/AddToListSheet';
import { Button } from '@/src/components/Button';
import { IconButton } from '@/src/components/IconButton';
import { NavigationTile } from '@/src/components/NavigationTile';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StackScreen } from '@/src/components/StackScreen';
import { UnlockedEntryGate } from '@/src/components/UnlockedEntryGate';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import { useEntryDetails } from '@/src/features/dictionary/useEntryDetails';
import { useShareEntry } from '@/src/features/dictionary/useShareEntry';
import { useLogLookup } from '@/src/features/history/useLookups';
import { useListIdsContaining } from '@/src/features/lists/useListEntries';
import { layout } from '@/src/theme/layout';

import { EntryCard } from './EntryCard';
import { RelatedSections } from './RelatedSections';
import type { ScreenProps } from '../routes';

export function EntryScreen({ route, navigation }: ScreenProps<'Entry'>) {
  useLogLookup(route.params.entryId);
  return (
    <UnlockedEntryGate entryId={route.params.entryId}>
      {(entry) => <UnlockedEntryScreen entry={entry} navigation={navigation} />}
    </UnlockedEntryGate>
  );
}

function UnlockedEntryScreen({
  entry,
  navigation,
}: { entry: UnlockedEntry } & Pick<ScreenProps<'Entry'>, 'navigation'>) {
  const details = useEntryDetails(entry);
  const shareEntry = useShareEntry(entry);
  const isInList = Boolean(useListIdsContaining([entry.id])?.length);
  const [isAddingToList, setIsAddingToList] = useState(false);

  return (
    <StackScreen
      title={entry.isPhrase ? 'Phrase' : 'Word'}
      actions={<IconButton icon="share-outline" label="Share" onPress={shareEntry} />}
      showsMiniPlayer
    >
      <ScrollingContent>
        <EntryCard entry={entry} details={details} />
        <View style={layout.stack}>
          <NavigationTile
            icon="mic"
            title="Record & Compare"
            detail="See your tones against the speaker's"
            onPress={() => navigation.navigate('RecordCompare', { entryId: entry.id })}
          />
          <View style={layout.wrappingRow}>
            <Button
              label="Add to list"
              icon={isInList ? 'bookmark' : 'bookmark-outline'}
              onPress={() => setIsAddingToList(true)}
              style={layout.halfWidth}
            />
            <Button
              label="Show"
              icon="expand-outline"
              onPress={() => navigation.navigate('Show', { entryId: entry.id })}
              style={layout.halfWidth}
            />
          </View>
        </View>
        {details && <RelatedSections entry={entry} details={details} />}
      </ScrollingContent>
      {isAddingToList && (
        <AddToListSheet entryIds={[entry.id]} onClose={() => setIsAddingToList(false)} />
      )}
    </StackScreen>
  );
}
