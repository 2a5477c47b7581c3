import { readPassage } from '../../app/db/bible';
import type { Db } from '../../app/db/db';
import { BOOK_CODES, chapterCount, lastVerse } from '../../core/scripture/books';
import type { PassageRef } from '../../core/scripture/passageRef';

const OTHER_WORDS = ['indeed', 'people', 'now', 'those', 'replied', 'own', 'just', 'every', 'toward', 'so'];
const MISREADINGS: Record<string, string> = { e: 'c', l: '1', h: 'b', m: 'rn', t: 'f', n: 'u', ' ': '' };
const CHAPTERS = BOOK_CODES.flatMap((book) =>
  Array.from({ length: chapterCount(book) }, (_, index) => ({ book, chapter: index + 1 })),
);

/** A passage as a recognizer might read it from another translation: a third of its words dropped, changed or moved. */
export async function printedPage(
  bundled: Db,
  random: () => number,
  verseCount: number,
): Promise<{ text: string; ref: PassageRef }> {
  const oneOf = <T>(options: T[]): T => options[Math.floor(random() * options.length)]!;
  const { book, chapter } = oneOf(CHAPTERS.filter((one) => lastVerse(one.book, one.chapter) >= verseCount));
  const verseStart = 1 + Math.floor(random() * (lastVerse(book, chapter) - verseCount + 1));
  const ref = { book, chapter, verseStart, verseEnd: verseStart + verseCount - 1 };

  function reword(text: string): string {
    const words: string[] = [];
    for (const word of text.replaceAll('Yahweh', 'the LORD').split(' ')) {
      const roll = random();
      if (roll < 0.1) words.splice(-2, 0, word);
      else if (roll < 0.25) words.push(oneOf(OTHER_WORDS));
      else if (roll > 0.33) words.push(word);
    }
    return words.join(' ');
  }

  const text = (await readPassage(bundled, 'WEB', ref))
    .map((verse) => `${oneOf([verse.verse, verse.verse, '%', '“'])} ${reword(verse.text)}`)
    .join(' ')
    .replace(/(.{40,}?) /g, '$1\n')
    .replace(/./g, (letter) => (random() < 0.02 ? (MISREADINGS[letter] ?? letter) : letter));
  return { text, ref };
}
