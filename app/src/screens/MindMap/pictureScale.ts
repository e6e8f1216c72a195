import type { Size } from '@/components/ui/drawing/boxes';

const SHARP = 3;
// Safari on a phone draws nothing on a larger canvas.
const MOST_PIXELS = 16_000_000;
const LONGEST_SIDE = 8_000;

/** Pixels to a point in the exported picture. */
export const pictureScale = ({ width, height }: Size) =>
  Math.min(
    SHARP,
    LONGEST_SIDE / Math.max(width, height),
    Math.sqrt(MOST_PIXELS / (width * height)),
  );
