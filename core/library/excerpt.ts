import { maxBy, sortBy } from 'es-toolkit/array';
import { MATCH_END, MATCH_START } from '../search/snippet';
import type { NoteQuery, Phrase } from './noteQuery';
import { joinLines, timeAtOffset, type TimedLine } from './timedLine';

const CHARACTERS_BEFORE = 36;
const CHARACTERS_AFTER = 72;
/** Of a word's many places in a sermon, only this many compete to be shown. */
const MAX_CANDIDATES = 40;

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const ACCENTED_LATIN = /[\u00c0-\u024f\u1e00-\u1eff]/g;

interface Span {
  start: number;
  end: number;
}

/** Drops case and accents as the index does, leaving every character at its offset. */
const fold = (text: string): string =>
  text.replace(ACCENTED_LATIN, (letter) => letter.normalize('NFD')[0]!).toLowerCase();

const isInWord = (text: string, offset: number): boolean => WORD_CHARACTER.test(text.charAt(offset));

function endOfRun(text: string, from: number, run: 'word' | 'gap'): number {
  let end = from;
  while (end < text.length && isInWord(text, end) === (run === 'word')) end++;
  return end;
}

/** Null unless the phrase stands at `start`. */
function endOfPhrase(folded: string, start: number, { words, prefix }: Phrase): number | null {
  let end = start;
  for (const [position, word] of words.entries()) {
    const wordStart = endOfRun(folded, end, 'gap');
    if (!folded.startsWith(word, wordStart)) return null;
    end = endOfRun(folded, wordStart + word.length, 'word');
    const mayGoOn = prefix && position === words.length - 1;
    if (end > wordStart + word.length && !mayGoOn) return null;
  }
  return end;
}

/** Without a pattern of its own: compiling one with Unicode classes at each key costs more than the search. */
function finderOf({ words, prefix }: Phrase): (folded: string) => Span[] {
  const phrase = { words: words.map((word) => fold(word.normalize())), prefix };
  const first = phrase.words[0]!;
  return (folded) => {
    const spans: Span[] = [];
    let start = folded.indexOf(first);
    while (start >= 0 && spans.length < MAX_CANDIDATES) {
      const end = isInWord(folded, start - 1) ? null : endOfPhrase(folded, start, phrase);
      if (end !== null) spans.push({ start, end });
      start = folded.indexOf(first, start + 1);
    }
    return spans;
  };
}

/** Whole words on either side of a match. */
function surroundings(text: string, match: Span): Span {
  let start = Math.max(0, match.start - CHARACTERS_BEFORE);
  let end = Math.min(text.length, match.end + CHARACTERS_AFTER);
  while (start < match.start && /\S/.test(text.charAt(start - 1))) start++;
  while (end > match.end && /\S/.test(text.charAt(end))) end--;
  return { start, end };
}

function mark(text: string, matches: Span[]): string {
  let marked = '';
  let done = 0;
  for (const { start, end } of sortBy(matches, ['start'])) {
    if (start < done) continue;
    marked += text.slice(done, start) + MATCH_START + text.slice(start, end) + MATCH_END;
    done = end;
  }
  return marked + text.slice(done);
}

/** The stretch of the lines that best shows why they were found, with its matches marked. */
export function findExcerpt(
  lines: TimedLine[],
  query: NoteQuery,
): { snippet: string; atSec: number | null } | null {
  const composed = lines.map((line) =>
    /[\u0300-\u036f]/.test(line.text) ? { ...line, text: line.text.normalize() } : line,
  );
  const text = joinLines(composed);
  const folded = fold(text);
  const terms = query.terms.filter(({ words }) => words.length < query.whole.words.length);
  const finders = [query.whole, ...terms].map(finderOf);
  const matchesIn = ({ start, end }: Span): Span[][] => finders.map((find) => find(folded.slice(start, end)));

  const best =
    finders[0]!(folded)[0] ??
    maxBy(
      finders[1]?.(folded) ?? [],
      (match) => matchesIn(surroundings(text, match)).filter((spans) => spans[0]).length,
    );
  if (!best) return null;

  const shown = surroundings(text, best);
  const marked = mark(text.slice(shown.start, shown.end), matchesIn(shown).flat())
    .replace(/\s+/g, ' ')
    .trim();
  return {
    snippet: `${shown.start > 0 ? '…' : ''}${marked}${shown.end < text.length ? '…' : ''}`,
    atSec: timeAtOffset(composed, best.start),
  };
}
