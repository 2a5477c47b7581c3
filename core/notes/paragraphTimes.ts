import { compact, difference } from 'es-toolkit/array';
import type { TimedLine } from '../library/timedLine';

/** A line of the user's text, and where it was begun. It has no time when blank, or written with no audio running. */
export type Paragraph = TimedLine;

export interface TimedText {
  userText: string;
  paragraphTimes: (number | null)[];
}

/** Anything shorter is what backspacing leaves, and is soon typed again by chance. */
const SHORTEST_CUT = 12;

export const paragraphsOf = ({ userText, paragraphTimes }: TimedText): Paragraph[] =>
  userText.split('\n').map((text, line) => ({ text, atSec: paragraphTimes[line] ?? null }));

/** Paragraphs are compared without their spaces, which come and go when they are split or joined. */
const squeeze = (text: string): string => text.replace(/\s+/g, '');

/** How many items two sequences share at their start, and how many of the rest at their end. */
function sharedEnds<T>(a: ArrayLike<T>, b: ArrayLike<T>): { head: number; tail: number } {
  const most = Math.min(a.length, b.length);
  let head = 0;
  while (head < most && a[head] === b[head]) head++;
  let tail = 0;
  while (head + tail < most && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++;
  return { head, tail };
}

/** For each changed line, the paragraph that held its first surviving letter, or else the one it replaced. */
function traceOrigins(changed: string[], gone: Paragraph[]): (Paragraph | undefined)[] {
  if (changed.length === gone.length) return gone;

  const before = gone.map(({ text }) => text).join('');
  const after = changed.join('');
  const { head, tail } = sharedEnds(before, after);
  const tailStart = after.length - tail;

  let owner = -1;
  let ownedUpTo = 0;
  function ownerOf(offset: number): Paragraph | undefined {
    while (ownedUpTo <= offset) ownedUpTo += gone[++owner]!.text.length;
    return gone[owner];
  }

  let end = 0;
  const traced = changed.map(({ length }) => {
    const start = end;
    end += length;
    if (start < head) return ownerOf(start);
    return end > tailStart ? ownerOf(Math.max(start, tailStart) + before.length - after.length) : undefined;
  });
  const replaced = difference(gone, traced).reverse();
  return traced.map((origin) => origin ?? replaced.pop());
}

/**
 * The time of each line after an edit. A paragraph keeps its time when it is reworded, moved, split or joined,
 * and a new one gets `atSec`. `cut` is what was last removed: hand it back, and pasting or undoing restores its times.
 */
export function retimeParagraphs(
  before: TimedText,
  userText: string,
  atSec: number | null,
  cut: Paragraph[] = [],
): TimedText & { cut: Paragraph[] } {
  const old = paragraphsOf(before);
  const lines = userText.split('\n');
  // Typing on at the end moves nothing, however like the old last line the new one is.
  const typedOn = userText.startsWith(before.userText);
  const { head, ...shared } = sharedEnds(before.userText.split('\n'), lines);
  const tail = typedOn ? 0 : shared.tail;
  const edited = lines.slice(head, lines.length - tail).map(squeeze);
  const touched = old
    .slice(head, old.length - tail)
    .map((paragraph) => ({ ...paragraph, text: squeeze(paragraph.text) }))
    .filter(({ text }) => text);

  const byText = new Map<string, Paragraph[]>(touched.map(({ text }) => [text, []]));
  for (const paragraph of touched) byText.get(paragraph.text)!.push(paragraph);
  const origins = edited.map((text, line) => (typedOn ? touched[line] : byText.get(text)?.shift()));
  const unclaimed = (): Paragraph[] => difference(touched, compact(origins));

  const changed = edited.flatMap((text, line) => (text && !origins[line] ? [{ text, line }] : []));
  traceOrigins(
    changed.map(({ text }) => text),
    unclaimed(),
  ).forEach((origin, index) => (origins[changed[index]!.line] = origin));

  const pasted = new Map(cut.map((paragraph) => [paragraph.text, paragraph]));
  const retimed = edited.map(
    (text, line) => origins[line] ?? pasted.get(text) ?? { atSec: text ? atSec : null },
  );
  const removed = unclaimed();
  return {
    userText,
    paragraphTimes: [...old.slice(0, head), ...retimed, ...old.slice(old.length - tail)].map(
      (paragraph) => paragraph.atSec,
    ),
    cut: removed.some(({ text }) => text.length >= SHORTEST_CUT) ? removed : cut,
  };
}
