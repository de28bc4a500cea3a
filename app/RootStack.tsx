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
      <Stack.Screen name="Entry" component={EntryScreen} />
      <Stack.Screen name="RecordCompare" component={RecordCompareScreen} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      <Stack.Screen name="ListDetail" component={ListDetailScreen} />
      <Stack.Screen name="ReadyMadeLists" component={ReadyMadeListsScreen} />
      <Stack.Screen name="ImportList" component={ImportListScreen} />
      <Stack.Screen name="QuizSetup" component={QuizSetupScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ToneGuide" component={ToneGuideScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Group screenOptions={{ animation: 'fade_from_bottom' }}>
        <Stack.Screen name="Show" component={ShowScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="SimpleFlashcards" component={SimpleFlashcardsScreen} />
        <Stack.Screen name="LeitnerFlashcards" component={LeitnerFlashcardsScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="QuizResult" component={QuizResultScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
