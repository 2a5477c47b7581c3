import { sortBy } from 'es-toolkit/array';
import type { PassageRef } from '../scripture/passageRef';
import { parseReferenceQuery } from '../scripture/referenceQuery';
import { parseSearchTerms, type SearchTerm } from '../search/searchTerms';

/** Words side by side. The last may be only the beginning of a word. */
export interface Phrase {
  words: string[];
  prefix: boolean;
}

export interface NoteQuery {
  /** All that was typed. Notes that hold it word for word come first. */
  whole: Phrase;
  /** Each must be somewhere in a note. The longest, likely the rarest, is first; the smallest words are left out. */
  terms: Phrase[];
  /** Set when all that was typed is too short a beginning, so it is sought only in titles. */
  initials: string | null;
  /** Not empty when all that was typed is a reference. */
  passages: PassageRef[];
}

/** So many words begin with these that a search for all of them would be slow and find every note. */
const TOO_SHORT = /^([a-z]{1,2}|the)$/;

const isBarelyBegun = ({ words, unfinished }: SearchTerm): boolean =>
  unfinished && TOO_SHORT.test(words.join(' '));

const phraseOf = ({ words, unfinished }: SearchTerm): Phrase => ({
  words,
  prefix: unfinished && !TOO_SHORT.test(words.at(-1)!),
});

/** Null when the text holds no word. */
export function parseNoteQuery(typed: string): NoteQuery | null {
  const terms = parseSearchTerms(typed);
  const last = terms.at(-1);
  if (!last) return null;

  const passages = /\d/.test(typed) && !last.quoted ? parseReferenceQuery(typed) : [];
  const telling = terms.filter((term) => term.quoted || !TOO_SHORT.test(term.words.join(' ')));
  const required = telling.length > 0 ? telling : terms.slice(0, 1);
  return {
    whole: {
      words: terms.flatMap(({ words }) => words),
      prefix: phraseOf(last).prefix && passages.length === 0,
    },
    terms: sortBy(required.map(phraseOf), [({ words }) => -words.join('').length]),
    initials: isBarelyBegun(last) && terms.length === 1 ? last.words[0]! : null,
    passages,
  };
}
