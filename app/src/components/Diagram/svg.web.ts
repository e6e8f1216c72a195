// A browser draws SVG itself, so the web build needs no library for it.
export const Svg = 'svg';
export const G = 'g';
export const Path = 'path';
