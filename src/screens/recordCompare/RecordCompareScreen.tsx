import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { IconButton } from '@/src/components/IconButton';
import { Notice } from '@/src/components/Notice';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StackScreen } from '@/src/components/StackScreen';
import { UnlockedEntryGate } from '@/src/components/UnlockedEntryGate';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import { useEntryDetails } from '@/src/features/dictionary/useEntryDetails';
import { useMicrophonePermission } from '@/src/features/pronunciation/takes/useMicrophonePermission';
import { type RecorderFailure, useRecorder } from '@/src/features/pronunciation/takes/useRecorder';
import { useSaveTake, useTakeReport, useTakes } from '@/src/features/pronunciation/takes/useTakes';

import { MicrophoneDeniedCard } from './MicrophoneDeniedCard';
import { RecordButton } from './RecordButton';
import { TakePicker } from './TakePicker';
import { TonesCard } from './TonesCard';
import { WaveformsCard } from './WaveformsCard';
import type { ScreenProps } from '../routes';

const FAILURE_MESSAGES: Record<RecorderFailure, string> = {
  tooShort: 'Keep holding the button while you speak.',
  silence: "We didn't hear a voice. Move closer and try again.",
  unclear: "We couldn't make out a word, so that take wasn't saved. Try again.",
  interrupted: 'The recording was interrupted, so it was not saved.',
  microphoneUnavailable: "The microphone isn't available. Another app may be using it.",
  saveFailed: "Couldn't save that take. Free up some storage and try again.",
};

export function RecordCompareScreen({ route, navigation }: ScreenProps<'RecordCompare'>) {
  return (
    <UnlockedEntryGate entryId={route.params.entryId}>
      {(entry) => (
        <Comparison entry={entry} onOpenToneGuide={() => navigation.navigate('ToneGuide')} />
      )}
    </UnlockedEntryGate>
  );
}

function Comparison({ entry, onOpenToneGuide }: { entry: UnlockedEntry; onOpenToneGuide(): void }) {
  const details = useEntryDetails(entry);
  const takes = useTakes(entry.id) ?? [];
  const [selectedTakeId, setSelectedTakeId] = useState<string>();
  const take = takes.find(({ id }) => id === selectedTakeId) ?? takes.at(-1);
  const report = useTakeReport(entry, take);
  const { permission, requestPermission } = useMicrophonePermission();
  const { state, startRecording, stopRecording } = useRecorder(useSaveTake(entry));
  const scrollViewRef = useRef<ScrollView>(null);
  // A failure stands in for the previous take's verdicts until a take is picked.
  const failure = state.phase === 'idle' && !selectedTakeId ? state.failure : undefined;
  const shownReport = state.phase === 'idle' ? report : undefined;
  const unsavedReport = state.phase === 'saving' ? state.report : undefined;
  // A sound would discard the take being recorded, and until it is saved `take` is the previous one.
  const isRecorderBusy = state.phase !== 'idle';

  function handleStart() {
    if (permission !== 'granted') return requestPermission();
    setSelectedTakeId(undefined);
    void startRecording();
  }

  function handleStop() {
    stopRecording();
    // The verdict appears in the first card.
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <StackScreen
      title="Record & Compare"
      actions={<IconButton icon="help" label="Tone guide" onPress={onOpenToneGuide} />}
      footer={
        permission !== 'denied' && (
          <>
            {failure && <Notice kind="error" message={FAILURE_MESSAGES[failure]} />}
            <RecordButton state={state} onStart={handleStart} onStop={handleStop} />
          </>
        )
      }
    >
      {details && (
        <ScrollingContent ref={scrollViewRef}>
          {permission === 'denied' && <MicrophoneDeniedCard onRetry={requestPermission} />}
          <TonesCard
            entry={entry}
            nativeProfile={details.nativeProfile}
            report={unsavedReport ?? (failure ? undefined : shownReport)}
            isRecorderBusy={isRecorderBusy}
          />
          <WaveformsCard
            entry={entry}
            details={details}
            take={take}
            takeWaveform={shownReport?.waveform}
            isRecorderBusy={isRecorderBusy}
          />
          {take && (
            <TakePicker
              takes={takes}
              selectedTake={take}
              isRecorderBusy={isRecorderBusy}
              onSelect={setSelectedTakeId}
            />
          )}
          <AppText variant="hint" color="caption" isCentered>
            This judges tones, not consonants or vowels. It learns your pitch range as you record,
            and your takes never leave this phone.
          </AppText>
        </ScrollingContent>
      )}
    </StackScreen>
  );
}
