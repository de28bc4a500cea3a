import { View } from 'react-native';

import { layout } from '@/src/theme/layout';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { formatPosition } from '../formatCount';
import { useAnnouncement } from '../useAnnouncement';

interface MoveButtonsProps {
  index: number;
  rowCount: number;
  onMove(fromIndex: number, toIndex: number): void;
}

export function MoveButtons({ index, rowCount, onMove }: MoveButtonsProps) {
  const positionText = `Position ${formatPosition(index, rowCount)}`;
  useAnnouncement(positionText);
  return (
    <>
      <AppText variant="small" color="secondaryText" role="status">
        {positionText}
      </AppText>
      <View style={layout.wrappingRow}>
        <Button
          label="Move up"
          icon="arrow-up"
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
          style={layout.grow}
        />
        <Button
          label="Move down"
          icon="arrow-down"
          disabled={index === rowCount - 1}
          onPress={() => onMove(index, index + 1)}
          style={layout.grow}
        />
      </View>
    </>
  );
}
