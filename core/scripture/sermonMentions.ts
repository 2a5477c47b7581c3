import { sortBy, uniqBy } from 'es-toolkit/array';
import { isWholeChapter, type PassageRef, refsOverlap } from './passageRef';
import { verseNumbersOf } from './verse';

interface Mention {
  noteId: string;
  date: number;
  ref: PassageRef;
  atSec: number | null;
}

/** One mention for each sermon, newest first: one that can be played if there is any, and the most exact of those. */
export function sermonsTouching<Found extends Mention>(mentions: Found[], passage: PassageRef): Found[] {
  const bestFirst = sortBy(
    mentions.filter(({ ref }) => refsOverlap(ref, passage)),
    [
      ({ date }) => -date,
      ({ atSec }) => Number(atSec === null),
      ({ ref }) => ref.verseEnd - ref.verseStart,
      ({ atSec }) => atSec ?? 0,
    ],
  );
  return uniqBy(bestFirst, ({ noteId }) => noteId);
}

/** How many sermons named each verse of a chapter. Naming the whole chapter singles out none. */
export function sermonCountsByVerse(mentions: Mention[]): Map<number, number> {
  const notesByVerse = new Map<number, Set<string>>();
  for (const { ref, noteId } of mentions) {
    if (isWholeChapter(ref)) continue;
    for (const verse of verseNumbersOf(ref))
      notesByVerse.set(verse, (notesByVerse.get(verse) ?? new Set<string>()).add(noteId));
  }
  return new Map(Array.from(notesByVerse, ([verse, notes]) => [verse, notes.size]));
}
