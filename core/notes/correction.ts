import { differenceBy, partition, uniqBy } from 'es-toolkit/array';
import type { JobResult, ResultRef, TranscriptSegment } from '../jobs/result';
import { timeAtOffset } from '../library/timedLine';
import { findReferences } from '../scripture/findReferences';
import { packRef } from '../scripture/passageRef';

/** One piece of generated text. */
export type AiTextPlace =
  | { part: 'summary' | 'prayer' }
  | { part: 'takeaways' | 'insights' | 'prompts' | 'transcript'; index: number };

type Lists = Pick<
  JobResult,
  'takeaways' | 'takeawayCitations' | 'insights' | 'prompts' | 'transcript' | 'references'
>;

/** Each passage at its first mention. The transcript is read whole, since a bare verse depends on earlier lines. */
function namedIn(transcript: TranscriptSegment[]): ResultRef[] {
  const lines = transcript.map(({ text, startSec }) => ({ text, atSec: startSec ?? null }));
  const named = findReferences(lines.map(({ text }) => text).join(' ')).map(({ ref, start }): ResultRef => ({
    ...ref,
    origin: 'source',
    atSec: timeAtOffset(lines, start) ?? undefined,
  }));
  return uniqBy(named, packRef);
}

const mentionKey = (ref: ResultRef): string => `${packRef(ref)} ${ref.atSec}`;

/** The references that were misheard give way to those in the corrected transcript. */
function referencesAfter({ transcript, references }: Lists, corrected: TranscriptSegment[]): ResultRef[] {
  const [before, after] = [namedIn(transcript), namedIn(corrected)];
  const [heard, suggested] = partition(references, ({ origin }) => origin === 'source');
  const stillHeard = [
    ...differenceBy(heard, differenceBy(before, after, mentionKey), packRef),
    ...differenceBy(after, before, mentionKey),
  ].sort((a, b) => (a.atSec ?? 0) - (b.atSec ?? 0));
  return uniqBy([...stillHeard, ...suggested], packRef);
}

/** What changes when the user rewords that piece. Emptying it removes it, with its citation or its times. */
export function correctionOf(
  result: Lists,
  place: AiTextPlace,
  wording: string,
): Partial<Lists & Record<'summary' | 'prayer', string | null>> {
  const text = wording.trim();
  if (!('index' in place)) return { [place.part]: text || null };

  const revise = <T>(items: T[], reword: (item: T) => T): T[] =>
    text
      ? items.map((item, index) => (index === place.index ? reword(item) : item))
      : items.filter((_, index) => index !== place.index);

  if (place.part === 'transcript') {
    const transcript = revise(result.transcript, (segment) => ({ ...segment, text }));
    return { transcript, references: referencesAfter(result, transcript) };
  }
  return {
    [place.part]: revise(result[place.part], () => text),
    ...(place.part === 'takeaways' && {
      takeawayCitations: revise(result.takeawayCitations, (citation) => citation),
    }),
  };
}
