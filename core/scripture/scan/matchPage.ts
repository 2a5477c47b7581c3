import { maxBy, uniqBy, windowed } from 'es-toolkit/array';
import { clamp, range, sumBy } from 'es-toolkit/math';
import { findReferences, type FoundReference } from '../findReferences';
import { packRef, type PassageRef } from '../passageRef';
import { versePlace } from '../verse';
import { createAligner } from './align';
import { toCandidate } from './candidate';
import { decide, type PageMatch } from './decide';
import { lookUpWords } from './lookUpWords';
import { bodyOf } from './pageBody';
import { type PageWord, readPageWords } from './pageWords';
import type { IndexedTerm, ScanIndex } from './scanIndex';
import { electWindows, type VerseWindow } from './vote';

/** More than a dense page of two columns holds. */
const MOST_CHARACTERS = 8000;
const RUN_LENGTH = 8;
const WORDS_IN_VERSE = 22;
const WORDS_IN_SHORT_VERSE = 11;
const WORDS_ALIGNED = 800;
const MOST_PRINTED = 4;

const withoutReferences = (text: string, found: FoundReference[]): string =>
  [...found, { start: text.length }]
    .map(({ start }, index) => text.slice(found[index - 1]?.end, start))
    .join('.');

async function windowsOfPrinted(index: ScanIndex, printed: PassageRef[]): Promise<VerseWindow[]> {
  const starts = await index.numbersAt(
    printed.map((ref) => versePlace(ref.book, ref.chapter, ref.verseStart)),
  );
  return starts.map((first) => ({ first, last: first }));
}

/** The eight words in a row with the most letters, among those that one verse could hold. */
async function windowsOfLongestRun(
  index: ScanIndex,
  words: PageWord[],
  known: ReadonlyMap<string, IndexedTerm>,
): Promise<VerseWindow[]> {
  const letters = words.map(({ word, term, after }) =>
    known.has(term) && after !== 'number' ? word.length : -Infinity,
  );
  const runs = windowed(letters, RUN_LENGTH).map((run, from) => ({ from, length: sumBy(run, Number) }));
  const longest = maxBy(runs, ({ length }) => length);
  if (!longest || longest.length < 0) return [];
  const verses = await index.findRun(
    words.slice(longest.from, longest.from + RUN_LENGTH).map(({ word }) => word),
  );
  return verses.map((first) => ({ first, last: first }));
}

/** Widens each window to hold the whole page wherever in it the window lies, and drops those already covered. */
function widen(windows: VerseWindow[], wordCount: number): VerseWindow[] {
  const wide: VerseWindow[] = [];
  for (const { first, last } of windows) {
    const margin = Math.max(1, Math.ceil(wordCount / WORDS_IN_SHORT_VERSE) - (last - first));
    const isCovered = windows.some(
      (other) => other.first <= first && last <= other.last && other.last - other.first > last - first,
    );
    if (!isCovered) wide.push({ first: first - margin, last: last + margin });
  }
  return wide;
}

/** The passage that a recognized page shows, in whatever translation. */
export async function matchPage(index: ScanIndex, recognized: string): Promise<PageMatch> {
  const text = bodyOf(recognized.slice(0, MOST_CHARACTERS));
  const found = findReferences(text);
  const printed = uniqBy(
    found.map(({ ref }) => ref),
    packRef,
  ).slice(0, MOST_PRINTED);
  const page = await lookUpWords(index, readPageWords(withoutReferences(text, found)));
  const { words, known, older } = page;
  const terms = uniqBy([...known.values(), ...older.flat()], ({ number }) => number);

  // A few words fit many places and are quick to align, so they get more tries.
  const tries = clamp(Math.round(WORDS_ALIGNED / words.length), 4, 40);
  const windows = widen(
    [
      ...(await windowsOfPrinted(index, printed)),
      ...(await windowsOfLongestRun(index, words, known)),
      ...electWindows(terms, Math.ceil(words.length / WORDS_IN_VERSE), tries),
    ],
    words.length,
  );
  const verses = await index.readVerses(windows.flatMap(({ first, last }) => range(first, last + 1)));
  const align = createAligner(page);
  const candidates = windows
    .map(({ first, last }) => align(verses.filter(({ number }) => number >= first && number <= last)))
    .filter((aligned) => aligned.length > 0)
    .map((aligned) => toCandidate(aligned, words, known))
    .sort((a, b) => b.score - a.score);
  return decide(printed, candidates, words.length);
}
