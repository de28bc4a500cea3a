import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/Icon';
import { MiniPlayer } from '@/src/components/MiniPlayer';
import { renderScreenLayout } from '@/src/device/screenStacking';
import { HistoryScreen } from '@/src/screens/history/HistoryScreen';
import { ListsScreen } from '@/src/screens/lists/ListsScreen';
import { PhrasesScreen } from '@/src/screens/phrases/PhrasesScreen';
import type { TabParamList } from '@/src/screens/routes';
import { SearchScreen } from '@/src/screens/search/SearchScreen';
import { StudyScreen } from '@/src/screens/study/StudyScreen';
import { sizes, spacing } from '@/src/theme/metrics';
import { textVariants } from '@/src/theme/typography';
import { useColors } from '@/src/theme/useColors';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Search: 'search',
  Phrases: 'chatbubbles',
  Lists: 'bookmark',
  Study: 'albums',
  History: 'stats-chart',
} as const;

function renderTabBar(tabBarProps: BottomTabBarProps) {
  return (
    <>
      <MiniPlayer />
      <BottomTabBar {...tabBarProps} />
    </>
  );
}

export function Tabs() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.caption,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [textVariants.tab, { fontWeight: 'normal' }],
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: spacing.xs },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={22}
            color={focused ? 'text' : 'caption'}
          />
        ),
      })}
    >
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
      <Tab.Screen name="Phrases" getComponent={() => PhrasesScreen} />
      <Tab.Screen name="Lists" getComponent={() => ListsScreen} />
      <Tab.Screen name="Study" getComponent={() => StudyScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
    </Tab.Navigator>
  );
}
