import cyrillicItalic from '@fontsource-variable/inter/files/inter-cyrillic-wght-italic.woff2';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import greekItalic from '@fontsource-variable/inter/files/inter-greek-wght-italic.woff2';
import greek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import latinExtItalic from '@fontsource-variable/inter/files/inter-latin-ext-wght-italic.woff2';
import latinExt from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latinItalic from '@fontsource-variable/inter/files/inter-latin-wght-italic.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnameseItalic from '@fontsource-variable/inter/files/inter-vietnamese-wght-italic.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import ranges from '@fontsource-variable/inter/unicode.json';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './fontWeight';
import { Ionicons } from './icons';

const FAMILY = 'InterVariable';

// Where ranges overlap the last one wins, so Latin comes last.
const SCRIPTS = [
  { unicodeRange: ranges.cyrillic, normal: cyrillic, italic: cyrillicItalic },
  { unicodeRange: ranges.greek, normal: greek, italic: greekItalic },
  { unicodeRange: ranges.vietnamese, normal: vietnamese, italic: vietnameseItalic },
  { unicodeRange: ranges['latin-ext'], normal: latinExt, italic: latinExtItalic },
  { unicodeRange: ranges.latin, normal: latin, italic: latinItalic },
];

// Metro doesn't follow `url()` in a style sheet, so the package's CSS would find no files. The
// browser still fetches a face only when text needs it.
for (const { unicodeRange, ...files } of SCRIPTS) {
  for (const [style, url] of Object.entries(files)) {
    const descriptors = { style, unicodeRange, weight: '100 900', display: 'swap' } as const;
    document.fonts.add(new FontFace(FAMILY, `url("${url}")`, descriptors));
  }
}

// With their font declared, icons keep their place from the first render, and appear as it arrives.
Ionicons.loadFont().catch(() => undefined);

export function font(weight: FontWeight, italic = false): TextStyle {
  return {
    fontFamily: `${FAMILY}, system-ui, sans-serif`,
    fontWeight: weight,
    fontStyle: italic ? 'italic' : 'normal',
  };
}

/** A browser draws text at once, and swaps Inter in when it arrives. */
export const useFontsSettled = () => true;
