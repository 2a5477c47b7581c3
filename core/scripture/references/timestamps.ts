/** A time that opens a line or a bracket, with a second one if it has an arrow. */
const TIMESTAMP = /(?:^|[\n[(])\d+(?:[:.]\d\d)+(?![\d-])(?: --> [\d:.]+)?/g;
/** No chapter or verse begins with a zero. */
const PADDED = /\b0/;
/** One might be the hour of a service, in notes whose other lines open with verses. */
const FEWEST_PADDED = 2;

/** Blanks the times of a published transcript, where "12:21" would read as a verse of the open book. */
export function withoutTimestamps(text: string): string {
  const padded = text.match(TIMESTAMP)?.filter((time) => PADDED.test(time)) ?? [];
  return padded.length < FEWEST_PADDED ? text : text.replace(TIMESTAMP, (time) => time.replace(/./g, ' '));
}
