import { Platform, type TextStyle } from 'react-native';
import { font } from './fonts';

const monospace = Platform.select({
  ios: 'Menlo',
  web: 'ui-monospace, Menlo, Consolas, monospace',
  default: 'monospace',
});

export const typography = {
  /** The one number that a screen or card is about. */
  figure: { ...font(700), fontSize: 36, lineHeight: 44, letterSpacing: -0.5 },
  wordmark: { ...font(700), fontSize: 30, lineHeight: 40, letterSpacing: -0.5 },
  display: { ...font(700), fontSize: 26, lineHeight: 36, letterSpacing: -0.5 },
  title: { ...font(600), fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  heading: { ...font(600), fontSize: 18, lineHeight: 26 },
  body: { ...font(400), fontSize: 16, lineHeight: 24 },
  /** Has no line height, which would push a one-line field's text off centre on iOS. */
  input: { ...font(400), fontSize: 16 },
  bodyStrong: { ...font(600), fontSize: 16, lineHeight: 24 },
  small: { ...font(400), fontSize: 14, lineHeight: 22 },
  smallMedium: { ...font(500), fontSize: 14, lineHeight: 22 },
  label: { ...font(600), fontSize: 14, lineHeight: 22 },
  caption: { ...font(400), fontSize: 12, lineHeight: 18 },
  captionStrong: { ...font(600), fontSize: 12, lineHeight: 18 },
  code: { fontFamily: monospace, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
