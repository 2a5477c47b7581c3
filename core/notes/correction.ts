import { differenceBy, uniqBy } from 'es-toolkit/array';
import type { JobResult, ResultRef } from '../jobs/result';
import { findReferences } from '../scripture/findReferences';
import { packRef, type PassageRef } from '../scripture/passageRef';

/** One piece of generated text. */
export type AiTextPlace =
  | { part: 'summary' | 'prayer' }
  | { part: 'takeaways' | 'insights' | 'prompts' | 'transcript'; index: number };

type Lists = Pick<
  JobResult,
  'takeaways' | 'takeawayCitations' | 'insights' | 'prompts' | 'transcript' | 'references'
>;

const namedIn = (text: string): PassageRef[] => findReferences(text).map(({ ref }) => ref);

/** A reference that was misheard in a line of the transcript gives way to the one in its new wording. */
function referencesAfter({ transcript, references }: Lists, index: number, text: string): ResultRef[] {
  const { text: misheard, startSec } = transcript[index]!;
  const [before, after] = [namedIn(misheard), namedIn(text)];
  const lost = differenceBy(before, after, packRef).map(packRef);
  const isHere = ({ atSec }: ResultRef): boolean =>
    atSec === undefined ||
    (atSec >= (startSec ?? 0) && atSec < (transcript[index + 1]?.startSec ?? Infinity));

  const heard = [
    ...references.filter((ref) => ref.origin === 'source' && !(isHere(ref) && lost.includes(packRef(ref)))),
    ...differenceBy(after, before, packRef).map((ref): ResultRef => ({
      ...ref,
      origin: 'source',
      atSec: startSec,
    })),
  ].sort((a, b) => (a.atSec ?? 0) - (b.atSec ?? 0));
  return uniqBy([...heard, ...references.filter(({ origin }) => origin === 'suggested')], packRef);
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
    return {
      transcript: revise(result.transcript, (segment) => ({ ...segment, text })),
      references: referencesAfter(result, place.index, text),
    };
  }
  return {
    [place.part]: revise(result[place.part], () => text),
    ...(place.part === 'takeaways' && {
      takeawayCitations: revise(result.takeawayCitations, (citation) => citation),
    }),
  };
}
