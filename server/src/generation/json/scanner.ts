import { JsonDocument, type Place } from './document.ts';
import { leadInOf } from './lead-in.ts';
import { CLOSING_QUOTES, matchAt, stringEnd } from './string-end.ts';
import { unescapeString } from './unescape.ts';

const REASONING_TAG = '<(?<slash>/?)(?:think|thinking|thought|reasoning)>';
const JSON_START = String.raw`(?:\[\s*)?\{\s*(?:["'“]|\w+\s*:|/[/*])`;
const LANDMARK = new RegExp(`${REASONING_TAG}|${JSON_START}`, 'i');

const SPACE_OR_COMMENT = /\s+|\/\/.*|\/\*[^]*?\*\//y;
const TOKEN = /[^\s{}[\],:"`<]+|[^]/y;
const JSON_FENCE = /\n```(?:json)?\s*(?=[{[])/i;

function placeAfter(prose: string): Place {
  if (/(?:```|~~~)\w*$/.test(prose.trimEnd())) return 'fenced';
  return prose.slice(prose.lastIndexOf('\n') + 1).trim() ? 'in a sentence' : 'on its own line';
}

/**
 * Finds the JSON in a streaming reply, among any reasoning, fences and prose.
 *
 * It reads in segments that end at a `}`. Nothing is finished sooner and no decision needs to look
 * further, so the way in which the stream is chunked can't change the result.
 */
export class JsonScanner {
  documents: JsonDocument[] = [];
  private unread = '';
  private prose = '';
  private isReasoning = false;
  private current: JsonDocument | undefined;
  private openString: { quote: string; raw: string } | undefined;

  constructor(
    private readonly onSegment: (documents: JsonDocument[]) => void,
    private readonly tidy: (text: string) => string,
  ) {}

  push(piece: string): void {
    for (const part of piece.split(/(?<=\})/)) {
      this.unread += part;
      if (part.endsWith('}')) this.readSegment();
    }
  }

  end({ isCut }: { isCut: boolean }): void {
    this.readSegment();
    if (this.current) this.current.isCut = isCut || this.openString !== undefined;
  }

  private readSegment(): void {
    const segment = this.unread;
    this.unread = '';
    let at = 0;
    while (at < segment.length) {
      at = this.current ? this.readJson(this.current, segment, at) : this.readProse(segment, at);
    }
    this.onSegment(this.documents);
  }

  private readProse(segment: string, at: number): number {
    const landmark = LANDMARK.exec(segment.slice(at));
    const end = landmark ? at + landmark.index : segment.length;
    this.prose += segment.slice(at, end);
    if (!landmark) return end;

    const slash = landmark.groups?.slash;
    if (slash !== undefined) {
      // Some chat templates write the opening tag themselves, so all so far was reasoning.
      if (slash && !this.isReasoning) this.documents = [];
      this.isReasoning = !slash;
      this.prose = '';
    } else if (!this.isReasoning) {
      const leadIn = leadInOf(this.prose, { opensReply: this.documents.length === 0 });
      this.current = new JsonDocument(placeAfter(this.prose), leadIn);
      this.documents.push(this.current);
      this.prose = '';
      return end;
    }
    return end + landmark[0].length;
  }

  private readJson(document: JsonDocument, segment: string, at: number): number {
    if (this.openString) return this.readString(document, this.openString, segment, at);
    const skipped = matchAt(SPACE_OR_COMMENT, segment, at);
    if (skipped) return at + skipped.length;

    const quote = CLOSING_QUOTES[segment.charAt(at)];
    if (quote) {
      this.openString = { quote, raw: '' };
      return at + 1;
    }
    const token = matchAt(TOKEN, segment, at) ?? '';
    // A fence or a tag ends JSON that was left open.
    if (token === '`' || token === '<') return this.leaveJson(at);
    document.add(token);
    return document.isClosed ? this.leaveJson(at + 1) : at + token.length;
  }

  private readString(
    document: JsonDocument,
    string: { quote: string; raw: string },
    segment: string,
    at: number,
  ): number {
    const end = stringEnd(segment, at, string.quote, document.nextStringRole);
    const raw = segment.slice(at, end);
    // A sketch that trails off inside a string must not swallow the answer after it.
    const fence = document.place === 'in a sentence' ? raw.search(JSON_FENCE) : -1;
    if (fence !== -1) return this.leaveJson(at + fence);

    string.raw += raw;
    if (end === segment.length) return end;
    document.addString(this.tidy(unescapeString(string.raw)));
    this.openString = undefined;
    return end + 1;
  }

  private leaveJson(at: number): number {
    this.current = undefined;
    this.openString = undefined;
    return at;
  }
}
