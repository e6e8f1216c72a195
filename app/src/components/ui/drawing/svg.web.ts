// A browser draws SVG itself, so the web build needs no library for it.
export const Svg = 'svg';
export const G = 'g';
export const Path = 'path';
export const Circle = 'circle';
export const Rect = 'rect';
export const Defs = 'defs';
export const Pattern = 'pattern';
export const ClipPath = 'clipPath';
export const Line = 'line';
export const Text = 'text';
