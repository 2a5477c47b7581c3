import { sortBy } from 'es-toolkit/array';
import type { IndexedTerm } from './scanIndex';

/** A run of verses, by their numbers in the index. */
export interface VerseWindow {
  first: number;
  last: number;
}

const VERSES_IN_BIBLE = 31_000;
const MOST_VOTERS = 64;
const MOST_VOTES = 6000;
/** A window with less than this share of the leader's votes is not worth aligning. */
const CONTENDER_SHARE = 0.6;

/** Each vote is a verse and its voter in one integer, so that the engine's own sort puts them in Bible order. */
function castVotes(terms: IndexedTerm[], width: number): { votes: Int32Array; weights: number[] } {
  const votes = new Int32Array(MOST_VOTES);
  const weights: number[] = [];
  let count = 0;
  for (const { verses } of sortBy(terms, [(term) => term.verses.length])) {
    if (verses.length === 0) continue;
    if (weights.length === MOST_VOTERS || count + verses.length > MOST_VOTES) break;
    for (let at = 0; at < verses.length; at++)
      votes[count++] = verses.charCodeAt(at) * MOST_VOTERS + weights.length;
    weights.push(Math.log1p(VERSES_IN_BIBLE / (verses.length * width)));
  }
  return { votes: votes.subarray(0, count).sort(), weights };
}

/** The runs of `width` verses that hold the most of the page's rare words, best first. */
export function electWindows(terms: IndexedTerm[], width: number, most: number): VerseWindow[] {
  const { votes, weights } = castVotes(terms, width);
  const inWindow = new Int32Array(MOST_VOTERS);
  const peaks: (VerseWindow & { score: number })[] = [];
  let peak: (typeof peaks)[number] | undefined;
  let [oldest, score, highest] = [0, 0, 0];

  for (let newest = 0; newest < votes.length; newest++) {
    const voter = votes[newest]! % MOST_VOTERS;
    const last = (votes[newest]! - voter) / MOST_VOTERS;
    if (inWindow[voter]!++ === 0) score += weights[voter]!;
    while (votes[oldest]! < (last - width + 1) * MOST_VOTERS) {
      const leaver = votes[oldest++]! % MOST_VOTERS;
      if (--inWindow[leaver]! === 0) score -= weights[leaver]!;
    }
    if (score < highest * CONTENDER_SHARE) continue;

    highest = Math.max(highest, score);
    const first = Math.floor(votes[oldest]! / MOST_VOTERS);
    if (!peak || first > peak.last) peaks.push((peak = { first, last, score }));
    else if (score > peak.score) Object.assign(peak, { first, last, score });
  }
  return peaks
    .filter((contender) => contender.score >= highest * CONTENDER_SHARE)
    .sort((a, b) => b.score - a.score)
    .slice(0, most);
}
