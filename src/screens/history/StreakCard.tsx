import { getISODay } from 'date-fns/getISODay';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { formatCount } from '@/src/components/formatCount';
import { IconBadge } from '@/src/components/IconBadge';
import { Overline } from '@/src/components/Section';
import { countStreak, shiftLocalDate, toLocalDate } from '@/src/features/history/streak';
import { useStudyDays } from '@/src/features/history/studyDays';
import { layout } from '@/src/theme/layout';
import { radii } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

const WEEK_COUNT = 4;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

function describeStreak(dayCount: number, hasStudiedToday: boolean): string {
  if (hasStudiedToday) return "You've studied today.";
  return dayCount > 0 ? 'Study today to keep it going.' : 'Flashcards or a quiz will start one.';
}

export function StreakCard({ now }: { now: number }) {
  const styles = useStyles();
  const studyDays = useStudyDays();
  const today = toLocalDate(now);
  const dayCount = countStreak(studyDays, today);
  const firstMonday = shiftLocalDate(today, 1 - getISODay(now) - 7 * (WEEK_COUNT - 1));
  const dates = Array.from({ length: 7 * WEEK_COUNT }, (_, offset) =>
    shiftLocalDate(firstMonday, offset),
  );
  const studiedCount = dates.filter((date) => studyDays.has(date)).length;

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Overline>Study streak</Overline>
          <AppText variant="display">{formatCount(dayCount, 'day')}</AppText>
          <AppText variant="small" color="secondaryText">
            {describeStreak(dayCount, studyDays.has(today))}
          </AppText>
        </View>
        <IconBadge icon={dayCount > 0 ? 'flame' : 'flame-outline'} size={52} />
      </View>
      <View
        accessible
        role="img"
        aria-label={`Studied on ${formatCount(studiedCount, 'day')} in the last ${WEEK_COUNT} weeks`}
        style={styles.calendar}
      >
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="tab"
            color="caption"
            isCentered
            maxFontSizeMultiplier={1.25}
            style={styles.cell}
          >
            {initial}
          </AppText>
        ))}
        {dates.map((date) => {
          const isStudied = studyDays.has(date);
          return (
            <View key={date} style={[styles.cell, layout.centered]}>
              <View
                style={[
                  layout.centered,
                  styles.day,
                  date <= today && styles.pastDay,
                  date === today && styles.today,
                  isStudied && styles.studiedDay,
                ]}
              >
                <AppText
                  variant={isStudied ? 'label' : 'hint'}
                  color={isStudied ? 'onAccent' : 'caption'}
                  maxFontSizeMultiplier={1.25}
                >
                  {Number(date.slice(-2))}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  calendar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  cell: { width: '14.28%' },
  day: { width: 32, height: 32, borderRadius: radii.round },
  pastDay: { backgroundColor: colors.inset },
  today: { borderWidth: 2, borderColor: colors.accent },
  studiedDay: { backgroundColor: colors.accent },
}));
