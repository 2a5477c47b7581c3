import { intersection, uniq } from 'es-toolkit/array';
import { plainWords, termOf } from '../scripture/scan/terms';

const UNVERIFIED = '[unverified quote]';

/** Fewer words than this are a term or a title. */
const FEWEST_WORDS = 4;

/** Two texts that each have this share of the other's words are one verse in two wordings. */
const SAME_VERSE_SHARE = 0.6;

/** Models mix straight and curly marks. Between single ones an apostrophe may stand, even after a plural. */
const QUOTATION =
  /„[^„“”]+[“”]|“[^“”]+”|(?:“|(?<!\d)")[^"“”]+”|“[^"“”]+"|(?<!\d)"[^"]+"|«[^«»]+»|(?<![\p{L}\p{N}])['‘](?:[^'‘’]|\b['’]\b|(?<=s)['’](?= [a-z]))+['’](?!\p{L})/gu;

/** An ellipsis, a blank to fill in, or the quoter's own words in brackets. */
const GAP = /(\.\s?\.\s?\.|…|_{2,}|\[[^[\]]*\])/;
const ENDS_IN_NEGATION = / (not|no|never|nor|neither) $/;

/** Brackets may name who is meant, as in "[the Holy Spirit]". More than that is rewriting. */
const MOST_WORDS_ADDED = 3;

const wordsOf = (text: string): string[] => plainWords(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** A text's words alone, in the form in which quotations are looked for. */
export const wording = (text: string): string => ` ${wordsOf(text).join(' ')} `;

const isRewriting = (gap: string): boolean =>
  wordsOf(gap).length > MOST_WORDS_ADDED || ENDS_IN_NEGATION.test(wording(gap));

/** `parts` are a quotation's pieces, with the gap between each two. */
function holdsInOrder(whole: string, parts: string[]): boolean {
  let from = 0;
  for (let index = 0; index < parts.length; index += 2) {
    const [gap = '', piece] = [parts[index - 1], wording(parts[index]!)];
    if (isRewriting(gap)) return false;
    if (!piece.trim()) continue;
    const at = whole.indexOf(piece, from);
    const hidesNegation =
      from > 0 && !gap.startsWith('_') && ENDS_IN_NEGATION.test(whole.slice(from, at + 1));
    if (at < 0 || hidesNegation) return false;
    from = at + piece.length - 1;
  }
  return true;
}

/** Whether one of the texts has the quotation's words in their order, with no "not" slipped in or left out. */
export const isQuotedFrom = (wordings: string[], quotation: string): boolean =>
  wordings.some((whole) => whole.includes(wording(quotation)) || holdsInOrder(whole, quotation.split(GAP)));

export const quotationsIn = (text: string): string[] =>
  (text.match(QUOTATION) ?? []).filter((quotation) => wordsOf(quotation).length >= FEWEST_WORDS);

export const markUnverified = (text: string, quotations: string[]): string =>
  text.replace(QUOTATION, (found) => (quotations.includes(found) ? `${found} ${UNVERIFIED}` : found));

/** Whether the text sets out to give the whole passage, in whatever wording. */
export function recites(text: string, passage: string): boolean {
  const given = uniq(wordsOf(text).map(termOf));
  const written = uniq(wordsOf(passage).map(termOf));
  return intersection(given, written).length >= SAME_VERSE_SHARE * Math.max(given.length, written.length);
}
