import { ModelUnavailableError } from './language-model.ts';

export interface Timeouts {
  firstTokenTimeoutMs: number;
  /** The longest wait between two tokens. Reasoning counts; a keep-alive doesn't. */
  idleTimeoutMs: number;
}

/** Aborts its signal when the caller gives up, or the model keeps silent for too long. */
export class Watchdog {
  private readonly controller = new AbortController();
  readonly signal: AbortSignal = this.controller.signal;
  private timer: NodeJS.Timeout;
  private hasBegun = false;

  constructor(
    private readonly timeouts: Timeouts,
    private readonly caller: AbortSignal,
  ) {
    this.timer = this.allow(timeouts.firstTokenTimeoutMs, 'first');
    caller.addEventListener('abort', this.abort);
  }

  sawToken(): void {
    if (this.hasBegun) {
      this.timer.refresh();
      return;
    }
    this.hasBegun = true;
    clearTimeout(this.timer);
    this.timer = this.allow(this.timeouts.idleTimeoutMs, 'further');
  }

  dispose(): void {
    clearTimeout(this.timer);
    this.caller.removeEventListener('abort', this.abort);
  }

  private readonly abort = () => this.controller.abort();

  private allow(ms: number, which: string): NodeJS.Timeout {
    const message = `The model sent no ${which} token within ${ms} ms.`;
    return setTimeout(() => this.controller.abort(new ModelUnavailableError(message)), ms);
  }
}
