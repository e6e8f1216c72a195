import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ReleaseProvider } from '@/components/Connection/NewRelease';
import { KeyboardProvider } from '@/components/ui/layout/keyboard';
import { ToastProvider } from '@/components/ui/overlays/Toast';
import { i18n } from '@/i18n/config';
import { RootNavigator } from '@/navigation/RootNavigator';
import { warmUp } from '@/navigation/warmUp';
import { CrashBoundary } from '@/screens/StartUp/CrashBoundary';
import { StartUpGate } from '@/screens/StartUp/StartUpGate';
import { createDeviceServices, type DeviceOptions } from '@/services/deviceServices';
import type { Releases } from '@/services/releases';
import { createStore } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { selectThemeChoice } from '@/store/preferences/preferencesSlice';
import { launch } from '@/store/session/sessionThunks';
import { ThemeProvider } from '@/theme';

// StartUpGate hides it. That module runs too late to ask, after the first views are drawn.
void SplashScreen.preventAutoHideAsync();

function ThemedApp() {
  const choice = useAppSelector(selectThemeChoice);
  return (
    <ThemeProvider choice={choice}>
      <ToastProvider>
        <StartUpGate>
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
        </StartUpGate>
      </ToastProvider>
    </ThemeProvider>
  );
}

export function App({ apiUrl, billing, releases }: DeviceOptions & { releases?: Releases }) {
  const [{ store, persistor }] = useState(() =>
    createStore(createDeviceServices({ apiUrl, billing }), AsyncStorage),
  );

  // The database opens on its own thread while the preferences are read and the first frame drawn.
  useEffect(() => void store.dispatch(launch()), [store]);

  return (
    <StoreProvider store={store}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PersistGate persistor={persistor} onBeforeLift={warmUp}>
              <ReleaseProvider releases={releases}>
                <ThemedApp />
              </ReleaseProvider>
            </PersistGate>
          </KeyboardProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </StoreProvider>
  );
}
