import type { KnownPage } from './lookUpWords';
import type { PageWord } from './pageWords';
import type { IndexedVerse } from './scanIndex';

/** The page's words from `from` up to `to` read as this verse. */
export interface AlignedVerse {
  verse: IndexedVerse;
  from: number;
  to: number;
  /** Log-odds that they are this verse, against their being any biblical English. */
  score: number;
}

interface Step {
  verse: IndexedVerse;
  from: number;
  scoreBefore: number;
  previous: Step | undefined;
}

/** Another translation's word follows the same word as in ours, or is elsewhere in the verse, or is its own. */
const IN_ORDER = 0.45;
const OUT_OF_ORDER = 0.5;
const OWN_WORDING = 0.5;
/** Or it is today's word for one of ours. */
const SWAPPED = 0.25;
const MISMATCH = Math.log(OWN_WORDING);
/** A word that the Bible lacks is usually a misreading, and says little. */
const UNKNOWN = -0.3;

/** Words next to a passage are likely more of it, so a loosely translated first or last verse is taken in. */
const REACH = 0.2;

const BOUNDARY_COST: Record<PageWord['after'], number> = { number: 1, stop: 2, comma: 3, word: 5 };
const PRINTED_NUMBER_BONUS = 5;
/** For passing over a verse in a few words, as one must where the page's translation leaves it out. */
const SKIP_COST = 5;

/** `terms` holds both translations. */
export const lengthOf = (verse: IndexedVerse): number => verse.terms.length / 2;

function unwind(last: Step | undefined, end: number, total: number): AlignedVerse[] {
  const aligned: AlignedVerse[] = [];
  for (let [step, to, score] = [last, end, total]; step; step = step.previous) {
    aligned.unshift({
      verse: step.verse,
      from: step.from,
      to,
      score: score - step.scoreBefore - REACH * (to - step.from),
    });
    [to, score] = [step.from, step.scoreBefore];
  }
  return aligned;
}

/** Gives how much each of the page's words speaks for a verse. The array is reused from call to call. */
function createWordScorer({ words, known, older }: KnownPage): (verse: IndexedVerse) => Float64Array {
  const page = words.map(({ term }) => known.get(term));
  const swaps = older.flatMap((terms, at) =>
    terms.map(({ number, frequency }) => ({ at, packed: String.fromCharCode(number), frequency })),
  );
  const positions: (number[] | undefined)[] = [];
  const numbers = page.map((term) => term?.number ?? -1);
  page.forEach((term, at) => term && (positions[term.number] ??= []).push(at));
  const unmatched = Float64Array.from(page, (term) => (term ? MISMATCH : UNKNOWN));
  const scores = new Float64Array(page.length);
  const found = new Int32Array(page.length);
  const foundInOrder = new Int32Array(page.length);

  return ({ terms }) => {
    const matched: number[] = [];
    found.fill(0);
    foundInOrder.fill(0);
    for (let index = 0, before = 0; index < terms.length; before = terms.charCodeAt(index++)) {
      const places = positions[terms.charCodeAt(index)];
      for (let place = 0; places && place < places.length; place++) {
        const at = places[place]!;
        if (found[at]!++ === 0) matched.push(at);
        if (at > 0 && numbers[at - 1] === before) foundInOrder[at]!++;
      }
    }
    scores.set(unmatched);
    for (const at of matched) {
      const inOrder = foundInOrder[at] ? (IN_ORDER * foundInOrder[at]) / found[at - 1]! : 0;
      const chance = inOrder + (OUT_OF_ORDER * found[at]!) / terms.length;
      scores[at] = Math.log(OWN_WORDING + chance / page[at]!.frequency);
    }
    for (const { at, packed, frequency } of swaps) {
      if (!found[at] && terms.includes(packed))
        scores[at] = Math.max(scores[at]!, Math.log(OWN_WORDING + SWAPPED / terms.length / frequency));
    }
    return scores;
  };
}

/**
 * Local alignment of a page with a run of verses. Verses keep their order, but within a verse the words
 * may come in any, since that is where translations differ.
 */
export function createAligner(page: KnownPage): (verses: IndexedVerse[]) => AlignedVerse[] {
  const { words } = page;
  const scoreWords = createWordScorer(page);
  const costs = words.map(({ after }) => BOUNDARY_COST[after]);

  return (verses) => {
    // For each word, the best alignment that ends just before it in the verse above.
    const leaving = new Float64Array(words.length + 1).fill(-Infinity);
    const left: (Step | undefined)[] = words.map(() => undefined);
    let best = { step: undefined as Step | undefined, end: 0, score: 0 };

    for (const verse of verses) {
      const scores = scoreWords(verse);
      const [number, fewest, most] = [verse.place % 1000, lengthOf(verse) / 3, lengthOf(verse) * 2 + 8];
      let step: Step | undefined;
      let score = -Infinity;
      for (let at = 0; at < words.length; at++) {
        const scoreBefore = leaving[at]! > 0 ? leaving[at]! : 0;
        const previous = scoreBefore > 0 ? left[at] : undefined;
        leaving[at] = step?.previous && at - step.from < fewest ? score - SKIP_COST : score;
        left[at] = step;

        const entering =
          scoreBefore + (words[at]!.printedNumber === number ? PRINTED_NUMBER_BONUS : -costs[at]!);
        if (!step || entering > score || at - step.from > most) {
          step = { verse, from: at, scoreBefore, previous };
          score = entering;
        }
        score += scores[at]! + REACH;
        if (score > best.score) best = { step, end: at + 1, score };
      }
    }
    return unwind(best.step, best.end, best.score);
  };
}
