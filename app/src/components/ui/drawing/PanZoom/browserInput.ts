import { ZOOM_STEP, type Camera } from './camera';

const KEY_STEP = 48;
/** A pointer that moves less than this is tapping. */
const TAP_SLOP = 6;
const WHEEL_PIXELS_TO_DOUBLE = { scroll: 400, pinch: 100 };

const KEYS: Partial<Record<string, (camera: Camera) => void>> = {
  ArrowLeft: (camera) => camera.pan(KEY_STEP, 0),
  ArrowRight: (camera) => camera.pan(-KEY_STEP, 0),
  ArrowUp: (camera) => camera.pan(0, KEY_STEP),
  ArrowDown: (camera) => camera.pan(0, -KEY_STEP),
  '+': (camera) => camera.zoom(ZOOM_STEP),
  '=': (camera) => camera.zoom(ZOOM_STEP),
  '-': (camera) => camera.zoom(1 / ZOOM_STEP),
  '0': (camera) => camera.fit(),
};

const distance = (a: PointerEvent, b: PointerEvent) => Math.hypot(a.x - b.x, a.y - b.y) || 1;

/** Moves the camera by drag, pinch, wheel and keys, until the returned function is called. */
export function followBrowserInput(surface: HTMLElement, camera: Camera): () => void {
  const pointers = new Map<number, PointerEvent>();

  function zoomAt(factor: number, x: number, y: number) {
    const { left, top } = surface.getBoundingClientRect();
    camera.zoom(factor, { x: x - left, y: y - top });
  }

  function move(event: PointerEvent) {
    const { pointerId, x, y } = event;
    const last = pointers.get(pointerId);
    if (!last || (!surface.hasPointerCapture(pointerId) && distance(event, last) < TAP_SLOP))
      return;
    // The capture also keeps a drag from ending as a click on a child.
    surface.setPointerCapture(pointerId);
    pointers.set(pointerId, event);
    camera.pan((x - last.x) / pointers.size, (y - last.y) / pointers.size);
    const other = [...pointers.values()].find((pointer) => pointer !== event);
    if (other)
      zoomAt(distance(event, other) / distance(last, other), (x + other.x) / 2, (y + other.y) / 2);
  }

  function turnWheel(event: WheelEvent) {
    event.preventDefault();
    // A trackpad's pinch arrives as a wheel with Ctrl held.
    zoomAt(
      2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE[event.ctrlKey ? 'pinch' : 'scroll']),
      event.x,
      event.y,
    );
  }

  function pressKey(event: KeyboardEvent) {
    const act = KEYS[event.key];
    if (!act || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    act(camera);
  }

  /** A browser scrolls even hidden overflow to show a focused child, which Fit couldn't undo. */
  function takeOverScroll({ target }: Event) {
    if (!(target instanceof Element)) return;
    camera.pan(-target.scrollLeft, -target.scrollTop);
    target.scrollTo(0, 0);
  }

  const touch = (event: PointerEvent) => event.button === 0 && pointers.set(event.pointerId, event);
  const lift = ({ pointerId }: PointerEvent) => pointers.delete(pointerId);
  const listening = new AbortController();
  const options = { signal: listening.signal, passive: false };
  surface.addEventListener('pointerdown', touch, options);
  surface.addEventListener('scroll', takeOverScroll, { ...options, capture: true });
  surface.addEventListener('wheel', turnWheel, options);
  surface.addEventListener('keydown', pressKey, options);
  window.addEventListener('pointermove', move, options);
  window.addEventListener('pointerup', lift, options);
  window.addEventListener('pointercancel', lift, options);
  return () => listening.abort();
}
