import { Dimensions, Linking, type TextStyle, type ViewStyle } from 'react-native';
import { size } from '@/theme';
import type { Direction } from './parse/types';

// What a screen's gutters, a bubble and a list's marker take from a line.
const AROUND_A_LINE = 128;

/** The props that give a view or a text a direction of its own. */
export const flowing = <Style>(direction: Direction, style: Style) => ({
  style: [{ direction, writingDirection: direction }, style],
});

/** A view in a text stands on the baseline and is never narrowed by it, so we fit and lower it. */
export function onBaseline(box: { width: number; height: number }, depth: number): ViewStyle {
  const room = Math.min(Dimensions.get('window').width, size.column) - AROUND_A_LINE;
  const scale = Math.min(1, room / box.width);
  return {
    width: box.width * scale,
    height: box.height * scale,
    transform: [{ translateY: depth * scale }],
  };
}

/** A fixed line height would cut a tall formula off. */
export const linesWithFormulas: TextStyle = { lineHeight: undefined };

/** A phone has no style that keeps a stretch of text on one line. */
export const unbroken: TextStyle = {};

export const linkTo = (href: string) => ({
  role: 'link' as const,
  onPress: () => void Linking.openURL(href),
});
