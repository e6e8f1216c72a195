import type { View } from 'react-native';
import { font } from '@/theme';

export const zoomFor = () => 1;

/** html2canvas draws from a copy of the page, which lacks the fonts that a script has added. */
function prepareCopy(page: Document, element: HTMLElement) {
  document.fonts.forEach((face) => {
    if (font(400).fontFamily?.includes(face.family.replaceAll('"', ''))) page.fonts.add(face);
  });
  // It would paint the fill of code that wraps as one box, over the words beside it.
  for (const { style } of element.querySelectorAll('span'))
    Object.assign(style, { background: 'none', color: 'inherit' });
}

/** view-shot wraps html2canvas too, but can neither set its scale nor hand it our font. */
export async function capturePng(view: View, scale: number): Promise<Uint8Array> {
  const element = view as unknown as HTMLElement;
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(element, {
    scale,
    logging: false,
    ignoreElements: (other) =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
    onclone: prepareCopy,
  });
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!png) throw new Error('The browser could not encode the picture.');
  return new Uint8Array(await png.arrayBuffer());
}
