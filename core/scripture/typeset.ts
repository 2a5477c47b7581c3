/** Prose, a line that opens a thought in poetry, or a line that carries it on. */
export type LineKind = 'prose' | 'lead' | 'follow';

/** How a verse is set, as offsets into its text. A single line of upright prose needs neither part. */
export interface VerseLayout {
  lines?: [start: number, kind: LineKind][];
  /** Words that the King James translators supplied. */
  italics?: [start: number, end: number][];
}

export interface TypesetLine {
  kind: LineKind;
  runs: { text: string; italic: boolean }[];
}

export function typeset(text: string, { lines = [[0, 'prose']], italics = [] }: VerseLayout): TypesetLine[] {
  return lines.map(([start, kind], index) => {
    const end = start + text.slice(start, lines[index + 1]?.[0]).trimEnd().length;
    const cuts = [start, ...italics.flat().filter((offset) => offset > start && offset < end)];
    const runs = cuts.map((cut, position) => ({
      text: text.slice(cut, cuts[position + 1] ?? end),
      italic: italics.some(([from, to]) => cut >= from && cut < to),
    }));
    return { kind, runs };
  });
}
