import { BOOK_CODES, type BookCode, bookName } from './books';

const span = (first: BookCode, last: BookCode): BookCode[] =>
  BOOK_CODES.slice(BOOK_CODES.indexOf(first), BOOK_CODES.indexOf(last) + 1);

/** The customary groups of books, in order. */
export const DIVISIONS = [
  { name: 'The Law', books: span('GEN', 'DEU') },
  { name: 'History', books: span('JOS', 'EST') },
  { name: 'Poetry and Wisdom', books: span('JOB', 'SNG') },
  { name: 'Major Prophets', books: span('ISA', 'DAN') },
  { name: 'Minor Prophets', books: span('HOS', 'MAL') },
  { name: 'Gospels and Acts', books: span('MAT', 'ACT') },
  { name: 'Paul’s Letters', books: span('ROM', 'PHM') },
  { name: 'General Letters and Revelation', books: span('HEB', 'REV') },
];

/** Where a name's first three letters would mislead. */
const SHORT_NAMES: Partial<Record<BookCode, string>> = {
  EXO: 'Exod',
  DEU: 'Deut',
  JOS: 'Josh',
  JDG: 'Judg',
  '1KI': '1 Kgs',
  '2KI': '2 Kgs',
  EST: 'Esth',
  PSA: 'Ps',
  PRO: 'Prov',
  ECC: 'Eccl',
  SNG: 'Song',
  EZK: 'Ezek',
  OBA: 'Obad',
  ZEP: 'Zeph',
  ZEC: 'Zech',
  MAT: 'Matt',
  PHP: 'Phil',
  '1TH': '1 Th',
  '2TH': '2 Th',
  PHM: 'Phlm',
};

const LONGEST_SHORT_NAME = 5;

export function shortName(book: BookCode): string {
  const name = bookName(book);
  if (name.length <= LONGEST_SHORT_NAME) return name;
  return SHORT_NAMES[book] ?? /^(\d )?.{3}/.exec(name)![0];
}
