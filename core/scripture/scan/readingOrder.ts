import { maxBy, partition, sortBy } from 'es-toolkit/array';
import { meanBy, median } from 'es-toolkit/math';

/** Text and the box around it, in the photo's pixels. */
export interface PlacedText {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The words of one line, in reading order. A recognizer may run a line across two columns. */
export type RecognizedLine = PlacedText[];

const MIN_COLUMN_LINES = 3;
/** Shorter pieces are bullets and hanging verse numbers, which make no column of their own. */
const MIN_COLUMN_TEXT = 4;

const centerX = (box: PlacedText): number => (box.left + box.right) / 2;
const centerY = (box: PlacedText): number => (box.top + box.bottom) / 2;
const heightOf = (box: PlacedText): number => box.bottom - box.top;

/** Turns the page until its lines run left to right, however the camera was held. */
function straighten(lines: RecognizedLine[]): RecognizedLine[] {
  const run = meanBy(lines, (line) => centerX(line.at(-1)!) - centerX(line[0]!));
  const rise = meanBy(lines, (line) => centerY(line.at(-1)!) - centerY(line[0]!));
  const tilt = Math.atan2(rise, run);
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const onItsSide = Math.abs(sin) > Math.abs(cos);

  return lines.map((line) =>
    line.map((word) => {
      const x = centerX(word) * cos + centerY(word) * sin;
      const y = centerY(word) * cos - centerX(word) * sin;
      const halves = [(word.right - word.left) / 2, heightOf(word) / 2] as const;
      const [across, down] = onItsSide ? [halves[1], halves[0]] : halves;
      return { text: word.text, left: x - across, right: x + across, top: y - down, bottom: y + down };
    }),
  );
}

function splitAtGaps(line: RecognizedLine, gap: number): PlacedText[] {
  const top = meanBy(line, (word) => word.top);
  const bottom = meanBy(line, (word) => word.bottom);
  const pieces: PlacedText[] = [];
  for (const word of line) {
    const piece = pieces.at(-1);
    if (piece && word.left - piece.right < gap) {
      piece.text += ` ${word.text}`;
      piece.right = word.right;
    } else pieces.push({ ...word, top, bottom });
  }
  return pieces;
}

/** The upright line with the most text on both sides and the least across it, if the page has one. */
function findGutter(pieces: PlacedText[]): number | undefined {
  const wordy = pieces.filter(({ text }) => text.length >= MIN_COLUMN_TEXT);
  const gutters = wordy.map(({ left: x }) => {
    const before = wordy.filter(({ right }) => right <= x).length;
    const after = wordy.filter(({ left }) => left >= x).length;
    const across = wordy.length - before - after;
    const beside = Math.min(before, after);
    return { x, merit: beside < MIN_COLUMN_LINES ? 0 : beside - 1.5 * across };
  });
  const best = maxBy(gutters, ({ merit }) => merit);
  return best && best.merit > 0 ? best.x : undefined;
}

function rowsOf(pieces: PlacedText[], textHeight: number): string[] {
  const rows: PlacedText[][] = [];
  for (const piece of pieces) {
    const row = rows.at(-1);
    if (row && centerY(piece) - centerY(row[0]!) < textHeight / 2) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) =>
    sortBy(row, ['left'])
      .map(({ text }) => text)
      .join(' '),
  );
}

/** `pieces` run from top to bottom. A heading across both columns ends the columns above it. */
function readColumns(pieces: PlacedText[], textHeight: number): string[] {
  const gutter = findGutter(pieces);
  if (gutter === undefined) return rowsOf(pieces, textHeight);

  const readBand = (band: PlacedText[]): string[] =>
    partition(band, (piece) => centerX(piece) < gutter).flatMap((column) =>
      column.length < pieces.length ? readColumns(column, textHeight) : rowsOf(column, textHeight),
    );
  const reach = 2 * textHeight;
  const rows: string[] = [];
  let bandStart = 0;
  pieces.forEach((piece, index) => {
    if (piece.left > gutter - reach || piece.right < gutter + reach) return;
    rows.push(...readBand(pieces.slice(bandStart, index)), piece.text);
    bandStart = index + 1;
  });
  return [...rows, ...readBand(pieces.slice(bandStart))];
}

/** A page's text as a person reads it: down the left column, then down the right. */
export function textInReadingOrder(lines: RecognizedLine[]): string {
  const level = straighten(lines.filter((line) => line.length > 0));
  const textHeight = median(level.flat().map(heightOf));
  const pieces = level.flatMap((line) => splitAtGaps(line, textHeight));
  return readColumns(sortBy(pieces, [centerY]), textHeight).join('\n');
}
