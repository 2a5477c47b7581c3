import { sumBy } from 'es-toolkit/math';

/** A marker and the verse that it is about: "a 16:25 Or stocks". */
const FOOTNOTE = /^[^\d\sA-Z(] ?\d+:\d+ +[A-Z]/;
const SLIVER_LINES = 4;
const SLIVER_WIDTH = 18;

/** The edge of the next column shows as a run of lines far shorter than the page's own. */
function withoutSlivers(lines: string[]): string[] {
  const fullWidth = lines.map(({ length }) => length).sort((a, b) => b - a)[2] ?? 0;
  const isShort = (line: string): boolean => line.length <= Math.min(SLIVER_WIDTH, fullWidth * 0.55);
  const runs: string[][] = [];
  for (const line of lines) {
    const run = runs.at(-1);
    if (run && isShort(run[0]!) === isShort(line)) run.push(line);
    else runs.push([line]);
  }
  const kept = runs.filter((run) => !isShort(run[0]!) || run.length < SLIVER_LINES).flat();
  const size = (some: string[]): number => sumBy(some, ({ length }) => length);
  return size(kept) >= size(lines) / 3 ? kept : lines;
}

/** A recognized page without its footnotes, or what the photo caught of the column beside it. */
export function bodyOf(text: string): string {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const footnotes = lines.findIndex((line, index) => index > lines.length / 2 && FOOTNOTE.test(line));
  return withoutSlivers(footnotes < 0 ? lines : lines.slice(0, footnotes)).join('\n');
}
