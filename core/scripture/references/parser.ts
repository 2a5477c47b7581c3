import { bcv_parser as Parser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';
import { once } from 'es-toolkit/function';
import { BOOK_CODES, type BookCode } from '../books';
import type { Span } from './mention';

interface ParsedSpan {
  book: BookCode;
  span: Span;
  start: number;
  end: number;
}

const load = once(() => {
  const parser = new Parser(english).set_options({
    // Verses are checked against the bundled Bibles, which number a few chapters differently.
    passage_existence_strategy: 'bc',
    osis_compaction_strategy: 'bc',
    sequence_combination_strategy: 'separate',
    consecutive_combination_strategy: 'separate',
  });
  return { parser, order: parser.translation_info().order };
});

/** What bible-passage-reference-parser reads in a short text. A range into another book stops at this one's end. */
export function parseTyped(text: string): ParsedSpan[] {
  const { parser, order } = load();
  parser.parse(text);
  return parser.osis_and_indices().flatMap(({ osis, indices: [start = 0, end = 0] }) => {
    const [first, last] = osis.split('-').map((place) => {
      const [name = '', chapter, verse] = place.split('.');
      return { name, chapter: Number(chapter), verse: verse ? Number(verse) : undefined };
    });
    const book = first && BOOK_CODES[order[first.name]! - 1];
    if (!book) return [];
    const span: Span = { chapter: first.chapter, verse: first.verse };
    if (last) {
      const sameBook = last.name === first.name;
      span.endChapter = sameBook ? last.chapter : Infinity;
      span.endVerse = (sameBook ? last.verse : undefined) ?? Infinity;
    }
    return { book, span, start, end };
  });
}
