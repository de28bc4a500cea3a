import { View } from 'react-native';

import { countCardsPerBox } from '@/src/features/flashcards/cardStatistics';
import {
  type Box,
  BOX_INTERVAL_DAYS,
  BOXES,
  isNewCard,
  type LeitnerCard,
} from '@/src/features/flashcards/leitner';
import { layout } from '@/src/theme/layout';

import { AppText } from './AppText';
import { formatCount, formatNumber } from './formatCount';
import { ProgressBar } from './ProgressBar';

export function formatBoxInterval(box: Box): string {
  const dayCount = BOX_INTERVAL_DAYS[box];
  return dayCount === 0 ? 'this session' : formatCount(dayCount, 'day');
}

export function BoxCounts({ cards }: { cards: readonly LeitnerCard[] }) {
  const counts = countCardsPerBox(cards);
  const newCount = cards.filter(isNewCard).length;
  const firstBoxLabel =
    newCount > 0
      ? `${formatNumber(counts[1] - newCount)} still learning · ${formatNumber(newCount)} new`
      : 'still learning';
  return BOXES.map((box) => (
    <View
      key={box}
      accessible
      role="group"
      aria-label={`Box ${box}: ${formatCount(counts[box], 'card')}`}
      style={layout.tightStack}
    >
      <View style={layout.row}>
        <AppText variant="label">Box {box}</AppText>
        <AppText variant="hint" color="caption" style={layout.fill}>
          {box === 1 ? firstBoxLabel : `back after ${formatBoxInterval(box)}`}
        </AppText>
        <AppText variant="label">{formatNumber(counts[box])}</AppText>
      </View>
      <ProgressBar
        label={`Share of cards in box ${box}`}
        fraction={counts[box] / (cards.length || 1)}
      />
    </View>
  ));
}
