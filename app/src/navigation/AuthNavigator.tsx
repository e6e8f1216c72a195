import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ResetPasswordScreen } from '@/screens/ResetPassword/ResetPasswordScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { lazyScreen } from './lazyScreen';
import { authLinking } from './linking';
import { NavigationRoot } from './NavigationRoot';
import type { AuthStackParamList } from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();
const PrivacyScreen = lazyScreen((screens) => screens.PrivacyScreen);

// Drops the address at which the last user signed out, so that the next one starts at Home.
const FRESH_START = { routes: [{ name: 'Welcome' }] };

export function AuthNavigator({ afterSignOut }: { afterSignOut: boolean }) {
  const { t } = useTranslation();
  return (
    <NavigationRoot linking={authLinking} initialState={afterSignOut ? FRESH_START : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen
          name="ResetPassword"
          component={ResetPasswordScreen}
          options={{ title: t('account.reset.title') }}
        />
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={{ title: t('privacy.title') }}
        />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
