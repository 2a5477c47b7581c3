import { readdirSync, readFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import type { ResultRef, TranscriptSegment } from '../../core/jobs/result';
import { BOOK_CODES, bookName, chapterCount, lastVerse, testamentOf } from '../../core/scripture/books';
import { formatRef, type PassageRef } from '../../core/scripture/passageRef';

const WORDS_PER_SECOND = 2.4;
const PASSAGES_PER_SERMON = 8;
const VERSES_READ = 8;

const readJson = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8'));

/** Preaching is drawn from the reflection plan's sentences, and the rarer words from the verses read out. */
const SENTENCES = readdirSync('content/plan')
  .flatMap((week) => readJson<{ days: { teaching: string }[] }>(`content/plan/${week}`).days)
  .flatMap(({ teaching }) => teaching.split(/(?<=[.?!]) /));
const VERSES = readJson<Record<string, string>>(require.resolve('kjv/json/verses-1769.json'));

/** A chapter of the New Testament is preached five times as often as one of the Old. */
const CHAPTERS = BOOK_CODES.flatMap((book) =>
  range(testamentOf(book) === 'new' ? 5 : 1).flatMap(() =>
    range(1, chapterCount(book) + 1).map((chapter) => ({ book, chapter })),
  ),
);

export interface SermonWriter {
  pick<T>(items: readonly T[]): T;
  sentences(count: number): string[];
  /** A transcript that names and reads several passages. */
  preach(minutes: number): { transcript: TranscriptSegment[]; references: ResultRef[] };
}

export function sermonWriter(random: () => number): SermonWriter {
  const below = (limit: number): number => Math.floor(random() * limit);
  const pick: SermonWriter['pick'] = (items) => items[below(items.length)]!;

  function passage(): PassageRef {
    const { book, chapter } = pick(CHAPTERS);
    const last = lastVerse(book, chapter);
    const verseStart = 1 + below(last);
    return { book, chapter, verseStart, verseEnd: Math.min(last, verseStart + below(4)) };
  }

  const reading = (ref: PassageRef): string[] => [
    `Turn with me to ${formatRef(ref)}.`,
    ...range(ref.verseStart, ref.verseStart + VERSES_READ).flatMap(
      (verse) => VERSES[`${bookName(ref.book)} ${ref.chapter}:${verse}`]?.replace(/# |[[\]]/g, '') ?? [],
    ),
  ];

  return {
    pick,
    sentences: (count) => range(count).map(() => pick(SENTENCES)),
    preach(minutes) {
      const transcript: TranscriptSegment[] = [];
      let clock = 0;
      const references = range(1, PASSAGES_PER_SERMON + 1).map((turn): ResultRef => {
        const ref = { ...passage(), origin: 'source' as const, atSec: clock };
        const unread = reading(ref);
        while (clock < (turn * minutes * 60) / PASSAGES_PER_SERMON) {
          const text = unread.shift() ?? pick(SENTENCES);
          const endSec = clock + Math.ceil(text.split(' ').length / WORDS_PER_SECOND);
          transcript.push({ text, startSec: clock, endSec });
          clock = endSec;
        }
        return ref;
      });
      return { transcript, references };
    },
  };
}
