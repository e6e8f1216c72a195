import type { ThemeChoice } from '@lorefinch/core';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from './themes';

/** Themes what the system draws: the keyboard, selection menus and the window behind the app. */
export function applyToPlatform(choice: ThemeChoice, theme: Theme): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(theme.colors.background);
}
