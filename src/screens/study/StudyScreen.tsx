import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { ChoiceRow } from '@/src/components/ChoiceRow';
import { formatEntryCount } from '@/src/components/formatCount';
import { NavigationTile } from '@/src/components/NavigationTile';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { Overline } from '@/src/components/Section';
import { Sheet } from '@/src/components/Sheet';
import { TabScreen } from '@/src/components/TabScreen';
import { useCards } from '@/src/features/flashcards/useCards';
import { STUDY_MODE_IDS, STUDY_MODES } from '@/src/features/study/studyModes';
import { updateStudyPreferences, useStudyPreferences } from '@/src/features/study/studyPreferences';
import { useSourceChoices } from '@/src/features/study/useSourceChoices';

import { ReviewCard } from './ReviewCard';

export function StudyScreen() {
  const navigation = useNavigation();
  const preferences = useStudyPreferences();
  const cards = useCards();
  const choices = useSourceChoices(preferences.source);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const selectedChoice = choices.find(({ source }) => source === preferences.source) ?? choices[0];

  return (
    <TabScreen title="Study">
      {selectedChoice && cards && (
        <ScrollingContent>
          <ReviewCard cards={cards} />
          <Card title="Choose what to practise">
            <Overline>Source</Overline>
            <NavigationTile
              icon={
                selectedChoice.source === 'phrase-book' ? 'chatbubbles-outline' : 'bookmark-outline'
              }
              title={selectedChoice.name}
              detail={formatEntryCount(selectedChoice.entryCount)}
              trailingIcon="chevron-down"
              accessibilityHint="Changes the source"
              onPress={() => setIsChoosingSource(true)}
            />
            <Overline>Mode</Overline>
            <View role="radiogroup" aria-label="Mode">
              {STUDY_MODE_IDS.map((mode) => (
                <ChoiceRow
                  key={mode}
                  role="radio"
                  label={STUDY_MODES[mode].name}
                  detail={STUDY_MODES[mode].detail}
                  isChecked={mode === preferences.mode}
                  onPress={() => updateStudyPreferences({ mode })}
                />
              ))}
            </View>
            <Button
              label="Start"
              icon="play"
              onPress={() =>
                navigation.navigate(STUDY_MODES[preferences.mode].route, {
                  source: selectedChoice.source,
                })
              }
            />
          </Card>
        </ScrollingContent>
      )}
      {isChoosingSource && (
        <Sheet title="Source" onClose={() => setIsChoosingSource(false)}>
          {choices.map(({ source, name, entryCount }) => (
            <ChoiceRow
              key={source}
              role="radio"
              label={name}
              detail={formatEntryCount(entryCount)}
              isChecked={source === selectedChoice?.source}
              onPress={() => {
                updateStudyPreferences({ source });
                setIsChoosingSource(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </TabScreen>
  );
}
