export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its centre. */
export type Box = Point & Size;

export const frameOf = ({ x, y, width, height }: Box) => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});
