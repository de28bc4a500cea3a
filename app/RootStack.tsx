import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { renderScreenLayout, STACK_PRESENTATION } from '@/src/device/screenStacking';
import { CategoryScreen } from '@/src/screens/category/CategoryScreen';
import { CreditsScreen } from '@/src/screens/credits/CreditsScreen';
import { EntryScreen } from '@/src/screens/entry/EntryScreen';
import { LeitnerFlashcardsScreen } from '@/src/screens/flashcards/LeitnerFlashcardsScreen';
import { SimpleFlashcardsScreen } from '@/src/screens/flashcards/SimpleFlashcardsScreen';
import { ImportListScreen } from '@/src/screens/importList/ImportListScreen';
import { ListDetailScreen } from '@/src/screens/listDetail/ListDetailScreen';
import { PlayerScreen } from '@/src/screens/player/PlayerScreen';
import { QuizScreen } from '@/src/screens/quiz/QuizScreen';
import { QuizResultScreen } from '@/src/screens/quizResult/QuizResultScreen';
import { QuizSetupScreen } from '@/src/screens/quizSetup/QuizSetupScreen';
import { ReadyMadeListsScreen } from '@/src/screens/readyMadeLists/ReadyMadeListsScreen';
import { RecordCompareScreen } from '@/src/screens/recordCompare/RecordCompareScreen';
import type { RootStackParamList } from '@/src/screens/routes';
import { SettingsScreen } from '@/src/screens/settings/SettingsScreen';
import { ShowScreen } from '@/src/screens/show/ShowScreen';
import { ToneGuideScreen } from '@/src/screens/toneGuide/ToneGuideScreen';
import { UpgradeScreen } from '@/src/screens/upgrade/UpgradeScreen';

import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With Metro's inline requires, `getComponent` loads a screen's code when it is first opened. */
export function RootStack() {
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        presentation: STACK_PRESENTATION,
        // iOS would otherwise go back when a thumb drifts on Record or on a row.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Entry" getComponent={() => EntryScreen} />
      <Stack.Screen name="RecordCompare" getComponent={() => RecordCompareScreen} />
      <Stack.Screen name="Category" getComponent={() => CategoryScreen} />
      <Stack.Screen name="ListDetail" getComponent={() => ListDetailScreen} />
      <Stack.Screen name="ReadyMadeLists" getComponent={() => ReadyMadeListsScreen} />
      <Stack.Screen name="ImportList" getComponent={() => ImportListScreen} />
      <Stack.Screen name="QuizSetup" getComponent={() => QuizSetupScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="ToneGuide" getComponent={() => ToneGuideScreen} />
      <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
      <Stack.Group screenOptions={{ animation: 'fade_from_bottom' }}>
        <Stack.Screen name="Show" getComponent={() => ShowScreen} />
        <Stack.Screen name="Player" getComponent={() => PlayerScreen} />
        <Stack.Screen name="SimpleFlashcards" getComponent={() => SimpleFlashcardsScreen} />
        <Stack.Screen name="LeitnerFlashcards" getComponent={() => LeitnerFlashcardsScreen} />
        <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
        <Stack.Screen name="QuizResult" getComponent={() => QuizResultScreen} />
        <Stack.Screen name="Upgrade" getComponent={() => UpgradeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
