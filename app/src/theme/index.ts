export { toneColor, type Tone } from './colors';
export { font, useFontsSettled } from './fonts';
export { makeStyles } from './makeStyles';
export { radius, size, space } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { TextVariant } from './typography';
export { useToneStyles } from './useToneStyles';
