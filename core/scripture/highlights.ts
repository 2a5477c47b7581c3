import { type PassageRef, refsOverlap } from './passageRef';
import { includesVerse } from './reading';
import { verseNumbersOf } from './verse';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;

export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

interface Stroke {
  ref: PassageRef;
  color: HighlightColor;
  createdAt: number;
}

export const colorAt = (strokes: Stroke[], verse: number): HighlightColor | null =>
  strokes.find(({ ref }) => includesVerse(ref, verse))?.color ?? null;

/** The color of a passage among its chapter's highlights, if all of it has the same one. */
export function colorThroughout(strokes: Stroke[], passage: PassageRef): HighlightColor | null {
  const first = colorAt(strokes, passage.verseStart);
  return verseNumbersOf(passage).every((verse) => colorAt(strokes, verse) === first) ? first : null;
}

const outside = (ref: PassageRef, cut: PassageRef): PassageRef[] =>
  [
    { ...ref, verseEnd: cut.verseStart - 1 },
    { ...ref, verseStart: cut.verseEnd + 1 },
  ].filter(({ verseStart, verseEnd }) => verseStart <= verseEnd);

/**
 * What changes when a passage is painted, or cleared with a null color. A verse has one color, the latest;
 * other colors keep what lies outside the passage, and overlapping strokes of the same color become one.
 */
export function repaint<Old extends Stroke>(
  existing: Old[],
  { ref, color, createdAt }: Omit<Stroke, 'color'> & { color: HighlightColor | null },
): { removed: Old[]; added: Stroke[] } {
  const removed = existing.filter((old) => refsOverlap(old.ref, ref));
  const added: Stroke[] = [];
  const merged = { ...ref };
  for (const old of removed) {
    if (old.color === color) {
      merged.verseStart = Math.min(merged.verseStart, old.ref.verseStart);
      merged.verseEnd = Math.max(merged.verseEnd, old.ref.verseEnd);
    } else {
      added.push(
        ...outside(old.ref, ref).map((rest) => ({ ref: rest, color: old.color, createdAt: old.createdAt })),
      );
    }
  }
  if (color) added.push({ ref: merged, color, createdAt });
  return { removed, added };
}
