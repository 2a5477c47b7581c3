import { BOOK_CODES, bookName, chapterCount, lastVerse } from '../../core/scripture/books';
import type { PassageRef } from '../../core/scripture/passageRef';

/** Talk that names no passage, though much of it looks as if it might. */
const TALK = [
  'I have been turning this over all week, and it has not let go of me.',
  'Mark said 3 things to me in the car park, and I have forgotten two of them.',
  'My father is 53 and still cannot sit through a quiet evening.',
  'We tend to think that patience is what you do while nothing is happening.',
  'That brings me to point number 4, which is the one I find hardest.',
  'She had held the job 12 years before anyone thought to thank her.',
  'Nobody in that room expected to be noticed, and that is rather the point.',
  'John, one of our deacons, will be at the door at 10:30 if you need a lift.',
  'You can know all of this and still go home and live as though it were not so.',
  'The Romans had ruled there for about 90 years, and everybody felt it.',
  'So what would it look like to believe that on a Tuesday afternoon?',
  'There is a kind of tiredness that sleep does not touch, and many of us carry it.',
];
const RETURNS = ['Now look at verse #.', 'And in verse # he goes further.', 'Verse # says the same.'];
const SPOKEN_NUMBERS: Record<string, string> = { 1: 'First', 2: 'Second' };
const SEPARATORS = { spoken: [', ', '.', ' ', ' verse ', ', verse '], written: [':'] };
const LONG_BOOKS = BOOK_CODES.filter((book) => chapterCount(book) > 1);

/** A sermon that works through one chapter with asides to others, and the passages that it names, in order. */
export function spokenSermon(
  random: () => number,
  wordCount: number,
  style: keyof typeof SEPARATORS = 'spoken',
): { text: string; refs: PassageRef[] } {
  const upTo = (most: number): number => 1 + Math.floor(random() * most);
  const oneOf = <T>(options: T[]): T => options[upTo(options.length) - 1]!;
  const nameOf = ({ book }: PassageRef): string =>
    bookName(book).replace(/^\d/, (digit) => (style === 'spoken' ? SPOKEN_NUMBERS[digit]! : digit));
  function anyChapter(): PassageRef {
    const book = oneOf(LONG_BOOKS);
    const chapter = upTo(chapterCount(book));
    const verseEnd = lastVerse(book, chapter) - 1;
    return verseEnd < 12 ? anyChapter() : { book, chapter, verseStart: 1, verseEnd };
  }

  const main = anyChapter();
  const refs = [main];
  const sentences = [
    `Turn with me to ${nameOf(main)} chapter ${main.chapter}, verses 1 to ${main.verseEnd}.`,
  ];
  for (let said = 0; said < wordCount; said += sentences.at(-1)!.split(' ').length) {
    const roll = random();
    if (roll < 0.08) {
      const verse = 1 + Math.floor((main.verseEnd * said) / wordCount);
      refs.push({ ...main, verseStart: verse, verseEnd: verse });
      sentences.push(`${oneOf(TALK)} ${oneOf(TALK)} ${oneOf(RETURNS).replace('#', String(verse))}`);
    } else if (roll < 0.13) {
      const aside = anyChapter();
      const verse = upTo(aside.verseEnd);
      refs.push({ ...aside, verseStart: verse, verseEnd: verse });
      sentences.push(
        `As ${nameOf(aside)} ${aside.chapter}${oneOf(SEPARATORS[style])}${verse} puts it, we are not alone.`,
      );
    } else sentences.push(oneOf(TALK));
  }
  return { text: sentences.join(' '), refs };
}
