import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BotEditorScreen } from '@/screens/BotEditor/BotEditorScreen';
import { ChatRoute, preloadChat } from './ChatRoute';
import { appLinking } from './linking';
import { NavigationRoot } from './NavigationRoot';
import { SidebarLayout } from './SidebarLayout';
import { TabNavigator } from './TabNavigator';
import type { AppStackParamList } from './types';

const Stack = createNativeStackNavigator<AppStackParamList>();

export function AppNavigator() {
  const { t } = useTranslation();

  useEffect(() => void preloadChat(), []);

  return (
    <NavigationRoot linking={appLinking}>
      <Stack.Navigator
        layout={(props) => <SidebarLayout {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Chat" component={ChatRoute} />
        <Stack.Screen
          name="BotEditor"
          component={BotEditorScreen}
          options={({ route }) => ({ title: t(route.params?.botId ? 'bots.edit' : 'bots.new') })}
        />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
