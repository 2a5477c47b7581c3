/** Recognizers learned from subtitles, and write what subtitles say where there is music or silence. */
import type { TranscriptSegment } from '../../../core/jobs/result';
import { withoutLoops } from './repeats';
import { lettersOf, tidySpaces } from './words';

const SOUND_LABEL =
  /\[[^\]\d]{0,40}\]|[(*][^()*]{0,20}\b(music|applause|laugh\w*|silence|singing|inaudible)\b[^()*]{0,20}[)*]|[♪♫🎵🎶][^♪♫🎵🎶]*[♪♫🎵🎶]?/giu;

/** These two are matched against a whole line's letters. */
const CREDIT =
  /^((subtitles?|captions?|captioning|transcription|transcribed)(provided|made)?by.{0,60}|thank(s|you)(so|very)?(much)?forwatching((and|please|ill|see|dont|every|guys|bye|today|(this|the|my|our)video).{0,40})?|(please|dontforgetto)(likeand)?subscribe.{0,30}|(ill)?seeyouinthenextvideo)$/;
const FILLER = /^(thankyou((so|very)much)?|thanks|you|bye|okay|so|oh|uh|um|hmm|mm|the(end)?|music)+$/;

/** Nobody takes this long to say "Thank you." */
const STRETCHED_SEC = 8;
const LONGEST_LOOPED_PHRASE = 20;

/** Above this share of the letters, another script is a language of the service and not noise. */
const STRAY_SHARE = 0.15;

const LATIN = /\p{sc=Latin}/gu;
const NOT_LATIN = /(?!\p{sc=Latin}|\p{sc=Common})\p{L}/gu;
const NOT_BIBLICAL = /(?![\p{sc=Latin}\p{sc=Common}\p{sc=Greek}\p{sc=Hebrew}])\p{L}\p{M}*/gu;

const countOf = (pattern: RegExp, text: string): number => text.match(pattern)?.length ?? 0;

export const isInLatinScript = (text: string): boolean =>
  countOf(NOT_LATIN, text) <= STRAY_SHARE * countOf(/\p{L}/gu, text);

/** A Greek or Hebrew word within a sentence is the preacher's own. */
export const withoutStrayScript = (line: string): string =>
  countOf(NOT_LATIN, line) > countOf(LATIN, line) ? '' : line.replace(NOT_BIBLICAL, '');

const isFiller = ({ text }: TranscriptSegment): boolean => FILLER.test(lettersOf(text));

const isStretched = ({ startSec = 0, endSec = 0 }: TranscriptSegment): boolean =>
  endSec - startSec >= STRETCHED_SEC;

function spokenWords(line: string): string {
  const words = tidySpaces(line.replace(SOUND_LABEL, ' ')).split(' ');
  return withoutLoops(words, lettersOf, LONGEST_LOOPED_PHRASE).join(' ');
}

/** The lines of one part that somebody really said. */
export function withoutPhantoms(segments: TranscriptSegment[]): TranscriptSegment[] {
  const spoken = segments
    .map((segment) => ({ ...segment, text: spokenWords(segment.text) }))
    .filter(({ text }) => lettersOf(text) !== '' && !CREDIT.test(lettersOf(text)))
    .filter((segment) => !(isFiller(segment) && isStretched(segment)));
  return spoken.every(isFiller) ? [] : spoken;
}
