import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type StackNavigationState,
} from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { StreakCelebration } from '@/components/Progress/StreakCelebration';
import { useHasSidebar } from '@/hooks/useHasSidebar';
import { HomePane } from '@/screens/Home/HomePane';
import { makeStyles } from '@/theme';
import { TabBar } from './TabBar';
import type { AppStackParamList } from './types';

interface SidebarProps {
  state: StackNavigationState<AppStackParamList>;
  navigation: { dispatch: (action: NavigationAction) => void };
}

function Sidebar({ state, navigation }: SidebarProps) {
  const styles = useStyles();
  const [tabBarLayout, setTabBarLayout] = useState<LayoutRectangle>();
  const route = state.routes[state.index];
  const openBotId = route?.params && 'botId' in route.params ? route.params.botId : undefined;
  const activeTab =
    route?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : undefined;

  // A screen takes the place of what is open, so that going from bot to bot piles nothing up.
  const open = useCallback(
    (name: 'Chat' | 'BotEditor', params?: { botId: string }) => {
      const routes = [...state.routes.slice(0, 1), { name, params }];
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: 1 }));
    },
    [navigation, state],
  );
  const openChat = useCallback((botId: string) => open('Chat', { botId }), [open]);

  const closeIfOpen = (botId: string) => {
    if (botId === openBotId) navigation.dispatch(StackActions.popToTop());
  };

  return (
    <View role="navigation" style={styles.sidebar}>
      <TabBarLayoutContext value={tabBarLayout}>
        <HomePane openBotId={openBotId} onOpen={openChat} onDeleted={closeIfOpen} />
      </TabBarLayoutContext>
      <TabBar
        activeTab={activeTab}
        onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
        onCreate={() => open('BotEditor')}
        onLayout={setTabBarLayout}
      />
    </View>
  );
}

/** Stands around the whole stack, so that Home keeps its search and its place in the list. */
export function SidebarLayout({ children, ...stack }: SidebarProps & { children: ReactNode }) {
  const styles = useStyles();
  const hasSidebar = useHasSidebar();
  return (
    <View style={styles.window}>
      {hasSidebar && <Sidebar {...stack} />}
      <View role="main" style={styles.main}>
        {children}
        <StreakCelebration screen={stack.state.routes[stack.state.index]?.name} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  window: { flex: 1, flexDirection: 'row' },
  sidebar: { width: size.sidebar, borderEndWidth: 1, borderColor: colors.line },
  main: { flex: 1 },
}));
