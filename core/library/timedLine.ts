/** Some words of a note, and where they belong in its audio. */
export interface TimedLine {
  text: string;
  atSec: number | null;
}

export const joinLines = (lines: TimedLine[]): string => lines.map(({ text }) => text).join('\n');

/** The place in the audio of a character in `joinLines(lines)`. */
export function timeAtOffset(lines: TimedLine[], offset: number): number | null {
  let end = 0;
  return lines.find(({ text }) => (end += text.length + 1) > offset)?.atSec ?? null;
}
