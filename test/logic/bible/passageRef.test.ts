import fc from 'fast-check';
import { BOOK_CODES } from '../../../core/scripture/books';
import {
  entryProblem,
  formatRef,
  packRef,
  passageExists,
  unpackRef,
  wholeChapter,
} from '../../../core/scripture/passageRef';
import { ref } from '../../support/bible';

test.each([
  [ref('HEZ', 1, 1), 'book', 'Choose a book of the Bible.'],
  [ref('constructor', 1, 1), 'book', 'Choose a book of the Bible.'],
  [ref('JHN', 22, 1), 'chapter', 'John has chapters 1 to 21.'],
  [ref('JHN', 0, 1), 'chapter', 'John has chapters 1 to 21.'],
  [ref('JHN', NaN, 1), 'chapter', 'John has chapters 1 to 21.'],
  [ref('JUD', 2, 1), 'chapter', 'Jude has only one chapter.'],
  [ref('JHN', 3, 99), 'verseStart', 'John 3 has verses 1 to 36.'],
  [ref('JHN', 3, 0, 2), 'verseStart', 'John 3 has verses 1 to 36.'],
  [ref('JHN', 3, 1.5, 2), 'verseStart', 'John 3 has verses 1 to 36.'],
  [ref('PSA', 23, 1, 7), 'verseEnd', 'Psalm 23 has verses 1 to 6.'],
  [ref('JHN', 3, 17, 16), 'verseEnd', 'The last verse can’t come before the first.'],
])('%j does not exist, and its %s is blamed', (passage, field, message) => {
  expect(entryProblem(passage)).toEqual({ field, message });
  expect(passageExists(passage)).toBe(false);
});

test.each([
  ref('GEN', 1, 1),
  ref('REV', 22, 21),
  ref('PSA', 119, 127, 176),
  ref('ROM', 14, 26),
  ref('ROM', 16, 27),
])('%j may be entered', (passage) => expect(entryProblem(passage)).toBeNull());

test('a passage of 51 verses exists, but may not be entered', () => {
  expect(passageExists(ref('PSA', 119, 1, 51))).toBe(true);
  expect(entryProblem(ref('PSA', 119, 1, 51))).toEqual({
    field: 'verseEnd',
    message: 'Choose at most 50 verses.',
  });
});

test.each([
  ['John 3:16', ref('JHN', 3, 16)],
  ['1 John 4:7–8', ref('1JN', 4, 7, 8)],
  ['Psalm 23', wholeChapter('PSA', 23)],
  ['Jude 1:1–25', wholeChapter('JUD', 1)],
])('%s is written as people cite it', (text, passage) => expect(formatRef(passage)).toBe(text));

test('packing loses nothing, and sorts in Bible order', () => {
  const number = fc.integer({ min: 1, max: 176 });
  const anyRef = fc
    .tuple(fc.constantFrom(...BOOK_CODES), number, number, number)
    .map((parts) => ref(...parts));
  const order = (a, b) =>
    BOOK_CODES.indexOf(a.book) - BOOK_CODES.indexOf(b.book) ||
    a.chapter - b.chapter ||
    a.verseStart - b.verseStart ||
    a.verseEnd - b.verseEnd;
  fc.assert(
    fc.property(anyRef, anyRef, (a, b) => {
      expect(unpackRef(packRef(a))).toEqual(a);
      expect(Math.sign(packRef(a) - packRef(b))).toBe(Math.sign(order(a, b)));
    }),
    { seed: 3 },
  );
});
