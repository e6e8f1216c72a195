import type { ThemeChoice } from '@lorefinch/core';
import './page.css';
import type { Theme } from './themes';

/** Themes what the browser draws: scroll bars, focus rings, autofill and the page behind the app. */
export function applyToPlatform(choice: ThemeChoice, { colors }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = choice === 'system' ? 'light dark' : choice;
  style.backgroundColor = colors.background;
  style.setProperty('--focus-ring', colors.brandText);
  style.setProperty('--text', colors.text);
}
