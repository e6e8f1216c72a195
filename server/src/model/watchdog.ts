import { ModelUnavailableError } from './language-model.ts';

export interface Timeouts {
  firstTokenTimeoutMs: number;
  /** The longest wait between two tokens. Reasoning counts; a keep-alive doesn't. */
  idleTimeoutMs: number;
  /** For a model that trickles on, too slowly to reach the token limit. */
  totalTimeoutMs: number;
}

/** Aborts its signal when the caller gives up, or the model takes too long. */
export class Watchdog {
  private readonly controller = new AbortController();
  readonly signal: AbortSignal = this.controller.signal;
  private readonly deadline: NodeJS.Timeout;
  private timer: NodeJS.Timeout;
  private hasBegun = false;

  constructor(
    private readonly timeouts: Timeouts,
    private readonly caller: AbortSignal,
  ) {
    this.deadline = this.allow(timeouts.totalTimeoutMs, 'last');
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
    clearTimeout(this.deadline);
    clearTimeout(this.timer);
    this.caller.removeEventListener('abort', this.abort);
  }

  private readonly abort = () => this.controller.abort();

  private allow(ms: number, which: string): NodeJS.Timeout {
    const message = `The model sent no ${which} token within ${ms} ms.`;
    return setTimeout(() => this.controller.abort(new ModelUnavailableError(message)), ms);
  }
}
