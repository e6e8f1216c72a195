import { CLOSE, OPEN } from './think-filter.ts';

// Some chat templates write the opening tag themselves, so that only its end marks the reasoning.

const MID_SENTENCE = /[ "'“‘«(*]$/;

/** Leaves alone a closing tag that the text talks about: in a sentence, in code or in a pair. */
export function withoutUnmarkedReasoning(text: string): string {
  const end = text.indexOf(CLOSE);
  if (end === -1) return text;
  const before = text.slice(0, end);
  const isInCode = before.split('`').length % 2 === 0;
  if (isInCode || before.includes(OPEN) || MID_SENTENCE.test(before)) return text;
  return text.slice(end + CLOSE.length).trimStart() || text;
}

/** Holds a stream back until its closing tag, from which on it is the `ThinkFilter`'s. */
export class ReasoningGate {
  private held = '';

  constructor(private isShut: boolean) {}

  push(piece: string): string {
    if (!this.isShut) return piece;
    this.held += piece;
    const end = this.held.indexOf(CLOSE);
    return end === -1 ? '' : this.open().slice(end);
  }

  /** Gives what was held, which is the answer if no tag ever came. */
  open(): string {
    const { held } = this;
    this.held = '';
    this.isShut = false;
    return held;
  }
}
