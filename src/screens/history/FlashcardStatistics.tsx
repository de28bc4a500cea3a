import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { BoxCounts } from '@/src/components/BoxCounts';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { formatCount, formatNumber } from '@/src/components/formatCount';
import { forecastDueCards } from '@/src/features/flashcards/cardStatistics';
import { useCards } from '@/src/features/flashcards/useCards';
import { radii, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 64;

export function FlashcardStatistics({ now }: { now: number }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const cards = useCards();
  if (!cards) return null;

  if (cards.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="albums-outline"
          title="No cards in your boxes yet"
          message="Cards move up five boxes as you learn them. You'll see here what is due each day."
        >
          <Button
            label="Go to Study"
            onPress={() => navigation.navigate('Tabs', { screen: 'Study' })}
          />
        </EmptyState>
      </Card>
    );
  }

  const forecast = forecastDueCards(cards, now);
  const largestCount = Math.max(1, ...forecast.map(({ cardCount }) => cardCount));
  return (
    <>
      <Card title="Cards per box">
        <BoxCounts cards={cards} />
      </Card>
      <Card title="Reviews in the coming week">
        <View style={styles.forecast}>
          {forecast.map(({ day, cardCount }, index) => {
            const dayName = index === 0 ? 'Today' : format(day, 'EEE');
            return (
              <View
                key={index}
                accessible
                role="group"
                aria-label={`${dayName}: ${formatCount(cardCount, 'card')}`}
                style={styles.day}
              >
                <AppText variant="tab" maxFontSizeMultiplier={1.1}>
                  {formatNumber(cardCount)}
                </AppText>
                <View
                  style={[
                    styles.bar,
                    cardCount > 0 && styles.filledBar,
                    { height: MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT * cardCount) / largestCount },
                  ]}
                />
                <AppText variant="tab" color="caption" maxFontSizeMultiplier={1}>
                  {dayName}
                </AppText>
              </View>
            );
          })}
        </View>
      </Card>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  forecast: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: 22, borderRadius: radii.small, backgroundColor: colors.track },
  filledBar: { backgroundColor: colors.accent },
}));
