import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Dialog } from '@/src/components/Dialog';
import { EmptySourceScreen } from '@/src/components/EmptySourceScreen';
import { formatPosition } from '@/src/components/formatCount';
import { IconButton } from '@/src/components/IconButton';
import { PlayButton } from '@/src/components/PlayButton';
import { recordStudyDay } from '@/src/features/history/studyDays';
import { updateStudyPreferences, useStudyPreferences } from '@/src/features/study/studyPreferences';
import { useSourceName, useStudySession } from '@/src/features/study/useStudySource';
import { layout } from '@/src/theme/layout';

import { FlashcardScreen } from './FlashcardScreen';
import type { ScreenProps } from '../routes';

export function SimpleFlashcardsScreen({ route, navigation }: ScreenProps<'SimpleFlashcards'>) {
  const { source } = route.params;
  const title = useSourceName(source);
  const entryIds = useStudySession(source, (sourceIds) => sourceIds);
  const entryIdsBySource = useStudyPreferences((preferences) => preferences.simpleEntryIdsBySource);
  if (!entryIds) return null;
  const index = Math.max(entryIds.indexOf(entryIdsBySource[source] ?? ''), 0);
  const entryId = entryIds[index];
  if (entryId === undefined) return <EmptySourceScreen title={title} />;
  const isLastCard = index === entryIds.length - 1;

  function showCard(nextEntryId: string | undefined) {
    if (nextEntryId === undefined) navigation.goBack();
    updateStudyPreferences({
      simpleEntryIdsBySource: { ...entryIdsBySource, [source]: nextEntryId },
    });
    recordStudyDay();
  }

  return (
    <FlashcardScreen
      title={title}
      entryId={entryId}
      cardKey={index}
      actions={index > 0 && <StartOverButton onConfirm={() => showCard(entryIds[0])} />}
      progress={{
        fraction: (index + 1) / entryIds.length,
        label: formatPosition(index, entryIds.length),
      }}
      renderFooter={({ entry, wasRevealed }) => (
        <View style={layout.row}>
          <Button
            label="Previous"
            disabled={index === 0}
            onPress={() => showCard(entryIds[index - 1])}
            style={layout.grow}
          />
          {wasRevealed && <PlayButton entry={entry} />}
          <Button
            label={isLastCard ? 'Finish' : 'Next'}
            kind="primary"
            onPress={() => showCard(entryIds[index + 1])}
            style={layout.grow}
          />
        </View>
      )}
    />
  );
}

function StartOverButton({ onConfirm }: { onConfirm(): void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="refresh" label="Start over" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Start over?"
          message="You'll go back to the first card."
          confirmLabel="Start over"
          onConfirm={onConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
