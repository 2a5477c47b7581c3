import { maxBy, minBy } from 'es-toolkit/array';
import { type BookCode, lastVerse } from '../books';
import { countVerses, type PassageRef, wholeChapter } from '../passageRef';
import { type Cursor, type Words, words } from './cursor';
import type { Mention } from './mention';
import { TURNING } from './vocabulary';

/** How a chapter came up: by itself, with verses, or through a bare "verse 12". */
type Visit = 'chapter' | 'citation' | 'verse';

interface OpenChapter {
  book: BookCode;
  chapter: number;
  visits: number;
  lastVisit: Visit;
  /** The token at which it last came up. */
  at: number;
  /** The verses last named in it. */
  verses?: PassageRef;
  /** The longest run of verses announced in it. */
  reading?: PassageRef;
  /** Listeners were asked to turn there. */
  turnedTo: boolean;
  /** It was named with no verse, and the talk then went to verses elsewhere in its book. */
  passedOver: boolean;
  /** It was last named only to throw light on another passage. */
  isAside: boolean;
  /** For how many tokens a verse is expected after it is named alone. */
  patience: number;
}

const RETURNING = words('our back');
const PRESENT = words(`today today's morning tonight evening we're`);
const RECALLING = words('last ago earlier saw remember recall');
/** In tokens. */
const SAME_THOUGHT = 60;
const PATIENCE = { text: 40, aside: 14, glance: 6 };
const MOST_OPEN = 16;
const SHORTEST_READING = 4;
/** A chapter this much less likely than one that lacks the verse is no better than a guess. */
const TOO_UNLIKELY = 4;

/** Log-odds that each sign adds to a chapter's being the one meant. */
const WEIGHTS = {
  visits: 1.5,
  distance: -1.25,
  turnedTo: 1,
  awaitsVerse: 2,
  onlyCited: -1,
  aside: -1.25,
  inReading: 1,
  outsideReading: -1,
  follows: 2,
  returns: 0.5,
};

const lengthOf = (ref: PassageRef | undefined): number => (ref ? countVerses(ref) : 0);

const standing = (open: OpenChapter, at: number): number =>
  WEIGHTS.visits * Math.log(open.visits) +
  WEIGHTS.distance * Math.log(5 + Math.max(0, at - open.at)) +
  WEIGHTS.turnedTo * Number(open.turnedTo);

function likelihood(open: OpenChapter, at: number, verse: number, isReturn: boolean): number {
  const { verses, lastVisit, turnedTo } = open;
  // A chapter turned to with no verses named is read from its start.
  const reading = open.reading ?? (turnedTo && !verses ? wholeChapter(open.book, open.chapter) : undefined);
  const inReading = reading && verse >= reading.verseStart && verse <= reading.verseEnd;
  const last = verses ?? reading;
  const follows = last !== undefined && verse >= last.verseStart - 1 && verse <= last.verseEnd + 3;
  const awaitsVerse = lastVisit === 'chapter' && at - open.at <= open.patience;
  const onlyCited = !reading && (lastVisit === 'citation' || (open.passedOver && !awaitsVerse));
  return (
    standing(open, at) +
    WEIGHTS.awaitsVerse * Number(awaitsVerse) +
    WEIGHTS.onlyCited * Number(onlyCited) +
    WEIGHTS.aside * Number(open.isAside && !awaitsVerse && !(follows && verse > last.verseEnd)) +
    (reading ? WEIGHTS[inReading ? 'inReading' : 'outsideReading'] : 0) +
    WEIGHTS.follows * Number(follows) +
    WEIGHTS.returns * Number(isReturn) * Math.log(open.visits)
  );
}

/**
 * The chapters named so far, to tell which one a bare "verse 12" is in. A preacher works through one text
 * and quotes others in passing, so the last one named is often not the one meant.
 */
export class OpenChapters {
  private readonly chapters = new Map<string, OpenChapter>();
  private readonly cursor: Cursor;

  constructor(cursor: Cursor) {
    this.cursor = cursor;
  }

  private hears(cues: Words, from: number, to: number): boolean {
    return this.cursor.sees(cues, from - this.cursor.at, to - this.cursor.at);
  }

  /** A chapter named among others or looked back on, or a first citation on the heels of another passage. */
  private isAside(open: OpenChapter, { book, spans, from, to }: Mention): boolean {
    if (open.turnedTo || this.hears(PRESENT, from - 6, to + 2)) return false;
    const interrupted = [...this.chapters.values()].filter(
      (other) => other !== open && !other.isAside && from - other.at <= SAME_THOUGHT,
    );
    const isAlone = open.lastVisit === 'chapter';
    if (isAlone && (spans.length > 1 || this.hears(RECALLING, from - 8, from))) return true;
    return interrupted.some((other) =>
      other.book === open.book ? isAlone && !book && other.chapter > open.chapter : open.visits === 1,
    );
  }

  note(ref: PassageRef, mention: Mention, visit: Visit): void {
    const { from, to } = mention;
    const { book, chapter } = ref;
    const key = `${book} ${chapter}`;
    if (!this.chapters.has(key) && this.chapters.size >= MOST_OPEN) {
      this.chapters.delete(minBy([...this.chapters], ([, open]) => standing(open, from))![0]);
    }
    const open = this.chapters.get(key) ?? {
      book,
      chapter,
      visits: 0,
      lastVisit: visit,
      at: -1,
      turnedTo: false,
      passedOver: false,
      isAside: false,
      patience: 0,
    };
    this.chapters.set(key, open);
    // A bare verse was only inferred, so it counts for less: one wrong guess must not draw in the rest.
    if (open.at !== to) open.visits += visit === 'verse' ? 0.5 : 1;
    open.at = to;
    open.lastVisit = visit;
    open.passedOver = false;
    open.turnedTo ||=
      visit !== 'verse' && (this.hears(TURNING, from - 12, from) || this.hears(TURNING, to, to + 8));
    open.isAside = this.isAside(open, mention);
    const isNamedInFull = mention.book && mention.spans.length === 1;
    open.patience = PATIENCE[!open.isAside ? 'text' : isNamedInFull ? 'aside' : 'glance'];
    if (visit === 'chapter') return;
    open.verses = ref;
    for (const other of this.chapters.values()) other.passedOver ||= other.book === book && !other.verses;
    if (lengthOf(ref) >= Math.max(SHORTEST_READING, lengthOf(open.reading))) open.reading = ref;
  }

  /** The likeliest open chapter for the mention's verses, within one book if that is known. */
  choose({ from, to, spans }: Mention, book?: BookCode): { book: BookCode; chapter: number } | undefined {
    const { verse = 1, endVerse = verse, endChapter } = spans[0]!;
    const highest = endChapter || endVerse === Infinity ? verse : endVerse;
    const isReturn = this.hears(RETURNING, from - 5, from) || this.hears(RETURNING, to, to + 3);
    const rated = [...this.chapters.values()]
      .filter((open) => !book || open.book === book)
      .map((open) => {
        const last = lastVerse(open.book, open.chapter);
        const score = likelihood(open, from, verse, isReturn);
        return { open, score, possible: verse <= last, fit: score - (highest > last ? TOO_UNLIKELY : 0) };
      });
    const best = maxBy(
      rated.filter(({ possible }) => possible),
      ({ fit }) => fit,
    );
    return best && rated.every(({ score }) => score - best.score < TOO_UNLIKELY) ? best.open : undefined;
  }
}
