import type { PassageRef } from './passageRef';
import { Cursor } from './references/cursor';
import { findMentions } from './references/findMentions';
import { resolveMentions } from './references/resolve';

export interface FoundReference {
  ref: PassageRef;
  /** Where its words begin and end in the text. The passages of one list or range share their words. */
  start: number;
  end: number;
}

const chapterOf = ({ book, chapter }: PassageRef): string => `${book} ${chapter}`;

const continues = (earlier: PassageRef, later: PassageRef): boolean =>
  chapterOf(earlier) === chapterOf(later) &&
  later.verseStart >= earlier.verseStart &&
  later.verseStart <= earlier.verseEnd + 1;

/**
 * Every passage that the text names, typed or spoken, in order. All of them exist.
 * A chapter named alone is the whole chapter, unless the text also names verses in it.
 */
export function findReferences(text: string): FoundReference[] {
  const cursor = new Cursor(text);
  const resolved = resolveMentions(cursor, findMentions(cursor));
  const narrowed = new Set(resolved.filter((one) => !one.isChapterAlone).map(({ ref }) => chapterOf(ref)));

  const found: FoundReference[] = [];
  for (const { ref, mention, isChapterAlone } of resolved) {
    if (isChapterAlone && narrowed.has(chapterOf(ref))) continue;
    const { start } = cursor.tokens[mention.from]!;
    const last = found.at(-1);
    if (last?.start === start && continues(last.ref, ref)) {
      last.ref = { ...last.ref, verseEnd: Math.max(last.ref.verseEnd, ref.verseEnd) };
    } else found.push({ ref, start, end: cursor.tokens[mention.to - 1]!.end });
  }
  return found;
}
