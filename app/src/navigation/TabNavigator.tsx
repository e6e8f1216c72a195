import {
  TabBarLayoutCallbackContext,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useHasSidebar } from '@/hooks/useHasSidebar';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { lazyScreen } from './lazyScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();
const NotesScreen = lazyScreen((screens) => screens.NotesScreen);
const ProgressScreen = lazyScreen((screens) => screens.ProgressScreen);
const SettingsScreen = lazyScreen((screens) => screens.SettingsScreen);

// A browser's Back retraces each step. Android's returns to Home, and then leaves the app.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

function NavigatorTabBar({ state, navigation }: BottomTabBarProps) {
  const reportLayout = use(TabBarLayoutCallbackContext);
  // The sidebar has the tab bar at its own foot.
  if (useHasSidebar()) return null;
  return (
    <TabBar
      activeTab={state.routes[state.index]?.name}
      onSelect={(tab) => navigation.navigate(tab)}
      onCreate={() => navigation.navigate('BotEditor')}
      onLayout={reportLayout}
    />
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={(props) => <NavigatorTabBar {...props} />}
      backBehavior={BACK_BEHAVIOR}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`common.tabs.${route.name}`) })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Notes" component={NotesScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
