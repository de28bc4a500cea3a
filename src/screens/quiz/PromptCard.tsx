import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { HanziText } from '@/src/components/HanziText';
import { Headword } from '@/src/components/Headword';
import { IconButton } from '@/src/components/IconButton';
import { PinyinText } from '@/src/components/PinyinText';
import { Overline } from '@/src/components/Section';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import { usePlayPressProps } from '@/src/features/playback/usePlayPressProps';
import type { QuestionType } from '@/src/features/quiz/quizOptions';
import type { QuizResponse } from '@/src/features/quiz/quizSession';
import { maskHanzi } from '@/src/features/study/maskHanzi';
import { layout } from '@/src/theme/layout';
import { radii, spacing } from '@/src/theme/metrics';
import { hanziSizes } from '@/src/theme/typography';

import { useIsShortScreen } from './useIsShortScreen';

const INSTRUCTIONS: Record<QuestionType, string> = {
  'zh-en': 'What does this mean?',
  'en-zh': 'Choose the Chinese for',
  audio: 'What did you hear?',
};

interface PromptCardProps {
  answer: UnlockedEntry;
  questionType: QuestionType;
  response: QuizResponse | undefined;
}

function getHeading({ answer, questionType, response }: PromptCardProps) {
  if (!response) return { text: INSTRUCTIONS[questionType], color: 'caption' } as const;
  if (response.chosenId === answer.id) return { text: 'Correct', color: 'success' } as const;
  return { text: response.chosenId === null ? "Time's up" : 'Not quite', color: 'error' } as const;
}

export function PromptCard(props: PromptCardProps) {
  const heading = getHeading(props);
  useAnnouncement(heading.text);
  return (
    <Card style={styles.card}>
      <Overline color={heading.color} role="status" isCentered>
        {heading.text}
      </Overline>
      <View testID="quiz-prompt" style={layout.centered}>
        <Prompt {...props} />
      </View>
    </Card>
  );
}

function Prompt({ answer, questionType, response }: PromptCardProps) {
  const getPlayProps = usePlayPressProps();
  const isShortScreen = useIsShortScreen();
  if (questionType === 'en-zh') {
    return (
      <AppText variant={isShortScreen && answer.isPhrase ? 'heading' : 'statistic'} isCentered>
        {maskHanzi(answer.senses[0])}
      </AppText>
    );
  }
  if (questionType === 'audio' && !response) {
    return (
      <IconButton
        icon="volume-high"
        iconSize={30}
        label="Play again"
        isAccent
        {...getPlayProps(answer.id)}
        style={styles.replay}
      />
    );
  }
  if (!isShortScreen) return <Headword entry={answer} isCentered />;
  return (
    <>
      <HanziText
        hanzi={answer.hanzi}
        reading={answer.reading}
        size={answer.hanzi.length > 5 ? hanziSizes.small : hanziSizes.large}
        isCentered
      />
      <PinyinText reading={answer.reading} color="secondaryText" isCentered />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    marginBottom: spacing.xs,
  },
  replay: { width: 72, height: 72, marginVertical: spacing.xs, borderRadius: radii.round },
});
