import { doubleMetaphone } from 'double-metaphone';
import { minBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { distance } from 'fastest-levenshtein';
import type { BookCode } from '../books';
import { BOOKS_BY_NAME } from './bookNames';
import { words } from './cursor';
import { OTHER_SCRIPTURES } from './otherWorks';

/** Words that sound like a book and often stand before "chapter" in their own right. */
const NEVER_MISHEARD = words(`
  his has hes much either better small like make join name names aims closes proves remains reminds things kinds
  number judge sing song songs reflection christians easter asia judah judea ephesus philippi thessalonica`);

/** The "t" of "Acts" is not pronounced. */
const soundsOf = (word: string): string[] => doubleMetaphone(word.replace(/cts$/, 'x'));

const knownNames = once(() =>
  [...BOOKS_BY_NAME.keys()]
    .filter((name) => !NEVER_MISHEARD.has(name))
    .map((name) => ({ name, sounds: soundsOf(name) })),
);

/** The books that a recognizer may have written as this word: "Philippines", "Collisions", "Habakuk". */
export function booksSoundingLike(word: string): BookCode[] | undefined {
  if (word.length < 3 || word.length > 16 || NEVER_MISHEARD.has(word) || OTHER_SCRIPTURES.has(word))
    return undefined;
  const heard = soundsOf(word);
  const close = knownNames().filter(({ name, sounds }) => {
    if (sounds[0] === heard[0]) return distance(word, name) <= name.length * 0.75;
    if (word[0] !== name[0]) return false;
    const isLong = Math.min(word.length, name.length) >= 6;
    const soundsClose = isLong && word.at(-1) === name.at(-1) && distance(heard[0]!, sounds[0]!) <= 1;
    return distance(word, name) <= (soundsClose ? name.length / 2 : (name.length - 2) / 3);
  });
  const closest = minBy(close, ({ name }) => distance(word, name));
  return closest && BOOKS_BY_NAME.get(closest.name);
}
