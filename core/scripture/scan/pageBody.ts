import { sumBy } from 'es-toolkit/math';

/** A marker and the verse that it is about: "a 16:25 Or stocks". */
const FOOTNOTE = /^[^\d\sA-Z(] ?\d+:\d+ +[A-Z]/;
/** Under a heading, the other places that tell the same story: "(Mark 4:1–9; Luke 8:4–8)". */
const PARALLELS = /^\([^()]*\d:\d[^()]*\)$/;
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

/** A recognized page without its footnotes and cross-references, or what the photo caught of the column beside it. */
export function bodyOf(text: string): string {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .filter((line, index, all) => !(PARALLELS.test(line) && index > 0 && index < all.length - 3));
  const footnotes = lines.findIndex((line, index) => index > lines.length / 2 && FOOTNOTE.test(line));
  return withoutSlivers(footnotes < 0 ? lines : lines.slice(0, footnotes)).join('\n');
}
