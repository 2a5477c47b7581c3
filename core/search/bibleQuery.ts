import { windowed } from 'es-toolkit/array';
import { ftsAll, ftsAny, ftsPhrase } from './ftsExpression';
import type { SearchTerm } from './searchTerms';

/** What the Bible's vocabulary says of the words that were typed. */
export interface Vocabulary {
  /** `forms` are those that the index's stemmer does not connect with the word: "loveth", "forgave". */
  known: Map<string, { forms: string[]; verseCount: number }>;
  /** The words that a half-typed last word may become. They are in `known` too. */
  completions: string[];
}

/** A search as FTS5 expressions. */
export interface BibleQuery {
  /** Matches each verse that has every term. */
  everyTerm: string;
  /** The same verses in groups that share none, best first: those with the words as typed, then the rest. */
  tiers: string[];
  /** For wording that neither translation has: any less common word, or any three words in a row. */
  nearMiss: string | null;
  /** Ranking reads every match, and tells the reader nothing among thousands, or among one word's handful. */
  worthRanking: boolean;
  wordCount: number;
}

const MOST_VERSES_RANKED = 800;
const MOST_VERSES_AT_A_GLANCE = 12;
const MOST_VERSES_OF_A_TELLING_WORD = 2500;
const WORDS_IN_A_SAYING = 5;

/** The stemmer leaves shorter words alone. It would cut the prefix "jes" to "je", so those are spelled out. */
const SHORTEST_STEMMED = 3;

function asPhrase(words: string[], completions: string[]): string {
  if (completions.length === 0) return ftsPhrase(words);
  if (words.at(-1)!.length < SHORTEST_STEMMED) return `${ftsPhrase(words)}*`;
  return ftsAny(completions.map((word) => ftsPhrase([...words.slice(0, -1), word])));
}

interface PlannedTerm {
  asTyped: string;
  otherForms: string[];
  verseCount: number;
}

function planTerm({ words, quoted, unfinished }: SearchTerm, vocabulary: Vocabulary): PlannedTerm {
  const completions = unfinished ? vocabulary.completions : [];
  const likeliest = [...words.slice(0, -1), completions[0] ?? words.at(-1)!];
  // "long-suffering" is printed as one word, but "God’s" is not "gods".
  const joined = words.every((word) => word.length > 1) ? [words.join('')] : [];
  const forms = words.length > 1 ? joined : (vocabulary.known.get(words[0]!)?.forms ?? []);
  return {
    asTyped: asPhrase(words, completions),
    otherForms: quoted ? [] : forms.map((form) => ftsPhrase([form])),
    verseCount: Math.min(...likeliest.map((word) => vocabulary.known.get(word)?.verseCount ?? 0)),
  };
}

function nearMiss(terms: SearchTerm[], planned: PlannedTerm[]): string | null {
  const words = terms.flatMap((term) => term.words);
  const telling = planned.filter(
    ({ verseCount }) => verseCount > 0 && verseCount <= MOST_VERSES_OF_A_TELLING_WORD,
  );
  const tooSlight = telling.length < (words.length < WORDS_IN_A_SAYING ? 2 : 1);
  if (tooSlight || terms.some(({ quoted }) => quoted) || /\d/.test(words.join(''))) return null;
  return ftsAny([...telling.map(({ asTyped }) => asTyped), ...windowed(words, 3).map(ftsPhrase)]);
}

export function planBibleQuery(terms: SearchTerm[], vocabulary: Vocabulary): BibleQuery {
  const words = terms.flatMap((term) => term.words);
  const planned = terms.map((term) => planTerm(term, vocabulary));
  const everyTerm = ftsAll(planned.map(({ asTyped, otherForms }) => ftsAny([asTyped, ...otherForms])));
  const asTyped = asPhrase(words, vocabulary.completions);
  const fitsAGlance =
    words.length === 1 &&
    vocabulary.completions.length === 0 &&
    planned[0]!.verseCount <= MOST_VERSES_AT_A_GLANCE;
  const worthRanking = !fitsAGlance && planned.some(({ verseCount }) => verseCount <= MOST_VERSES_RANKED);
  const hasLooserMatches = terms.length > 1 || (worthRanking && planned[0]!.otherForms.length > 0);
  return {
    everyTerm,
    tiers: hasLooserMatches ? [asTyped, `${everyTerm} NOT ${asTyped}`] : [everyTerm],
    nearMiss: nearMiss(terms, planned),
    worthRanking,
    wordCount: new Set(words).size,
  };
}
