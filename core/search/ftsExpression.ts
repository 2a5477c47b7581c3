import { parseSearchTerms, type SearchTerm } from './searchTerms';

/** Inside quotes FTS5 sees no operators, and the words of a term hold no quote. */
export const ftsPhrase = (words: string[]): string => `"${words.join(' ')}"`;

export const ftsAny = (expressions: string[]): string => `(${expressions.join(' OR ')})`;

export const ftsAll = (expressions: string[]): string => `(${expressions.join(' AND ')})`;

function termExpression({ words, unfinished }: SearchTerm): string {
  return ftsPhrase(words) + (unfinished ? '*' : '');
}

/**
 * Typed text as a safe right-hand side for FTS5's MATCH, or null when it holds no word.
 * Every term must occur, and a word still being typed matches as a prefix.
 */
export function toFtsExpression(typed: string): string | null {
  const terms = parseSearchTerms(typed);
  return terms.length > 0 ? ftsAll(terms.map(termExpression)) : null;
}
