import type { BookCode } from './books';
import type { PassageRef } from './passageRef';

/** Passages known by a name that is not in their text. */
const NAMED: [string, BookCode, number, number, number][] = [
  ['noahs ark', 'GEN', 6, 9, 22],
  ['tower of babel', 'GEN', 11, 1, 9],
  ['jacobs ladder', 'GEN', 28, 10, 22],
  ['ten commandments', 'EXO', 20, 1, 17],
  ['shema', 'DEU', 6, 4, 9],
  ['david and goliath', '1SA', 17, 32, 51],
  ['suffering servant', 'ISA', 53, 1, 12],
  ['sermon on the mount', 'MAT', 5, 1, 48],
  ['beatitudes', 'MAT', 5, 3, 12],
  ['lords prayer', 'MAT', 6, 9, 13],
  ['golden rule', 'MAT', 7, 12, 12],
  ['transfiguration', 'MAT', 17, 1, 9],
  ['great commission', 'MAT', 28, 18, 20],
  ['annunciation', 'LUK', 1, 26, 38],
  ['magnificat', 'LUK', 1, 46, 55],
  ['christmas story', 'LUK', 2, 1, 20],
  ['good samaritan', 'LUK', 10, 25, 37],
  ['prodigal son', 'LUK', 15, 11, 32],
  ['last supper', 'LUK', 22, 14, 23],
  ['road to emmaus', 'LUK', 24, 13, 35],
  ['woman at the well', 'JHN', 4, 4, 26],
  ['doubting thomas', 'JHN', 20, 24, 29],
  ['ascension', 'ACT', 1, 6, 11],
];

/** "The Lord’s Prayer", "parable of the prodigal son". */
export function passagesNamed(typed: string): PassageRef[] {
  const words =
    typed
      .toLowerCase()
      .replace(/['‘’ʼ]/g, '')
      .match(/[a-z]+/g) ?? [];
  const wanted = words.join(' ').replace(/^(the |(parable|story) of )+/, '');
  return NAMED.filter(([name]) => name === wanted).map(([, book, chapter, verseStart, verseEnd]) => ({
    book,
    chapter,
    verseStart,
    verseEnd,
  }));
}
