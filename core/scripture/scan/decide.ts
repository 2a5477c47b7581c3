import { uniqWith } from 'es-toolkit/array';
import { countVerses, isWholeChapter, MAX_ENTERED_VERSES, type PassageRef, refsOverlap } from '../passageRef';
import type { Candidate } from './candidate';

export interface PageMatch {
  /** Up to three passages, best first. None when the page looks like no Scripture. */
  refs: PassageRef[];
  unsure: boolean;
}

const MOST_OFFERED = 3;
const SURE_OVERLAP = 0.6;
/** Scores are log-odds. A few words of any prose reach the first somewhere in the Bible; a hymn may near the second. */
const LEAST_SCORE = 8;
const SURE_SCORE = 30;
/** Leads in score: one too small to mean anything, and one that overrules a printed reference. */
const TOSS_UP = 4;
const CONTRADICTION = 15;
/** A page this short is a reference and perhaps a label, with no words that could contradict it. */
const CAPTION_WORDS = 3;
/** A page this short is a slide or a card, whose reference is its own and no cross-reference. */
const QUOTE_WORDS = 60;

const touches = ({ refs }: Candidate, ref: PassageRef): boolean => refs.some((own) => refsOverlap(own, ref));
const isCloseTo = (best: Candidate, rival: Candidate): boolean =>
  best.score - rival.score < TOSS_UP + best.score * 0.08;
const isPlausible = ({ score, pageShare }: Candidate): boolean =>
  score >= SURE_SCORE || score * pageShare ** 2 >= LEAST_SCORE;
const isConvincing = ({ score, overlap, pageShare }: Candidate): boolean =>
  overlap >= SURE_OVERLAP && (score * pageShare >= SURE_SCORE || overlap * pageShare >= 0.85);

/** A caption names just the passage quoted. A running head or a footnote names more, or less, or something else. */
function isCaptionOf(printed: PassageRef, { refs: [read] }: Candidate): boolean {
  if (!read || !refsOverlap(printed, read)) return false;
  const holdsAll = printed.verseStart <= read.verseStart && read.verseEnd <= printed.verseEnd;
  const isCutShort = printed.verseStart === read.verseStart && countVerses(read) <= 2;
  return (
    holdsAll && !isWholeChapter(printed) && (isCutShort || countVerses(printed) <= countVerses(read) + 2)
  );
}

function answer(first: PassageRef[], others: PassageRef[], unsure: boolean): PageMatch {
  const refs = uniqWith([...first, ...others], refsOverlap)
    .slice(0, MOST_OFFERED)
    .map((ref) => ({ ...ref, verseEnd: Math.min(ref.verseEnd, ref.verseStart + MAX_ENTERED_VERSES - 1) }));
  return { refs, unsure: unsure || refs.length === 0 };
}

/** Between parallel passages, a running head that names the book settles it. */
function chooseByWords(
  candidates: [Candidate, ...Candidate[]],
  head: PassageRef | undefined,
): { chosen: Candidate; hasRival: boolean } {
  const [best, ...rest] = candidates;
  const rivals = [best, ...rest.filter((one) => isCloseTo(best, one) && !touches(one, best.refs[0]!))];
  const headed = rivals.filter(
    ({ refs: [read] }) => head?.book === read!.book && Math.abs(head.chapter - read!.chapter) <= 1,
  );
  const [chosen = best, rival] = headed.length > 0 ? headed : rivals;
  return { chosen, hasRival: rival !== undefined };
}

/** A printed reference comes first, unless the page's words contradict it. `candidates` are best first. */
export function decide(printed: PassageRef[], candidates: Candidate[], wordCount: number): PageMatch {
  const [best, ...rest] = candidates;
  if (!best || (wordCount <= CAPTION_WORDS && printed.length > 0)) {
    return answer(printed, [], wordCount > CAPTION_WORDS || printed.length > 1);
  }
  const others = candidates.filter(isPlausible).map(({ refs }) => refs[0]!);
  const trailsBy = (one: Candidate): number => (touches(one, best.refs[0]!) ? 0 : best.score - one.score);

  const cited = candidates.find((one) => printed.some((ref) => touches(one, ref)));
  if (cited && best.score - cited.score < CONTRADICTION) {
    const caption = printed.find((ref) => isCaptionOf(ref, cited));
    // A stray word that a printed passage happens to hold says nothing about which of its verses are meant.
    if (!caption && cited.score < LEAST_SCORE) return answer(printed, others, true);
    const agrees = cited.overlap >= SURE_OVERLAP && (cited.pageShare >= 0.5 || cited.score >= SURE_SCORE);
    const isLabeledQuote = caption !== undefined && wordCount <= QUOTE_WORDS;
    const isDoubted = trailsBy(cited) > TOSS_UP && !isLabeledQuote;
    return answer(caption ? [caption] : cited.refs, others, !agrees || isDoubted);
  }
  const yieldsToPrinted = printed.length > 0 && best.score < SURE_SCORE && !isConvincing(best);
  if (yieldsToPrinted || !isPlausible(best)) return answer(printed, others, true);

  const { chosen, hasRival } = chooseByWords([best, ...rest], printed[0]);
  return answer(chosen.refs, others, hasRival || trailsBy(chosen) > TOSS_UP || !isConvincing(chosen));
}
