import { Animated } from 'react-native';
import type { Point, Size } from '../boxes';

export const ZOOM_STEP = 1.4;
const LARGEST_SCALE = 5;
const LARGEST_FIT = 1.6;
/** Clear of the edges, and of the controls at the foot. */
const MARGIN = { x: 16, y: 80 };

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** Where the content stands, measured from the viewport's centre. Moving it renders nothing. */
export class Camera {
  private readonly sizes: { viewport?: Size; content?: Size } = {};
  private view = { x: 0, y: 0, scale: 1 };
  private fitScale = 1;
  /** Until the user moves it, the content is fitted again whenever a size changes. */
  private isFitted = true;
  private readonly offset = new Animated.ValueXY();
  private readonly scale = new Animated.Value(1);
  readonly style = {
    opacity: new Animated.Value(0),
    transform: [...this.offset.getTranslateTransform(), { scale: this.scale }],
  };

  resize(part: 'viewport' | 'content', size: Size): void {
    this.sizes[part] = size;
    const { viewport, content } = this.sizes;
    if (!viewport?.width || !content?.width) return;
    const height = Math.max(viewport.height - 2 * MARGIN.y, viewport.height / 2);
    this.fitScale = Math.min(
      LARGEST_FIT,
      (viewport.width - 2 * MARGIN.x) / content.width,
      height / content.height,
    );
    if (this.isFitted) this.fit();
    else this.pan(0, 0);
    this.style.opacity.setValue(1);
  }

  fit(): void {
    this.moveTo(0, 0, this.fitScale);
    this.isFitted = true;
  }

  /** Keeps in place a part of the content that is about to move, relative to the content's centre. */
  follow(from: Point, to: Point): void {
    if (this.isFitted) return;
    this.view.x += (from.x - to.x) * this.view.scale;
    this.view.y += (from.y - to.y) * this.view.scale;
    this.offset.setValue(this.view);
  }

  pan(dx: number, dy: number): void {
    this.moveTo(this.view.x + dx, this.view.y + dy, this.view.scale);
  }

  /** What lies under `focus`, a point in the viewport, stays there. */
  zoom(factor: number, focus?: Point): void {
    const { width = 0, height = 0 } = this.sizes.viewport ?? {};
    const [x, y] = focus ? [focus.x - width / 2, focus.y - height / 2] : [0, 0];
    const scale = clamp(this.view.scale * factor, this.fitScale / 2, LARGEST_SCALE);
    const growth = scale / this.view.scale;
    this.moveTo(x + (this.view.x - x) * growth, y + (this.view.y - y) * growth, scale);
  }

  /** The content's edge stops at the viewport's centre, so it can't be lost from sight. */
  private moveTo(x: number, y: number, scale: number): void {
    const within = (offset: number, length = 0) =>
      clamp(offset, (-length * scale) / 2, (length * scale) / 2);
    this.isFitted = false;
    this.view = {
      x: within(x, this.sizes.content?.width),
      y: within(y, this.sizes.content?.height),
      scale,
    };
    this.offset.setValue(this.view);
    this.scale.setValue(scale);
  }
}
