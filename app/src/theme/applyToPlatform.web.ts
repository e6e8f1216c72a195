import type { ThemeChoice } from '@lorefinch/core';
import './page.css';
import type { Theme } from './themes';

/** Themes what the browser draws: its toolbar, scroll bars, focus rings, autofill and the page. */
export function applyToPlatform(choice: ThemeChoice, { colors }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = choice === 'system' ? 'light dark' : choice;
  style.backgroundColor = colors.background;
  style.setProperty('--focus-ring', colors.brandText);
  style.setProperty('--text', colors.text);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.background);
}
