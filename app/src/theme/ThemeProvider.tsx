import type { ThemeChoice } from '@lorefinch/core';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { applyToPlatform } from './applyToPlatform';
import { THEMES } from './themes';

const ThemeContext = createContext(THEMES.light);

export const useTheme = () => use(ThemeContext);

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? systemScheme : choice];

  useLayoutEffect(() => applyToPlatform(choice, theme), [choice, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
