import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Makes a hook that gives a style sheet for the present theme. Each sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
