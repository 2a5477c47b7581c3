import type { TimedText } from '../notes/paragraphTimes';

/** Between two versions of a long text. */
export const FROM_BACKUP = '\n\nFrom a backup:\n';

/** Between two versions of a name. */
export const OR = ' / ';

const INSIDE_A_WORD = /^[\p{L}\p{N}]{2}$/u;

/** In whole words: "Psalm 119" does not hold "Psalm 1", nor "unhappy" "happy". */
function holds(text: string, part: string): boolean {
  const splitsWord = (at: number): boolean => INSIDE_A_WORD.test(text.charAt(at - 1) + text.charAt(at));
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) {
    if (!splitsWord(at) && !splitsWord(at + part.length)) return true;
  }
  return false;
}

/** A text that holds both versions whole. Merging either into it again changes nothing. */
export function keepBoth<Text extends string | null>(
  ours: Text,
  theirs: Text,
  joiner: string,
): Text | string {
  if (!theirs || holds(ours ?? '', theirs)) return ours;
  return !ours || holds(theirs, ours) ? theirs : ours + joiner + theirs;
}

const lineCount = (text: string): number => text.split('\n').length;

/** `keepBoth`, with each line keeping its place in the audio. */
export function keepBothTimed(ours: TimedText, theirs: TimedText): TimedText {
  const userText = keepBoth(ours.userText, theirs.userText, FROM_BACKUP);
  const whole = [ours, theirs].find((side) => side.userText === userText);
  if (whole) return { userText, paragraphTimes: whole.paragraphTimes };

  const length = lineCount(userText) - lineCount(theirs.userText);
  const before = Array.from({ length }, (_, line) => ours.paragraphTimes[line] ?? null);
  return { userText, paragraphTimes: [...before, ...theirs.paragraphTimes] };
}
