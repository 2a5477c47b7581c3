import { readFileSync } from 'node:fs';
import type { BookCode } from '../../../core/scripture/books';

/** A verse as its package gives it, cleaned. */
export interface SourceVerse {
  book: BookCode;
  chapter: number;
  verse: number;
  /** Square brackets mark italics. */
  lines: { text: string; poetry: boolean }[];
  /** A Psalm's title or a Hebrew letter, printed above it. */
  heading: string | null;
  opensParagraph: boolean;
}

/** Verses by their place, in Bible order. */
export type SourceBible = Map<number, SourceVerse>;

export const readJson = <T>(path: string): T => JSON.parse(readFileSync(path, 'utf8'));

export const tidy = (text: string): string =>
  text.replace(/\s+/g, ' ').replaceAll('— ', '—').replaceAll("'", '’').trim();
