import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuizOptions } from '@/src/features/quiz/quizOptions';
import type { StudySource } from '@/src/features/study/studySource';

export type TabParamList = {
  Search: undefined;
  Phrases: undefined;
  Lists: undefined;
  Study: undefined;
  History: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Opening the preloaded screen replaces its params. */
  Entry: { entryId: string; isPreloaded?: true };
  RecordCompare: { entryId: string };
  Category: { categoryId: string };
  Show: { entryId: string };
  ListDetail: { listId: string };
  ReadyMadeLists: undefined;
  ImportList: undefined;
  Player: undefined;
  SimpleFlashcards: { source: StudySource };
  LeitnerFlashcards: { source: StudySource };
  QuizSetup: { source: StudySource };
  Quiz: { source: StudySource } & QuizOptions;
  QuizResult: { resultId: string };
  /** `entryId` is the locked entry that led here. */
  Upgrade: { entryId?: string } | undefined;
  Settings: undefined;
  ToneGuide: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
