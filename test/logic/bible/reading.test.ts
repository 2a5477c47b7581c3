import { BOOK_CODES } from '../../../core/scripture/books';
import { DIVISIONS, shortName } from '../../../core/scripture/divisions';
import { packRef, wholeChapter } from '../../../core/scripture/passageRef';
import {
  booksStartingWith,
  chapterBeside,
  placeToResume,
  selectionAfterTap,
} from '../../../core/scripture/reading';
import { sermonCountsByVerse, sermonsTouching } from '../../../core/scripture/sermonMentions';
import { ref } from '../../support/bible';

const romans = (first, last?) => ref('ROM', 8, first, last);

test('next leads through all 1,189 chapters, and previous retraces each step', () => {
  const visited = [];
  for (let chapter = wholeChapter('GEN', 1); chapter; chapter = chapterBeside(chapter, 1))
    visited.push(chapter);
  expect(visited).toHaveLength(1189);
  expect(visited.at(-1)).toEqual(wholeChapter('REV', 22));
  expect(visited.map((chapter) => chapterBeside(chapter, -1))).toEqual([null, ...visited.slice(0, -1)]);
});

test.each([
  [null, 5, romans(5)],
  [romans(5), 5, null],
  [romans(5), 9, romans(5, 9)],
  [romans(5, 9), 2, romans(2, 9)],
  [romans(5, 9), 5, romans(6, 9)],
  [romans(5, 9), 9, romans(5, 8)],
  [romans(5, 9), 7, romans(5, 7)],
])('with %j selected, a tap on verse %i selects %j', (before, verse, after) => {
  expect(selectionAfterTap(before, romans(verse))).toEqual(after);
});

test('only a real verse is resumed', () => {
  expect(placeToResume(packRef(romans(28)))).toEqual(romans(28));
  expect([null, 0, -1, packRef(romans(99)), 99e9].map(placeToResume)).toEqual(Array(5).fill(null));
});

test.each([
  ['Phil', ['PHP', 'PHM']],
  ['john', ['JHN', '1JN', '2JN', '3JN']],
  ['1 cor.', ['1CO']],
  ['psalm', ['PSA']],
  ['jo', []],
])('“%s” offers %j', (typed, books) => expect(booksStartingWith(typed)).toEqual(books));

test('the map has every book once, each under a name of its own', () => {
  expect(DIVISIONS.flatMap(({ books }) => books)).toEqual(BOOK_CODES);
  expect(new Set(BOOK_CODES.map(shortName)).size).toBe(66);
});

describe('sermons in a chapter', () => {
  const mentions = [
    { noteId: 'older', date: 1, ref: romans(28), atSec: null },
    { noteId: 'older', date: 1, ref: romans(26, 30), atSec: 60 },
    { noteId: 'older', date: 1, ref: romans(28), atSec: 900 },
    { noteId: 'newer', date: 2, ref: wholeChapter('ROM', 8), atSec: 5 },
    { noteId: 'newest', date: 3, ref: romans(30), atSec: 7 },
  ];

  test('a verse lists each sermon once, newest first, at its most exact playable moment', () => {
    expect(sermonsTouching(mentions, romans(28))).toEqual([mentions[3], mentions[2]]);
  });

  test('a verse is marked once for each sermon that singled it out', () => {
    expect(Object.fromEntries(sermonCountsByVerse(mentions))).toEqual({ 26: 1, 27: 1, 28: 1, 29: 1, 30: 2 });
  });
});
