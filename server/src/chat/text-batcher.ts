/** The app draws a reply once a frame, so an event for each token would be wasted. */
const FRAME_MS = 16;

/** Passes text on at once after a pause, and otherwise gathers it for up to a frame. */
export class TextBatcher {
  private held = '';
  private frame?: NodeJS.Timeout;

  constructor(private readonly send: (text: string) => void) {}

  add(text: string): void {
    this.held += text;
    if (!this.frame) this.nextFrame();
  }

  flush(): void {
    clearTimeout(this.frame);
    this.frame = undefined;
    if (this.held) this.send(this.held);
    this.held = '';
  }

  private nextFrame(): void {
    const isFlowing = this.held !== '';
    this.flush();
    if (isFlowing) this.frame = setTimeout(() => this.nextFrame(), FRAME_MS);
  }
}
