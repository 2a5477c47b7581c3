import { type PassageRef, refsOverlap } from './passageRef';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;

export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

interface Stroke {
  ref: PassageRef;
  color: HighlightColor;
  createdAt: number;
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
