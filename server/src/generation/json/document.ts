import { jsonrepair } from 'jsonrepair';
import { parseJson } from '../../model/wire.ts';
import type { LeadIn } from './lead-in.ts';
import type { StringRole } from './string-end.ts';

/** Where JSON stands in a reply, from the least likely place for the answer to the likeliest. */
const PLACES = ['in a sentence', 'on its own line', 'fenced'] as const;
export type Place = (typeof PLACES)[number];

function parseMended(json: string): unknown {
  try {
    return parseJson(json) ?? JSON.parse(jsonrepair(json));
  } catch {
    return undefined;
  }
}

/** One outermost object or list of a reply, put together token by token. */
export class JsonDocument {
  /** The finished objects of its outermost lists. Each is parsed alone, so a bad one spoils no other. */
  readonly items: unknown[] = [];
  readonly keys = new Set<string>();
  title: string | undefined;
  /** The reply broke off inside it. */
  isCut = false;

  private readonly tokens: string[] = [];
  private readonly open: { isList: boolean; start: number }[] = [];
  private openLists = 0;
  private previous = '';
  private key = '';

  constructor(
    readonly place: Place,
    readonly leadIn: LeadIn,
  ) {}

  get isClosed(): boolean {
    return this.open.length === 0;
  }

  get nextStringRole(): StringRole {
    if (this.open.at(-1)?.isList) return 'element';
    return this.tokens.at(-1) === ':' ? 'value' : 'key';
  }

  get value(): unknown {
    return this.isCut ? undefined : this.parseFrom(0);
  }

  addString(text: string): void {
    if (this.nextStringRole === 'value' && this.key === 'title' && this.openLists === 0)
      this.title ??= text;
    this.tokens.push(JSON.stringify(text));
    this.previous = text;
  }

  /** Takes a bracket, a comma, a colon or a bare word. */
  add(token: string): void {
    this.tokens.push(token);
    if (token === '{' || token === '[') {
      this.open.push({ isList: token === '[', start: this.tokens.length - 1 });
      if (token === '[') this.openLists += 1;
    } else if (token === '}' || token === ']') {
      this.close();
    } else if (token === ':') {
      this.key = this.previous;
      this.keys.add(this.key);
    }
    this.previous = token;
  }

  private close(): void {
    const closed = this.open.pop();
    if (closed?.isList) this.openLists -= 1;
    else if (closed && this.openLists === 1 && this.open.at(-1)?.isList)
      this.items.push(this.parseFrom(closed.start));
  }

  private parseFrom(start: number): unknown {
    return parseMended(this.tokens.slice(start).join(' '));
  }
}

/** Of the documents with this key, the best placed, and of those the last: drafts come first. */
export const likeliestAnswer = (documents: JsonDocument[], key: string) =>
  documents
    .filter(({ keys }) => keys.has(key))
    .sort((a, b) => PLACES.indexOf(a.place) - PLACES.indexOf(b.place))
    .at(-1);
