import { useDeferredValue, useState } from 'react';

import { AddToListSheet } from '@/src/components/AddToListSheet';
import { IconButton } from '@/src/components/IconButton';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StackScreen } from '@/src/components/StackScreen';
import { UnlockedEntryGate } from '@/src/components/UnlockedEntryGate';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import { useEntryDetails } from '@/src/features/dictionary/useEntryDetails';
import { useShareEntry } from '@/src/features/dictionary/useShareEntry';
import { useLogLookup } from '@/src/features/history/useLookups';

import { EntryActions } from './EntryActions';
import { EntryCard } from './EntryCard';
import { RelatedSections } from './RelatedSections';
import type { ScreenProps } from '../routes';

export function EntryScreen({ route }: ScreenProps<'Entry'>) {
  const { entryId, isPreloaded = false } = route.params;
  useLogLookup(entryId);
  return (
    <UnlockedEntryGate entryId={entryId}>
      {(entry) => <UnlockedEntryScreen entry={entry} isPreloaded={isPreloaded} />}
    </UnlockedEntryGate>
  );
}

function UnlockedEntryScreen({
  entry,
  isPreloaded,
}: {
  entry: UnlockedEntry;
  isPreloaded: boolean;
}) {
  // The card is drawn first, then its details and the actions, and last the sections below them.
  const isFirstRenderDone = useDeferredValue(!isPreloaded, false);
  const details = useEntryDetails(entry, { isEnabled: isFirstRenderDone });
  const areDetailsDrawn = useDeferredValue(details) === details;
  const shareEntry = useShareEntry(entry);
  const [isAddingToList, setIsAddingToList] = useState(false);

  return (
    <StackScreen
      title={entry.isPhrase ? 'Phrase' : 'Word'}
      actions={
        isFirstRenderDone && <IconButton icon="share-outline" label="Share" onPress={shareEntry} />
      }
      showsMiniPlayer
    >
      <ScrollingContent>
        <EntryCard entry={entry} details={details} />
        {details && <EntryActions entryId={entry.id} onAddToList={() => setIsAddingToList(true)} />}
        {details && areDetailsDrawn && <RelatedSections entry={entry} details={details} />}
      </ScrollingContent>
      {isAddingToList && (
        <AddToListSheet
          entryIds={[entry.id]}
          allowsRemoval
          onClose={() => setIsAddingToList(false)}
        />
      )}
    </StackScreen>
  );
}
