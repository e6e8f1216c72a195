const FIRST_HALF_AT_END = /[\ud800-\udbff]$/;
const LONE_HALF = /[\ud800-\udfff]/gu;

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
export const toStorable = (text: string) => text.replace(LONE_HALF, '\ufffd').replaceAll('\0', '');

/** Makes each piece of a stream storable, and rejoins a pair that two pieces share. */
export class StorablePieces {
  private firstHalf = '';

  push(piece: string): string {
    const text = this.firstHalf + piece;
    this.firstHalf = FIRST_HALF_AT_END.exec(text)?.[0] ?? '';
    return toStorable(text.slice(0, text.length - this.firstHalf.length));
  }
}
