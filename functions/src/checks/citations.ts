import type { Citation } from '../../../core/jobs/result';
import { type Source, timeAt } from './source';
import { countWords, lettersOf, tidySpaces } from './words';

/** Fewer words than this are found in any sermon, and support nothing. */
const FEWEST_WORDS = 3;

/** How many letters an ellipsis may stand for. More, and a quote could be stitched from unrelated places. */
const LONGEST_OMISSION = 200;

const WITHIN_A_WORD = /^[\p{Lu}\p{Ll}\p{N}]['’]?[\p{Lu}\p{Ll}\p{N}]/u;

/** In words: how far before a quote a "not" in its clause can still reverse it. */
const NEGATION_REACH = 8;
const NEGATION = /\b(not|no|never|nowhere|cannot)\b|n['’]t\b/i;

/** Where a citation begins, so that "saved by works" is never shown for "We are not saved by works". */
function startWithNegation(text: string, position: number): number {
  const clause = text
    .slice(0, position)
    .split(/[.,;:!?\n]/)
    .at(-1)!;
  const near = clause.split(' ').slice(-NEGATION_REACH).join(' ');
  return NEGATION.test(near) ? position - near.trimStart().length : position;
}

export interface FoundQuote {
  /** In the source's own spelling, whatever the model made of it. */
  citation: Citation;
  position: number;
}

/** Makes a search for quotes in the source. Only case, accents, spacing and punctuation may differ. */
export function quoteFinder(source: Source): (quote: string) => FoundQuote | null {
  const { text } = source;
  const positions: number[] = [];
  let letters = '';
  for (const { 0: character, index } of text.matchAll(/[\p{L}\p{N}]/gu)) {
    letters += lettersOf(character);
    while (positions.length < letters.length) positions.push(index);
  }

  /** Whether a word ends before this letter, so that "able to save" is not found in "unable to save". */
  const isBoundary = (letter: number): boolean =>
    letter === 0 || !WITHIN_A_WORD.test(text.slice(positions[letter - 1], positions[letter - 1]! + 3));

  function findWords(wanted: string, from: number, within = Infinity): number {
    const searched = letters.slice(0, from + within + wanted.length);
    let at = searched.indexOf(wanted, from);
    while (at >= 0 && !(isBoundary(at) && isBoundary(at + wanted.length)))
      at = searched.indexOf(wanted, at + 1);
    return at;
  }

  function endOfPieces(pieces: string[], start: number): number | null {
    let end = start;
    for (const piece of pieces) {
      const at = findWords(piece, end, LONGEST_OMISSION);
      if (at < 0) return null;
      end = at + piece.length;
    }
    return end;
  }

  return (quote) => {
    if (countWords(quote) < FEWEST_WORDS) return null;
    const pieces = quote
      .split(/\.\s?\.\s?\.|…/)
      .map(lettersOf)
      .filter(Boolean);
    for (let start = findWords(pieces[0]!, 0); start >= 0; start = findWords(pieces[0]!, start + 1)) {
      const end = endOfPieces(pieces, start);
      if (end === null) continue;
      const [position, last] = [startWithNegation(text, positions[start]!), positions[end - 1]!];
      const ending = /^.\p{M}*[.!?]?/u.exec(text.slice(last))![0];
      const citation = {
        quote: tidySpaces(text.slice(position, last) + ending),
        atSec: timeAt(source, position),
      };
      return { citation, position };
    }
    return null;
  };
}
