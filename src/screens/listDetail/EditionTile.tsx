import { StyleSheet, View } from 'react-native';

import { formatEntryCount, formatUnlockedCount } from '@/src/components/formatCount';
import { NavigationTile } from '@/src/components/NavigationTile';
import { UpgradeOffer } from '@/src/components/UpgradeOffer';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { StudyList } from '@/src/features/lists/listStorage';
import { findNewlyUnlockedIds, getReadyMadeEntryIds } from '@/src/features/lists/readyMadeLists';
import { useAddListEntries } from '@/src/features/lists/useListEntries';
import { spacing } from '@/src/theme/metrics';

interface EditionTileProps {
  list: StudyList;
  entryIds: readonly string[];
  unlockedCount: number;
}

/** Offers the upgrade for a mostly locked list, and afterwards the rest of a ready-made one. */
export function EditionTile({ list, entryIds, unlockedCount }: EditionTileProps) {
  const dictionary = useDictionary();
  const { mutate: addEntries } = useAddListEntries();
  const readyMadeEntryIds = list.readyMadeId
    ? getReadyMadeEntryIds(dictionary, list.readyMadeId)
    : [];

  if (unlockedCount < entryIds.length / 2) {
    return (
      <View style={styles.frame}>
        <UpgradeOffer detail={formatUnlockedCount(unlockedCount, entryIds.length)} />
      </View>
    );
  }

  const newIds = findNewlyUnlockedIds(dictionary, readyMadeEntryIds, entryIds);
  if (newIds.length === 0) return null;
  return (
    <View style={styles.frame}>
      <NavigationTile
        icon="lock-open-outline"
        title="Complete this list"
        detail={`Add ${formatEntryCount(newIds.length)}`}
        trailingIcon="add"
        onPress={() => addEntries({ listId: list.id, entryIds: newIds })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
