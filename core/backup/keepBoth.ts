/** Between two versions of a long text. */
export const FROM_BACKUP = '\n\nFrom a backup:\n';

/** Between two versions of a name. */
export const OR = ' / ';

/** A text that holds both versions whole. Merging either into it again changes nothing. */
export function keepBoth<Text extends string | null>(
  ours: Text,
  theirs: Text,
  joiner: string,
): Text | string {
  if (!theirs || ours?.includes(theirs)) return ours;
  return !ours || theirs.includes(ours) ? theirs : ours + joiner + theirs;
}

interface TimedText {
  userText: string;
  paragraphTimes: (number | null)[];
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
