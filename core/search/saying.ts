import { compact, sortBy, uniq } from 'es-toolkit/array';
import type { IndexedTerm, IndexedVerse, ScanIndex } from '../scripture/scan/scanIndex';
import { plainWords, termOf } from '../scripture/scan/terms';
import { versePlace } from '../scripture/verse';
import { olderWordsFor } from './olderWords';
import type { SearchTerm } from './searchTerms';

type Candidate = Pick<IndexedVerse, 'place' | 'terms'>;

/** Wording remembered from a translation that is not bundled. */
export interface Saying {
  /** Words that it lacks and that its verse may have, apart from the commonest. */
  olderWords: string[];
  /** The verses' places, the likeliest to be meant first. */
  rank(verses: Candidate[]): number[];
}

/** What a word gains by following the one before it, by standing near that one, and by being there at all. */
const IN_ORDER = 0.3;
const NEARBY = 0.05;
const ANYWHERE = 2;
const NEARBY_WORDS = 3;
/** Added to a verse's length, so that a short one does not win by that alone. */
const PADDING_WORDS = 60;

/** Translations differ most in their small words, which therefore count for less. */
const SMALL_WORD_FREQUENCY = 0.002;
const SMALL_WORD_WEIGHT = 0.5;

/** Songs, prophecy and teaching are quoted from memory far more often than law and history are. */
const OFTEN_QUOTED_FROM = versePlace('PSA', 1, 1);
const OFTEN_QUOTED_BONUS = 2.5;

function positionsOf({ number }: IndexedTerm, terms: string): number[] {
  const packed = String.fromCharCode(number);
  const positions: number[] = [];
  for (let at = terms.indexOf(packed); at >= 0; at = terms.indexOf(packed, at + 1)) positions.push(at);
  return positions;
}

/** Log-odds that the words render this verse. Each word is its own term and then those that may stand for it. */
function closeness(words: IndexedTerm[][], { place, terms }: Candidate): number {
  let score = place >= OFTEN_QUOTED_FROM ? OFTEN_QUOTED_BONUS : 0;
  let previous: number[] = [];
  // A saying tends to open its verse.
  let lastFound = [0];
  for (const renderings of words) {
    const term = renderings.find(({ number }) => terms.includes(String.fromCharCode(number)));
    const positions = term ? positionsOf(term, terms) : [];
    if (term) {
      const isInOrder = positions.some((at) => previous.includes(at - 1));
      const isNearby = positions.some((at) =>
        lastFound.some((other) => at !== other && Math.abs(at - other) <= NEARBY_WORDS),
      );
      const chance =
        (isInOrder ? IN_ORDER : 0) + (isNearby ? NEARBY : 0) + ANYWHERE / (terms.length + PADDING_WORDS);
      const frequency = Math.max(term.frequency, renderings[0]!.frequency);
      score += Math.log1p(chance / frequency) * (frequency > SMALL_WORD_FREQUENCY ? SMALL_WORD_WEIGHT : 1);
      lastFound = positions;
    }
    previous = positions;
  }
  return score;
}

export async function readSaying(index: Pick<ScanIndex, 'lookUp'>, typed: SearchTerm[]): Promise<Saying> {
  // Contractions are put together again, for `plainWords` to spell out.
  const words = plainWords(typed.map((term) => term.words.join('’')).join(' ')).match(/[a-z]+/g) ?? [];
  const older = uniq(words.flatMap(olderWordsFor));
  const found = await index.lookUp([...words, ...older].map(termOf));
  const known = new Map(found.map((term) => [term.term, term]));
  const indexed = (word: string): IndexedTerm | undefined => known.get(termOf(word));
  const renderings = words.map((word) => compact([word, ...olderWordsFor(word)].map(indexed)));
  return {
    olderWords: older.filter((word) => indexed(word)?.verses),
    rank(verses) {
      const scored = verses.map((verse) => ({ place: verse.place, score: closeness(renderings, verse) }));
      return sortBy(scored, [({ score }) => -score]).map(({ place }) => place);
    },
  };
}
