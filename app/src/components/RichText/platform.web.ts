import type { StyleProp, ViewStyle } from 'react-native';
import type { Direction } from './parse/types';

export const flowing = (dir: Direction, style: StyleProp<ViewStyle>) => ({ dir, style });

export const onBaseline = (box: { width: number; height: number }, depth: number) => ({
  width: box.width,
  maxWidth: '100%',
  height: box.height,
  verticalAlign: `${-depth}px`,
});

/** A browser grows a line to hold what is in it. */
export const linesWithFormulas = {};

export const linkTo = (href: string) => ({
  href,
  hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
});
