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
  const lastIndex = rowCount - 1;
  const moves = [
    { label: 'Move up', icon: 'arrow-up', toIndex: Math.max(index - 1, 0) },
    { label: 'Move down', icon: 'arrow-down', toIndex: Math.min(index + 1, lastIndex) },
    { label: 'To top', icon: 'arrow-up-circle-outline', toIndex: 0 },
    { label: 'To bottom', icon: 'arrow-down-circle-outline', toIndex: lastIndex },
  ] as const;
  return (
    <>
      <AppText variant="small" color="secondaryText" role="status">
        {positionText}
      </AppText>
      <View style={layout.wrappingRow}>
        {moves.map(({ label, icon, toIndex }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            disabled={toIndex === index}
            onPress={() => onMove(index, toIndex)}
            style={layout.halfWidth}
          />
        ))}
      </View>
    </>
  );
}
