import { uniqBy } from 'es-toolkit';
import type { ResultRef } from '../../../core/jobs/result';
import { BOOK_CODES, bookName } from '../../../core/scripture/books';
import { findReferences } from '../../../core/scripture/findReferences';
import {
  packRef,
  passageExists,
  type PassageRef,
  refsOverlap,
  type UncheckedRef,
} from '../../../core/scripture/passageRef';
import { type Source, timeAt } from './source';
import { lettersOf } from './words';

const MAX_SUGGESTIONS = 8;

function bookCalled(name: string): string {
  const exact = BOOK_CODES.find((code) => [code, bookName(code)].map(lettersOf).includes(lettersOf(name)));
  // With a chapter in the name, as in "John 3", the numbers that go with it can't be trusted.
  if (exact || /\d$/.test(name)) return exact ?? name;
  const found = findReferences(`${name.replace(/^the /i, '')} 1:1`);
  return found.find(({ start }) => start === 0)?.ref.book ?? name;
}

/** What our own finder reads in the source, then what only the model offers, if it exists. */
export function checkReferences(source: Source, offered: UncheckedRef[], subject?: PassageRef): ResultRef[] {
  // A passage's own verses name no other passage, though "Daniel" beside a verse number would look like one.
  const found = subject ? [{ ref: subject, start: 0 }] : findReferences(source.text);
  const named = found.map(({ ref, start }): ResultRef => ({
    ...ref,
    origin: 'source',
    atSec: timeAt(source, start),
  }));

  const suggested = offered
    .map((ref) => ({ ...ref, book: bookCalled(ref.book) }))
    .filter(passageExists)
    .filter((ref) => !named.some((other) => refsOverlap(ref, other)))
    .map((ref): ResultRef => ({ ...ref, origin: 'suggested' }));

  return [...uniqBy(named, packRef), ...uniqBy(suggested, packRef).slice(0, MAX_SUGGESTIONS)];
}
