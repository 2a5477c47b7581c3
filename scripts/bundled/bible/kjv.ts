import { BOOK_CODES } from '../../../core/scripture/books';
import { versePlace } from '../../../core/scripture/verse';
import { readJson, type SourceBible, tidy } from './source';

type Entry = ['BOOK' | 'VERSE' | 'TXT', string] | ['CHAPTER', number] | ['PARAGRAPH'];

/** The printed King James Version has no paragraph marks after this verse. */
const LAST_PARAGRAPH_MARK = versePlace('ACT', 20, 36);

const CLAUSE_END = /(?<=[:;?!.][\])]*) /;

/** A clause as short as "Selah." or "Awake!" reads better beside its neighbor than on a line of its own. */
const SHORTEST_LINE = 12;

function poetryLines(text: string): string[] {
  const lines: string[] = [];
  for (const clause of text.split(CLAUSE_END)) {
    const joins = lines.length > 0 && Math.min(clause.length, lines.at(-1)!.length) < SHORTEST_LINE;
    lines.push(joins ? `${lines.pop()} ${clause}` : clause);
  }
  return lines;
}

/** The package marks no poetry, so a verse that `web` sets as poetry is broken at its own punctuation. */
export function readKjv(web: SourceBible): SourceBible {
  const texts = readJson<Record<string, string>>(require.resolve('kjv/json/verses-1769.json'));
  const entries = readJson<Entry[]>(require.resolve('kjv/json/layout-1769.json'));
  const bible: SourceBible = new Map();
  let booksBegun = 0;
  let heading: string | null = null;

  for (const entry of entries) {
    if (entry[0] === 'BOOK') booksBegun++;
    // Text before a chapter opens is front matter, or a scribe's note after an epistle.
    if (entry[0] === 'CHAPTER') heading = null;
    if (entry[0] === 'TXT') heading = tidy(entry[1]).replace(/[[\]]/g, '');
    if (entry[0] !== 'VERSE') continue;

    const book = BOOK_CODES[booksBegun - 1]!;
    const [chapter, verse] = entry[1].split(' ').at(-1)!.split(':').map(Number) as [number, number];
    const place = versePlace(book, chapter, verse);
    const twin = web.get(place);
    const marked = texts[entry[1]]!;
    const text = tidy(marked.replace('#', ''));
    const poetry = twin?.lines.every((line) => line.poetry) ?? false;
    const followsTwin = poetry || place > LAST_PARAGRAPH_MARK;
    bible.set(place, {
      book,
      chapter,
      verse,
      lines: (poetry ? poetryLines(text) : [text]).map((line) => ({ text: line, poetry })),
      heading,
      opensParagraph: marked.startsWith('#') || (followsTwin && Boolean(twin?.opensParagraph)),
    });
    heading = null;
  }
  return bible;
}
