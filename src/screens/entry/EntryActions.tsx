import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/src/components/Button';
import { NavigationTile } from '@/src/components/NavigationTile';
import { useListIdsContaining } from '@/src/features/lists/useListEntries';
import { layout } from '@/src/theme/layout';

export function EntryActions({ entryId, onAddToList }: { entryId: string; onAddToList(): void }) {
  const navigation = useNavigation();
  const isInList = Boolean(useListIdsContaining([entryId])?.length);
  return (
    <View style={layout.stack}>
      <View style={layout.wrappingRow}>
        <Button
          label="Add to list"
          icon={isInList ? 'bookmark' : 'bookmark-outline'}
          onPress={onAddToList}
          style={layout.halfWidth}
        />
        <Button
          label="Show"
          icon="expand-outline"
          onPress={() => navigation.navigate('Show', { entryId })}
          style={layout.halfWidth}
        />
      </View>
      <NavigationTile
        icon="mic"
        title="Record & Compare"
        detail="See your tones against the speaker's"
        onPress={() => navigation.navigate('RecordCompare', { entryId })}
      />
    </View>
  );
}
