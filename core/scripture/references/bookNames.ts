import { groupBy } from 'es-toolkit/array';
import { BOOK_CODES, type BookCode, bookName } from '../books';
import { words } from './cursor';

const stemOf = (book: BookCode): string => /[a-z]+/.exec(bookName(book).toLowerCase())![0];

/** The books that one spoken word can mean. "john" is four of them. */
export const BOOKS_BY_NAME: ReadonlyMap<string, BookCode[]> = new Map([
  ...Object.entries(groupBy(BOOK_CODES, stemOf)),
  ['psalm', ['PSA']],
  ['songs', ['SNG']],
  ['revelations', ['REV']],
]);

/** "Paul's letter to the church at Corinth". The letter to the church in Ephesus is as often Revelation's. */
export const NAME_BY_CITY: ReadonlyMap<string, string> = new Map([
  ['rome', 'romans'],
  ['corinth', 'corinthians'],
  ['galatia', 'galatians'],
  ['philippi', 'philippians'],
  ['colossae', 'colossians'],
  ['thessalonica', 'thessalonians'],
]);

/** In lower case, these are followed by a number more often in daily life than in a reference. */
export const OFTEN_NUMBERED = words('numbers job mark');

export const EVERYDAY_NAMES = words('numbers judges kings job mark acts revelation revelations');

export const PERSONAL_NAMES = words(`
  joshua ruth samuel ezra nehemiah esther job isaiah jeremiah ezekiel daniel hosea joel amos obadiah jonah micah
  zechariah malachi matthew mark luke john timothy titus james peter jude`);

/** People's names and office shorthand, which need a verse or the company of a reference. */
export const SHORTHAND = words('dan matt phil josh jon zach zech rev ex gal col num');

/** Narrows a name's books by the number said before it. With none, "John" is the gospel. */
export function booksNumbered(books: BookCode[], number: number | undefined): BookCode[] {
  if (number !== undefined) return books.filter((book) => book.startsWith(String(number)));
  const unnumbered = books.filter((book) => !/^\d/.test(book));
  return unnumbered.length > 0 ? unnumbered : books;
}
