import { type Token, tokenize } from './tokens';

export type Words = ReadonlySet<string>;

export const words = (list: string): Words => new Set(list.trim().split(/\s+/));

const EDGE: Token = { word: '', start: -1, end: -1 };

/** A place in a text's tokens. Offsets count from it, and may be negative. */
export class Cursor {
  readonly text: string;
  readonly tokens: Token[];
  at = 0;

  constructor(text: string) {
    this.text = text;
    this.tokens = tokenize(text);
  }

  /** Past either end of the text, a token whose word is empty. */
  peek(offset = 0): Token {
    return this.tokens[this.at + offset] ?? EDGE;
  }

  is(expected: string | Words, offset = 0): boolean {
    const { word } = this.peek(offset);
    return typeof expected === 'string' ? word === expected : expected.has(word);
  }

  /** Steps over these, one token each, if they all come next. */
  take(...expected: (string | Words)[]): boolean {
    const found = expected.every((one, offset) => this.is(one, offset));
    if (found) this.at += expected.length;
    return found;
  }

  /** Steps over a run of these words, and tells how long it was. */
  skip(fillers: Words, most: number): number {
    const from = this.at;
    while (this.at - from < most && this.is(fillers)) this.at++;
    return this.at - from;
  }

  /** Whether any token from one offset up to another is among these words. */
  sees(cues: Words, from: number, to: number): boolean {
    for (let offset = from; offset < to; offset++) if (this.is(cues, offset)) return true;
    return false;
  }

  /** Stays where it was when `read` finds nothing. */
  attempt<T>(read: () => T | undefined | false): T | undefined {
    const from = this.at;
    const found = read();
    if (found !== undefined && found !== false) return found;
    this.at = from;
    return undefined;
  }

  isCapitalized(offset = 0): boolean {
    return /[A-Z]/.test(this.text[this.peek(offset).start] ?? '');
  }

  /** No space parts this token from the one before. */
  isJoined(offset = 0): boolean {
    return this.peek(offset).start === this.peek(offset - 1).end;
  }

  startsLine(offset = 0): boolean {
    const { end } = this.peek(offset - 1);
    return end < 0 || this.text.slice(end, this.peek(offset).start).includes('\n');
  }
}
