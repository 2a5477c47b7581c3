/**
 * The index that ships with the app. It numbers its verses in Bible order and its terms from the commonest,
 * both from 1, and packs a list of such numbers as a string with one character for each.
 */
export interface ScanIndex {
  /** Those of the terms that the Bible has. */
  lookUp(terms: string[]): Promise<IndexedTerm[]>;
  /** The numbers of a few verses that have exactly these words in a row. */
  findRun(words: string[]): Promise<number[]>;
  /** The number of the verse at each `versePlace`. */
  numbersAt(places: number[]): Promise<number[]>;
  /** In Bible order. */
  readVerses(numbers: number[]): Promise<IndexedVerse[]>;
}

export interface IndexedTerm {
  term: string;
  number: number;
  /** Its share of all the Bible's words. */
  frequency: number;
  /** The verses that have it in either translation, packed. Empty for a term too common to tell anything. */
  verses: string;
}

export interface IndexedVerse {
  number: number;
  place: number;
  /** Its terms in one translation and then in the other, packed. */
  terms: string;
}
