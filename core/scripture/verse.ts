import { type BookCode, bookNumber } from './books';
import { type PassageRef, unpackRef } from './passageRef';
import { type Translation, TRANSLATIONS } from './translations';

export interface Verse {
  translation: Translation;
  book: BookCode;
  chapter: number;
  verse: number;
  /** The words alone, on one line. */
  text: string;
}

export const verseRef = (book: BookCode, chapter: number, verse: number): PassageRef => ({
  book,
  chapter,
  verseStart: verse,
  verseEnd: verse,
});

export const verseNumbersOf = ({ verseStart, verseEnd }: PassageRef): number[] =>
  Array.from({ length: verseEnd - verseStart + 1 }, (_, offset) => verseStart + offset);

/** A verse of any translation as one integer that sorts in Bible order: John 3:16 is 43_003_016. */
export const versePlace = (book: BookCode, chapter: number, verse: number): number =>
  bookNumber(book) * 1e6 + chapter * 1e3 + verse;

export const refAtPlace = (place: number): PassageRef => unpackRef(place * 1e3 + (place % 1e3));

/** A verse's row in the bundled table. Each translation, and so each passage, is one unbroken range of ids. */
export const verseId = (translation: Translation, place: number): number =>
  TRANSLATIONS.indexOf(translation) * 1e8 + place;
