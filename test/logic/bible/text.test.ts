import { sql } from 'drizzle-orm';
import { range, uniq } from 'es-toolkit';
import { readChapter, readPassage, readPassageText } from '../../../app/db/bible';
import { BOOK_CODES, chapterCount, lastVerse } from '../../../core/scripture/books';
import { numberingRemark } from '../../../core/scripture/numbering';
import { formatRef } from '../../../core/scripture/passageRef';
import { typeset } from '../../../core/scripture/typeset';
import { bundled, ref } from '../../support/bible';

const everyVerse = async (translation) =>
  (
    await bundled.values(
      sql`SELECT book, chapter, verse, text, layout FROM verses WHERE translation = ${translation} ORDER BY id`,
    )
  ).map(([book, chapter, verse, text, layout]) => ({
    book,
    name: formatRef(ref(book, chapter, verse)),
    text,
    layout,
  }));

const EVERY_REFERENCE = BOOK_CODES.flatMap((book) =>
  range(1, chapterCount(book) + 1).flatMap((chapter) =>
    range(1, lastVerse(book, chapter) + 1).map((verse) => ref(book, chapter, verse)),
  ),
);

const verseAt = async (translation, ...place) => (await readPassage(bundled, translation, ref(...place)))[0];

describe.each([
  [
    'WEB',
    31_098,
    ['Luke 17:36', 'Acts 8:37', 'Acts 15:34', 'Acts 24:7', 'Romans 16:25', 'Romans 16:26', 'Romans 16:27'],
  ],
  ['KJV', 31_102, ['Romans 14:24', 'Romans 14:25', 'Romans 14:26']],
])('the %s', (translation, verseCount, lacking) => {
  let verses;
  beforeAll(async () => {
    verses = await everyVerse(translation);
  });

  test('has its 66 books and all their verses, in order', () => {
    const books = uniq(verses.map(({ book }) => book));
    expect([books.length, books[0], books[38], books[39], books[65]]).toEqual([
      66,
      'GEN',
      'MAL',
      'MAT',
      'REV',
    ]);
    expect(verses).toHaveLength(verseCount);
    const expected = EVERY_REFERENCE.map(formatRef).filter((name) => !lacking.includes(name));
    expect(expected.filter((name, position) => verses[position].name !== name)).toEqual([]);
  });

  test('explains each verse that it lacks, and quotes the other translation for it', async () => {
    const gaps = EVERY_REFERENCE.filter((passage) => lacking.includes(formatRef(passage)));
    expect(gaps).toHaveLength(lacking.length);
    for (const gap of gaps) {
      expect(await readPassageText(bundled, translation, gap)).toEqual({
        text: expect.stringMatching(/\w/),
        translation: expect.not.stringMatching(translation),
        remark: expect.stringMatching(/lack verse|prints verses/),
      });
    }
  });

  test('has no markup, odd spacing or run-on sentence left in it', () => {
    const defect =
      /[^A-Za-z ,.:;?!()‘’“”—-]|  |^ | $| [.,;:?!]|[a-z][.,;:?!‘][A-Za-z]|\b(the|a) (your|another)\b/;
    expect(verses.filter(({ text }) => defect.test(text))).toEqual([]);
  });

  test('loses no word when it is typeset', () => {
    const asSet = ({ text, layout }) =>
      typeset(text, JSON.parse(layout))
        .map(({ runs }) => runs.map((run) => run.text).join(''))
        .join(' ')
        .replaceAll('— ', '—');
    expect(verses.filter((verse) => asSet(verse) !== verse.text)).toEqual([]);
  });
});

test('the King James text is its source’s, letter for letter', async () => {
  const source = Object.values(jest.requireActual('kjv/json/verses-1769.json'));
  const plain = source.map((text) => text.replace(/^# |[[\]]/g, '').replaceAll("'", '’'));
  expect((await everyVerse('KJV')).filter(({ text }, position) => text !== plain[position])).toEqual([]);
});

test.each([
  ['REV', 7, 14, 'great suffering. They washed'],
  ['JOB', 30, 7, 'under the nettles.'],
  ['LAM', 2, 18, 'Don’t let your eyes rest.'],
  ['1CH', 14, 13, 'made another raid'],
  ['ISA', 62, 3, 'in Yahweh’s hand'],
  ['AMO', 6, 2, 'Philistines. Are they better'],
])('the misprint in %s %i:%i is mended', async (book, chapter, verse, words) => {
  expect((await verseAt('WEB', book, chapter, verse)).text).toContain(words);
});

test('poetry is set in lines, and the King James’s supplied words in italics', async () => {
  const set = ({ text, layout }) =>
    typeset(text, layout).map(({ kind, runs }) => [
      kind,
      runs.map((run) => (run.italic ? `_${run.text}_` : run.text)).join(''),
    ]);
  expect(set(await verseAt('WEB', 'PSA', 23, 1))).toEqual([
    ['lead', 'Yahweh is my shepherd:'],
    ['follow', 'I shall lack nothing.'],
  ]);
  expect(set(await verseAt('KJV', 'PSA', 23, 1))).toEqual([
    ['lead', 'The LORD _is_ my shepherd;'],
    ['follow', 'I shall not want.'],
  ]);
  expect(set(await verseAt('KJV', 'JHN', 11, 35))).toEqual([['prose', 'Jesus wept.']]);
});

test('Psalms have their titles and letters, and no other book has a heading', async () => {
  expect((await verseAt('WEB', 'PSA', 23, 1)).heading).toBe('A Psalm by David.');
  expect((await verseAt('KJV', 'PSA', 25, 1)).heading).toBe('A Psalm of David.');
  for (const translation of ['WEB', 'KJV']) {
    const headed = (await readChapter(bundled, translation, 'PSA', 119)).filter(({ heading }) => heading);
    expect(headed.map(({ verse }) => verse)).toEqual(range(1, 176, 8));
  }
  expect(await bundled.values(sql`SELECT DISTINCT book FROM verses WHERE heading IS NOT NULL`)).toEqual([
    ['PSA'],
  ]);
});

test('a remark leads to where a translation prints the same words', async () => {
  const { movedTo } = numberingRemark('WEB', ref('ROM', 16, 20, 25));
  expect((await readPassageText(bundled, 'WEB', movedTo)).text).toMatch(
    /^Now to him who is able to establish you/,
  );
  expect(numberingRemark('KJV', ref('MAT', 23, 14)).message).toMatch(/opposite order/);
  expect(numberingRemark('WEB', ref('ROM', 16, 24))).toBeNull();
});
