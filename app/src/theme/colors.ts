const shared = {
  brand: '#6A4DFF',
  gradientStart: '#7350FF',
  gradientEnd: '#5D3FD3',
  /** Text and icons on the brand fill, the gradient, the danger fill or a bot's colour. */
  onBrand: '#FFFFFF',
  /** An icon on a bot's colour that is too pale for white. */
  onPale: '#17151F',
  danger: '#C81E1E',
  flame: '#F59E0B',
  onFlame: '#3A2300',
};

export const lightColors = {
  ...shared,
  background: '#F4F3F8',
  card: '#FFFFFF',
  inset: '#ECEBF2',
  line: '#E2E0EA',
  /** What floats above cards, such as the tab bar. */
  raised: '#FFFFFF',
  /** The chosen segment on an inset track. */
  thumb: '#FFFFFF',
  hover: 'rgba(23, 21, 31, 0.04)',
  scrim: 'rgba(23, 21, 31, 0.45)',
  shadow: 'rgba(23, 21, 31, 0.12)',
  text: '#17151F',
  muted: '#625F70',
  brandText: '#5D3FD3',
  brandTint: '#EAE6FF',
  right: '#047857',
  rightTint: '#E3F6EE',
  wrong: '#C81E1E',
  wrongTint: '#FDEBEB',
  streak: '#7A4A00',
  streakTint: '#FFF0CC',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...shared,
  background: '#16151B',
  card: '#232129',
  inset: '#2D2B35',
  line: '#383641',
  raised: '#2D2B35',
  thumb: '#484554',
  hover: 'rgba(243, 242, 247, 0.05)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  text: '#F3F2F7',
  muted: '#A9A6B6',
  brandText: '#B3A3FF',
  brandTint: '#2F2853',
  right: '#4ADE9E',
  rightTint: '#15342A',
  wrong: '#FF8A8A',
  wrongTint: '#3D1F22',
  streak: '#FFD27A',
  streakTint: '#3C2F12',
};

const TONE_COLORS = {
  default: 'text',
  muted: 'muted',
  brand: 'brandText',
  onBrand: 'onBrand',
  onPale: 'onPale',
  right: 'right',
  wrong: 'wrong',
  streak: 'streak',
  flame: 'flame',
  onFlame: 'onFlame',
} as const satisfies Record<string, keyof Colors>;

/** The colours that text and icons come in. */
export type Tone = keyof typeof TONE_COLORS;

export const TONES = Object.keys(TONE_COLORS) as Tone[];

export const toneColor = (colors: Colors, tone: Tone) => colors[TONE_COLORS[tone]];
