import { File } from 'expo-file-system';
import { PixelRatio, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

/** A phone captures at its screen's density, so the view itself is scaled to give `scale`. */
export const zoomFor = (scale: number) => scale / PixelRatio.get();

/** A PNG of a view that is drawn at `zoomFor(scale)`. */
export const capturePng: (view: View, scale: number) => Promise<Uint8Array> = async (view) => {
  // iOS's usual way leaves a view that is larger than the screen blank.
  const path = await captureRef({ current: view }, { format: 'png', useRenderInContext: true });
  // Android gives an address, and iOS a bare path.
  return new File(path.replace(/^\//, 'file:///')).bytes().finally(() => releaseCapture(path));
};
