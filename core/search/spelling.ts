import { minBy } from 'es-toolkit/array';
import { distance } from 'fastest-levenshtein';

const slipsAllowedIn = ({ length }: string): number => (length < 5 ? 0 : length < 7 ? 1 : 2);

/** The word most likely meant, if any is near enough. Of two as near, the earlier wins. */
export function nearestSpelling(typed: string, words: string[]): string | undefined {
  const nearest = minBy(words, (word) => distance(typed, word));
  return nearest && distance(typed, nearest) <= slipsAllowedIn(typed) ? nearest : undefined;
}
