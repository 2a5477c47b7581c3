import { dropRightWhile, dropWhile, groupBy, maxBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { PassageRef } from '../passageRef';
import { refAtPlace } from '../verse';
import { type AlignedVerse, lengthOf } from './align';
import type { PageWord } from './pageWords';
import type { IndexedTerm } from './scanIndex';

export interface Candidate {
  /** One passage for each chapter that the page runs through, the fullest first. */
  refs: PassageRef[];
  score: number;
  /** The share of the scanned passage's words that are found in these verses. */
  overlap: number;
  /** The share of the page's words that the scanned passage takes up. */
  pageShare: number;
}

/** The share of a verse that must be on the page for it to count, unless its words leave no doubt. */
const LEAST_SHOWN = 0.4;
const LEAST_SHOWN_IF_NUMBERED = 0.2;
const UNMISTAKABLE = 25;

const scoreOf = (verses: AlignedVerse[]): number => sumBy(verses, ({ score }) => score);

/** A heading or a scrap of the next column can echo a few words of the verse beside the passage. */
function isScrap({ verse, from, to, score }: AlignedVerse, words: PageWord[]): boolean {
  const isNumbered = words[from]!.printedNumber === verse.place % 1000;
  return (
    (to - from) / lengthOf(verse) < (isNumbered ? LEAST_SHOWN_IF_NUMBERED : LEAST_SHOWN) &&
    score < UNMISTAKABLE
  );
}

export function toCandidate(
  aligned: AlignedVerse[],
  words: PageWord[],
  known: ReadonlyMap<string, IndexedTerm>,
): Candidate {
  const scrap = (one: AlignedVerse): boolean => isScrap(one, words);
  const whole = dropRightWhile(dropWhile(aligned, scrap), scrap);
  const verses = whole.length > 0 ? whole : [maxBy(aligned, ({ score }) => score)!];

  const [firstLine, lastLine] = [words[verses[0]!.from]!.line, words[verses.at(-1)!.to - 1]!.line];
  const passage = words.filter(({ line }) => line >= firstLine && line <= lastLine);
  const terms = verses.map(({ verse }) => verse.terms).join('');
  const found = passage.filter(({ term }) =>
    terms.includes(String.fromCharCode(known.get(term)?.number ?? 0)),
  );

  const chapters = Object.values(groupBy(verses, ({ verse }) => Math.floor(verse.place / 1000)));
  return {
    refs: sortBy(chapters, [(chapter) => -scoreOf(chapter)]).map((chapter) => ({
      ...refAtPlace(chapter[0]!.verse.place),
      verseEnd: refAtPlace(chapter.at(-1)!.verse.place).verseEnd,
    })),
    score: scoreOf(verses),
    overlap: found.length / passage.length,
    pageShare: passage.length / words.length,
  };
}
