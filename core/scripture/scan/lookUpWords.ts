import { compact, maxBy, uniq } from 'es-toolkit/array';
import { olderWordsFor } from '../../search/olderWords';
import type { PageWord } from './pageWords';
import type { IndexedTerm, ScanIndex } from './scanIndex';
import { termOf } from './terms';

export interface KnownPage {
  words: PageWord[];
  /** The terms of those words that the Bible has. */
  known: ReadonlyMap<string, IndexedTerm>;
  /** For each word, those that the bundled translations tend to have in its place. */
  older: IndexedTerm[][];
}

/** A longer page is found by the words that need no help. */
const FEW_WORDS = 60;

/** What a recognizer read, and what was printed. */
const SLIPS = ['rn m', 'm rn', 'c e', 'e c', 'b h', 'l i', 'i l', 'cl d', 'vv w', 'u n', 'n u', 'li h'].map(
  (pair) => pair.split(' ') as [string, string],
);

const termsOneSlipFrom = (word: string): string[] =>
  SLIPS.flatMap(([read, printed]) => {
    const terms: string[] = [];
    for (let at = word.indexOf(read); at >= 0; at = word.indexOf(read, at + 1))
      terms.push(termOf(word.slice(0, at) + printed + word.slice(at + read.length)));
    return terms;
  });

async function lookUp(index: ScanIndex, terms: string[]): Promise<Map<string, IndexedTerm>> {
  return new Map((await index.lookUp(uniq(terms))).map((found) => [found.term, found]));
}

/** In a verse or two every word counts, so there misread words are mended and newer ones paired with older. */
export async function lookUpWords(index: ScanIndex, read: PageWord[]): Promise<KnownPage> {
  const terms = read.map(({ term }) => term);
  const known = await lookUp(index, terms);
  if (read.length > FEW_WORDS) return { words: read, known, older: [] };

  const mendings = read.map(({ word, term }) => (known.has(term) ? [] : termsOneSlipFrom(word)));
  const olderTerms = read.map(({ word }) => olderWordsFor(word).map(termOf));
  const others = await lookUp(index, [...mendings, ...olderTerms].flat());
  const inBible = (some: string[]): IndexedTerm[] => compact(some.map((term) => others.get(term)));

  const words = read.map((word, at) => {
    const mended = maxBy(inBible(mendings[at]!), ({ frequency }) => frequency);
    if (!mended) return word;
    known.set(mended.term, mended);
    return { ...word, term: mended.term };
  });
  return { words, known, older: olderTerms.map(inBible) };
}
