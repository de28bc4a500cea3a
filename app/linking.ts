import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/src/screens/routes';

/** Sessions and the player have no path, because a link cannot restore their state. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['tingshuo://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Search: '',
          Phrases: 'phrases',
          Lists: 'lists',
          Study: 'study',
          History: 'history',
        },
      },
      Entry: 'entry/:entryId',
      RecordCompare: 'record/:entryId',
      Show: 'show/:entryId',
      Category: 'phrases/:categoryId',
      ListDetail: 'lists/:listId',
      ReadyMadeLists: 'ready-made-lists',
      ImportList: 'import',
      QuizResult: 'quiz-results/:resultId',
      Upgrade: 'upgrade',
      Settings: 'settings',
      ToneGuide: 'tones',
      Credits: 'credits',
    },
  },
};
