import { darkColors, lightColors, type Colors } from './colors';
import { radius, size, space } from './metrics';
import { typography } from './typography';

const themeOf = (scheme: 'light' | 'dark', colors: Colors) => ({
  scheme,
  colors,
  space,
  radius,
  size,
  typography,
  /** The style of what floats above the page. */
  floating: { boxShadow: `0 6px 24px ${colors.shadow}` },
  /** The style of a control or panel that is set off by its edge. */
  outlined: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  /** The style of what can't be used now. */
  disabled: { opacity: 0.45 },
  /** The style of a row in a card of rows. */
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.button,
    userSelect: 'none',
  } as const,
  /** The style that centres content in a readable column. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const,
});

export const THEMES = { light: themeOf('light', lightColors), dark: themeOf('dark', darkColors) };

export type Theme = ReturnType<typeof themeOf>;
