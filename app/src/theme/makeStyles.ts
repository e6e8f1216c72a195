import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

type Sheet = StyleSheet.NamedStyles<Record<string, unknown>>;

/** In a browser, creating a style compiles it to CSS. So each is created when it is first used. */
function createOnDemand<Styles extends Sheet>(styles: Styles): Styles {
  const sheet = {} as Styles;
  for (const [name, style] of Object.entries<Sheet[string]>(styles)) {
    let created: typeof style | undefined;
    const get = () => (created ??= StyleSheet.create({ style }).style);
    Object.defineProperty(sheet, name, { enumerable: true, get });
  }
  return sheet;
}

/** Makes a hook that gives a style sheet for the present theme. Each sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & Sheet,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= createOnDemand(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
