import { intersection, uniq } from 'es-toolkit/array';
import { plainWords, termOf } from '../scripture/scan/terms';

const UNVERIFIED = '[unverified quote]';

/** Fewer words than this are a term or a title. */
const FEWEST_WORDS = 4;

/** Two texts that each have this share of the other's words are one verse in two wordings. */
const SAME_VERSE_SHARE = 0.6;

/** The last form is in single marks, between which an apostrophe may stand. */
const QUOTATION =
  /„[^„“”]+[“”]|“[^“”]+”|"[^"]+"|«[^«»]+»|(?<![\p{L}\p{N}])['‘](?:[^'‘’]|\b['’]\b)+['’](?!\p{L})/gu;
const OMISSION = /\.\s?\.\s?\.|…|_{2,}|\[[^[\]]*\]/;

const wordsOf = (text: string): string[] => plainWords(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** A text's words alone, in the form in which quotations are looked for. */
export const wording = (text: string): string => ` ${wordsOf(text).join(' ')} `;

export function isQuotedFrom(wordings: string[], quotation: string): boolean {
  const pieces = quotation.split(OMISSION).map(wording);
  return wordings.some((whole) => pieces.every((piece) => !piece.trim() || whole.includes(piece)));
}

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
