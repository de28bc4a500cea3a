import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptySourceScreen } from '@/src/components/EmptySourceScreen';
import { formatPosition } from '@/src/components/formatCount';
import { PlayButton } from '@/src/components/PlayButton';
import { useSourceName, useStudySession } from '@/src/features/study/useStudySource';
import { layout } from '@/src/theme/layout';

import { FlashcardScreen } from './FlashcardScreen';
import type { ScreenProps } from '../routes';

export function SimpleFlashcardsScreen({ route, navigation }: ScreenProps<'SimpleFlashcards'>) {
  const title = useSourceName(route.params.source);
  const entryIds = useStudySession(route.params.source, (sourceIds) => sourceIds);
  const [index, setIndex] = useState(0);
  if (!entryIds) return null;
  const entryId = entryIds[index];
  if (entryId === undefined) return <EmptySourceScreen title={title} />;
  const isLastCard = index === entryIds.length - 1;

  return (
    <FlashcardScreen
      title={title}
      entryId={entryId}
      cardKey={index}
      progress={{
        fraction: (index + 1) / entryIds.length,
        label: formatPosition(index, entryIds.length),
      }}
      renderFooter={({ entry, wasRevealed }) => (
        <View style={layout.row}>
          <Button
            label="Previous"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
            style={layout.grow}
          />
          {wasRevealed && <PlayButton entry={entry} />}
          <Button
            label={isLastCard ? 'Finish' : 'Next'}
            kind="primary"
            onPress={() => (isLastCard ? navigation.goBack() : setIndex(index + 1))}
            style={layout.grow}
          />
        </View>
      )}
    />
  );
}
