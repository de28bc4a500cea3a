import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { LockedEntry, UnlockedEntry } from '@/src/features/dictionary/entry';
import { useIsOwner } from '@/src/features/upgrade/useUpgrade';
import { layout } from '@/src/theme/layout';
import { getHeadwordSize } from '@/src/theme/typography';

import { Button } from './Button';
import { Card } from './Card';
import { HanziText } from './HanziText';
import { IconBadge } from './IconBadge';
import { NotFoundScreen } from './NotFoundScreen';
import { Notice } from './Notice';
import { ScrollingContent } from './ScrollingContent';
import { StackScreen } from './StackScreen';

interface UnlockedEntryGateProps {
  entryId: string;
  children(entry: UnlockedEntry): ReactNode;
}

/** Renders a screen about one entry, or in its place the locked or the not-found state. */
export function UnlockedEntryGate({ entryId, children }: UnlockedEntryGateProps) {
  const entry = useDictionary().entries.findById(entryId);
  if (!entry) return <NotFoundScreen message="This entry isn't in the dictionary." />;
  return entry.isLocked ? <LockedEntryScreen entry={entry} /> : children(entry);
}

function LockedEntryScreen({ entry }: { entry: LockedEntry }) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <StackScreen title="In the full edition" showsMiniPlayer>
      <ScrollingContent>
        <Card>
          <View style={layout.centered}>
            <IconBadge icon="lock-closed" size={58} />
          </View>
          <HanziText
            testID="headword"
            hanzi={entry.hanzi}
            size={getHeadwordSize(entry.hanzi)}
            isCentered
          />
          {isOwner ? (
            <Notice kind="info" message="This unlocks as soon as your download finishes." />
          ) : (
            <Button
              label="Upgrade"
              kind="primary"
              onPress={() => navigation.navigate('Upgrade', { entryId: entry.id })}
            />
          )}
        </Card>
      </ScrollingContent>
    </StackScreen>
  );
}
