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

/** In a reference, recognizers take 1 for a letter or a bar, and a colon for a semicolon: "l John 4;l9". */
const withReferencesMended = (line: string): string =>
  /\d/.test(line)
    ? line
        .replace(/(^|[\s(])[l|!](?= ?[A-Z][A-Za-z]+\.? \d)/g, (_, before: string) => `${before}1`)
        .replace(/\b[\dlIO]{1,3}[:;][\dlIO]{1,3}\b(?!:)/g, (pair) =>
          pair.replace(/[lI]/g, '1').replaceAll('O', '0').replace(';', ':'),
        )
    : line;

/** A recognized page without its footnotes and cross-references, or what the photo caught of the column beside it. */
export function bodyOf(text: string): string {
  const lines = text
    .split('\n')
    .map((line) => withReferencesMended(line.trim()))
    .filter(Boolean)
    .filter((line, index, all) => !(PARALLELS.test(line) && index > 0 && index < all.length - 3));
  const footnotes = lines.findIndex((line, index) => index > lines.length / 2 && FOOTNOTE.test(line));
  return withoutSlivers(footnotes < 0 ? lines : lines.slice(0, footnotes)).join('\n');
}
