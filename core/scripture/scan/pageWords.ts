import { memoize } from 'es-toolkit/function';
import { plainWords, termOf } from './terms';

export interface PageWord {
  word: string;
  term: string;
  line: number;
  /** What stands between it and the word before. Small verse numbers are often read as stray marks. */
  after: 'word' | 'comma' | 'stop' | 'number';
  printedNumber?: number;
}

const PIECE = /[a-z]+|\d+(?::\d+)?|[^\sa-z\d'’-]|\n/g;

/** Older Bibles print names as they are said: "E-lim′e-lech". A contraction is no such name. */
const SOUNDED_OUT = /\b(?:[a-z]+-){0,5}[a-z]+['’′](?!(?:ll|re|ve|m|d)\b)-?[a-z][a-z'’′-]*/g;

/** "G0d" and "a1l". A digit before a word is left, as it may be the verse's number. */
const DIGIT_IN_WORD = /0(?<=[a-z]0)(?!\d)|1(?<=[a-z]1)(?=[a-z])/g;

/** The page's words, with those broken across lines mended. */
export function readPageWords(text: string): PageWord[] {
  const mended = plainWords(text)
    .replace(/([a-z])[-\u00ad\u2010] *\n\s*([a-z]+)/g, '$1$2\n')
    .replace(DIGIT_IN_WORD, (digit) => (digit === '0' ? 'o' : 'l'))
    .replace(SOUNDED_OUT, (name) => name.replace(/[^a-z]/g, ''))
    .replace(/(^|\s)\|(?= [a-z])/g, '$1i');
  const termFor = memoize(termOf);
  const words: PageWord[] = [];
  let line = 0;
  let after = 'stop' as PageWord['after'];
  let printedNumber: number | undefined;

  for (const piece of mended.match(PIECE) ?? []) {
    if (piece >= 'a' && piece < '{') {
      words.push({ word: piece, term: termFor(piece), line, after, printedNumber });
      after = 'word';
      printedNumber = undefined;
    } else if (piece === '\n') line++;
    else if (piece >= '0' && piece < ':') {
      after = 'number';
      printedNumber = Number(piece);
    } else if (after !== 'number') after = piece === ',' && after === 'word' ? 'comma' : 'stop';
  }
  return words;
}
