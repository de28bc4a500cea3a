import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { DoubleTapGuard } from '@/src/components/DoubleTapGuard';
import { formatSeconds } from '@/src/components/formatTime';
import { IconButton } from '@/src/components/IconButton';
import { RaisedPressable } from '@/src/components/RaisedPressable';
import { MAX_TAKES_PER_ENTRY, type Take } from '@/src/features/pronunciation/takes/takeStorage';
import { usePlayTake } from '@/src/features/pronunciation/takes/usePlayTake';
import { useDeleteTakes } from '@/src/features/pronunciation/takes/useTakes';
import { layout } from '@/src/theme/layout';
import { radii } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

interface TakePickerProps {
  takes: readonly Take[];
  selectedTake: Take;
  isRecorderBusy: boolean;
  onSelect(takeId: string): void;
}

export function TakePicker({ takes, selectedTake, isRecorderBusy, onSelect }: TakePickerProps) {
  const styles = useStyles();
  const playTake = usePlayTake();
  const { mutate: deleteTakes, isPending } = useDeleteTakes();

  function renderSlot(index: number) {
    const take = takes[index];
    if (!take) return <View key={index} style={styles.emptySlot} />;
    const isSelected = take === selectedTake;
    return (
      <RaisedPressable
        key={index}
        role="radio"
        aria-checked={isSelected}
        aria-label={`Take ${index + 1}`}
        isAccent={isSelected}
        disabled={isRecorderBusy}
        onPress={() => {
          onSelect(take.id);
          void playTake(take, 1);
        }}
        style={styles.slot}
      >
        <AppText variant="button" color={isSelected ? 'onAccent' : 'text'}>
          {index + 1}
        </AppText>
        <AppText
          variant="hint"
          color={isSelected ? 'onAccent' : 'caption'}
          maxFontSizeMultiplier={1.1}
        >
          {formatSeconds(take.durationMs)}
        </AppText>
      </RaisedPressable>
    );
  }

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="strong">Your takes</AppText>
          <AppText variant="hint" color="caption">
            The last {MAX_TAKES_PER_ENTRY} are kept.
          </AppText>
        </View>
        <IconButton
          icon="trash-outline"
          label={`Delete take ${takes.indexOf(selectedTake) + 1}`}
          disabled={isPending || isRecorderBusy}
          onPress={() => deleteTakes({ takeId: selectedTake.id })}
        />
      </View>
      <View role="radiogroup" aria-label="Your takes" style={styles.slots}>
        {Array.from({ length: MAX_TAKES_PER_ENTRY }, (_, index) => renderSlot(index))}
      </View>
      <DoubleTapGuard key={takes.length} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  slots: { flexDirection: 'row', gap: 5 },
  slot: { flex: 1, minHeight: 52 },
  emptySlot: {
    flex: 1,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
