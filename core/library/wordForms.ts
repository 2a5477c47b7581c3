import { stemmer } from 'stemmer';
import { parseSearchTerms } from '../search/searchTerms';
import type { NoteQuery, Phrase } from './noteQuery';

/** For each word that was typed alone and outside quotes, the other forms that find a note as well. */
export type OtherForms = Map<string, string[]>;

const ENDINGS =
  ' e s es ed ing ings y ys yed ying ies ied ness eness iness ful eful iful ment ance ion ation';

/** The index holds words as they were written, so each ending is tried and the stemmer says which belong. */
function otherFormsOf(word: string): string[] {
  const stem = stemmer(word);
  const root = stem.replace(/[eiy]$/, '');
  const doubled = ['ed', 'ing'].map((ending) => root.at(-1) + ending);
  return [...ENDINGS.split(' '), ...doubled]
    .map((ending) => root + ending)
    .filter((form) => form !== word && stemmer(form) === stem);
}

export function otherFormsIn(typed: string): OtherForms {
  const bare = parseSearchTerms(typed).flatMap(({ words, quoted }) => (quoted ? [] : [words.join(' ')]));
  // Of three letters, only those with no ending to lose: "his" is no form of "hi".
  const inflected = bare.filter((word) => /^([a-z]{4,}|[a-z]{2}[a-rt-z])$/.test(word));
  return new Map(inflected.map((word) => [word, otherFormsOf(word)]));
}

/** Gives the query in the forms that a text has, so that its snippet can mark them. */
export function createRewording(query: NoteQuery, forms: OtherForms): (text: string) => NoteQuery {
  const patterns = query.terms.flatMap(({ words, prefix }) => {
    const word = words.join(' ');
    const others = forms.get(word);
    if (!others?.length) return [];
    const asTyped = new RegExp(`\\b${word}${prefix ? '' : '\\b'}`, 'i');
    return [{ word, asTyped, otherwise: new RegExp(`\\b(?:${others.join('|')})\\b`, 'i') }];
  });
  return (text) => {
    const absent = patterns.filter(({ asTyped }) => !asTyped.test(text));
    const written = new Map(absent.map(({ word, otherwise }) => [word, otherwise.exec(text)?.[0]]));
    const reword = ({ words, prefix }: Phrase): Phrase => ({
      words: words.map((word) => written.get(word) ?? word),
      prefix,
    });
    return { ...query, whole: reword(query.whole), terms: query.terms.map(reword) };
  };
}
