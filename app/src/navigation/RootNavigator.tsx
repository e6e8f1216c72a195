import { useEffect } from 'react';
import { useHasBeen } from '@/hooks/useHasBeen';
import { FirstSignInScreen } from '@/screens/FirstSignIn/FirstSignInScreen';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectExpiredEmail } from '@/store/preferences/preferencesSlice';
import { watchReminder } from '@/store/reminder/watchReminder';
import { selectUser } from '@/store/session/sessionSlice';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';

export function RootNavigator() {
  const isSignedIn = useAppSelector((state) => selectUser(state) !== null);
  const isOnboarded = useAppSelector((state) => selectUser(state)?.onboarded);
  const hasExpired = useAppSelector(selectExpiredEmail) !== null;
  const wasSignedIn = useHasBeen(isSignedIn);

  const store = useAppStore();
  useEffect(() => store.dispatch(watchReminder(store)), [store]);

  if (!isSignedIn) return <AuthNavigator afterSignOut={wasSignedIn && !hasExpired} />;
  return isOnboarded ? <AppNavigator /> : <FirstSignInScreen />;
}
