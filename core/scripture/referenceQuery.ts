import { findReferences, type FoundReference } from './findReferences';
import { passagesNamed } from './namedPassages';
import type { PassageRef } from './passageRef';
import { passagesOf } from './references/mention';
import { parseTyped } from './references/parser';
import { plainText } from './references/tokens';

const LONGEST_REFERENCE = 200;

/** With no sentence around it, even "is 53" is a reference, so the parser has the first say. */
const readAsTyped = (query: string): FoundReference[] =>
  parseTyped(plainText(query)).flatMap(({ book, span, start, end }) =>
    passagesOf(book, span).map((ref) => ({ ref, start, end })),
  );

function coversAll(query: string, found: FoundReference[]): boolean {
  const rest = query.split('').filter((_, at) => !found.some(({ start, end }) => at >= start && at < end));
  return found.length > 0 && !/[a-z\d]/i.test(rest.join('').replace(/\b(the|and)\b/gi, ''));
}

/** The passages meant when all that was typed in a search box is a reference; otherwise none. */
export function parseReferenceQuery(query: string): PassageRef[] {
  if (query.length > LONGEST_REFERENCE) return [];
  for (const read of /\d/.test(query) ? [readAsTyped, findReferences] : [findReferences]) {
    const found = read(query);
    if (coversAll(query, found)) return found.map(({ ref }) => ref);
  }
  return [];
}

/** What a search of the Bible offers first: a reference, one pasted along with its words, or a passage's familiar name. */
export function passagesAskedFor(query: string): PassageRef[] {
  const whole = parseReferenceQuery(query);
  if (whole.length > 0) return whole;
  return /\d:\d/.test(query) ? findReferences(query).map(({ ref }) => ref) : passagesNamed(query);
}
