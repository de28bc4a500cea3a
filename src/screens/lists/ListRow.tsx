import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { FlatPressable } from '@/src/components/FlatPressable';
import { formatEntryCount } from '@/src/components/formatCount';
import { HanziText } from '@/src/components/HanziText';
import { Icon } from '@/src/components/Icon';
import { DragHandle } from '@/src/components/reorder/DragHandle';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { StudyList } from '@/src/features/lists/listStorage';
import { layout } from '@/src/theme/layout';
import { radii, sizes, spacing } from '@/src/theme/metrics';
import { hanziSizes } from '@/src/theme/typography';
import { createStylesHook } from '@/src/theme/useColors';

export function ListRow({ list, onOpenOptions }: { list: StudyList; onOpenOptions(): void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { hanzi, reading } = useDictionary().entries.findByIdOrPlaceholder(list.firstEntryId ?? '');
  const [coverCharacter] = hanzi;

  return (
    <View testID="list-row" style={styles.row}>
      <FlatPressable
        onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
        style={styles.summary}
      >
        <View aria-hidden style={[layout.centered, styles.cover]}>
          {coverCharacter ? (
            <HanziText
              hanzi={coverCharacter}
              reading={reading}
              size={hanziSizes.row}
              maxFontSizeMultiplier={1}
            />
          ) : (
            <Icon name="bookmark-outline" color="secondaryText" />
          )}
        </View>
        <View style={layout.fill}>
          <AppText variant="strong">{list.name}</AppText>
          <AppText variant="small" color="secondaryText">
            {formatEntryCount(list.entryCount)}
          </AppText>
        </View>
      </FlatPressable>
      <FlatPressable
        aria-label={`Options for ${list.name}`}
        onPress={onOpenOptions}
        style={layout.centered}
      >
        <Icon name="ellipsis-horizontal" color="secondaryText" />
      </FlatPressable>
      <DragHandle rowName={list.name} onPress={onOpenOptions} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.gutter,
  },
  cover: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
