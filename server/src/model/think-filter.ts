export const OPEN = '<think>';
export const CLOSE = '</think>';

/**
 * Takes the `<think>` blocks and blank space off the front of a streamed answer, however they are
 * split. Once the answer has begun, such a tag is something that it talks about, and stays.
 */
export class ThinkFilter {
  private state: 'opening' | 'thinking' | 'answering' = 'opening';
  private held = '';

  push(piece: string): string {
    if (this.state === 'answering') return piece;
    this.held += piece;
    while (this.skipReasoning()) {
      this.held = this.held.trimStart();
      // A chat template may have written the opening tag itself.
      if (this.held.startsWith(OPEN) || this.held.startsWith(CLOSE)) this.state = 'thinking';
      else if (OPEN.startsWith(this.held) || CLOSE.startsWith(this.held)) return '';
      else return this.flush();
    }
    return '';
  }

  /** Gives what was held back because it might have become a tag. */
  flush(): string {
    if (this.state !== 'opening') return '';
    this.state = 'answering';
    return this.held;
  }

  /** Says whether the reasoning, if there was any, is over. */
  private skipReasoning(): boolean {
    if (this.state !== 'thinking') return true;
    const end = this.held.indexOf(CLOSE);
    if (end === -1) {
      this.held = this.held.slice(-CLOSE.length);
      return false;
    }
    this.held = this.held.slice(end + CLOSE.length);
    this.state = 'opening';
    return true;
  }
}
