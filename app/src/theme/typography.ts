import type { TextStyle } from 'react-native';
import { font } from './fonts';

export const typography = {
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
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
