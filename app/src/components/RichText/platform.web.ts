import type { Direction } from './parse/types';

export const flowing = <Style>(dir: Direction, style: Style) => ({ dir, style });

export const onBaseline = (box: { width: number; height: number }, depth: number) => ({
  width: box.width,
  maxWidth: '100%',
  height: box.height,
  verticalAlign: `${-depth}px`,
});

/** A browser grows a line to hold what is in it. */
export const linesWithFormulas = {};

/** A browser would break a line after a picture, whatever follows it. */
export const unbroken = { whiteSpace: 'nowrap' };

export const linkTo = (href: string) => ({
  href,
  hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
});
