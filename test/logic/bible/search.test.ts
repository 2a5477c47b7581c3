import fc from 'fast-check';
import { countBibleMatches, FIRST_PAGE, respell, searchBible } from '../../../app/db/bibleSearch';
import { testamentOf } from '../../../core/scripture/books';
import { formatRef, packRef } from '../../../core/scripture/passageRef';
import { booksStartingWith } from '../../../core/scripture/reading';
import { passagesAskedFor } from '../../../core/scripture/referenceQuery';
import { snippetParts } from '../../../core/search/snippet';
import { bundled } from '../../support/bible';

const searchFor = (typed, options?) => ({ typed, translation: 'WEB', scope: 'all', ...options });
const firstPage = (...search) => searchBible(bundled, searchFor(...search));
const count = (...search) => countBibleMatches(bundled, searchFor(...search));
const names = (hits) => hits.map(({ ref }) => formatRef(ref));
const marked = ({ snippet }) =>
  snippetParts(snippet)
    .filter(({ matched }) => matched)
    .map(({ text }) => text);

async function everyHit(...search) {
  const hits = [];
  for (let cursor = FIRST_PAGE; cursor;) {
    const page = await searchBible(bundled, searchFor(...search), cursor);
    hits.push(...page.hits);
    cursor = page.next;
  }
  return hits;
}

test.each(['WEB', 'KJV'])('remembered wording comes first with the %s open', async (translation) => {
  for (const [typed, expected] of [
    ['the Lord is my shepherd', 'Psalm 23:1'],
    ['Yahweh is my shepherd', 'Psalm 23:1'],
    ['I am that I am', 'Exodus 3:14'],
    ['be still, and know', 'Psalm 46:10'],
    ['trust in the Lord with all your heart', 'Proverbs 3:5'],
  ]) {
    expect(names((await firstPage(typed, { translation })).hits)[0]).toBe(expected);
  }
});

test('a result is worded in the open translation, unless only the other has the words', async () => {
  const psalm = async (typed) =>
    (await firstPage(typed)).hits.find(({ ref }) => formatRef(ref) === 'Psalm 23:1');
  const [own, other] = [await psalm('shepherd'), await psalm('lord shepherd')];
  expect([own.translation, marked(own)]).toEqual(['WEB', ['shepherd']]);
  expect([other.translation, marked(other)]).toEqual(['KJV', ['LORD', 'shepherd']]);
});

test('a verse that the open translation lacks is found in the other', async () => {
  const { hits } = await firstPage('it pleased Silas to abide');
  expect([names(hits)[0], hits[0].translation]).toEqual(['Acts 15:34', 'KJV']);
});

test.each([
  ['loved', ['love', 'loves', 'loveth', 'lovest']],
  ['forgiveth', ['forgive', 'forgave', 'forgiven']],
  ['cry', ['cried', 'crieth']],
  ['savior', ['saviour']],
])('“%s” finds %j', async (typed, forms) => {
  const found = (await everyHit(typed, { translation: 'KJV', scope: 'new' })).flatMap(marked);
  expect(found.map((word) => word.toLowerCase())).toEqual(expect.arrayContaining(forms));
});

test('every step of typing a word keeps its verse in view', async () => {
  const typed = 'hunger and thirst for righteousness';
  for (let length = typed.lastIndexOf(' ') + 2; length <= typed.length; length++) {
    expect([length, names((await firstPage(typed.slice(0, length))).hits)[0]]).toEqual([
      length,
      'Matthew 5:6',
    ]);
  }
});

test('quotes keep words side by side, whichever quotes the keyboard types', async () => {
  expect(names(await everyHit('"still waters"'))).toEqual(['Psalm 23:2']);
  expect(names(await everyHit('“still waters” leads'))).toEqual(['Psalm 23:2']);
  expect(await everyHit('"pastures green"')).toEqual([]);
  expect(await count('still waters')).toBeGreaterThan(1);
});

test.each([
  ["God's Spirit", 'God’s Spirit'],
  ['Godʼs Spirit', 'God’s Spirit'],
  ['  SHEPHERD!! 🙏', 'shepherd'],
  ['grâce', 'grace'],
  ['love* (one) ^another', 'love one another'],
  ['NOT', 'not'],
  ['faith AND hope', 'faith and hope'],
  ['a: b', 'a b'],
  ['"love', '"love"'],
  ['dont be afraid', 'don’t be afraid'],
  ['long-suffering', 'longsuffering'],
])('%j finds what %j does', async (typed, clean) => {
  expect(await count(clean)).toBeGreaterThan(0);
  expect(await count(typed)).toBe(await count(clean));
});

test.each(['', '*', '🙏', '""', '- :', 'qqqq', 'John 3:99'])('%j finds nothing', async (typed) => {
  expect(await firstPage(typed)).toMatchObject({ hits: [], next: null });
  expect(await count(typed)).toBe(0);
});

test('wording from a translation that is not bundled gets the closest verses, and says so', async () => {
  const page = await firstPage('I can do all this through him who gives me strength');
  expect([page.nearMisses, names(page.hits)[0]]).toEqual([true, 'Philippians 4:13']);
});

test.each([
  ['come to me all who are weary', 'Matthew 11:28'],
  ['do not be anxious about anything', 'Philippians 4:6'],
  ['I know the plans I have for you', 'Jeremiah 29:11'],
  ['God works all things for good', 'Romans 8:28'],
  ['don’t worry about tomorrow', 'Matthew 6:34'],
  ['love keeps no record of wrongs', '1 Corinthians 13:5'],
  ['he will not let you be tempted beyond what you can bear', '1 Corinthians 10:13'],
])('“%s” has %s among its first three', async (typed, meant) => {
  expect(names((await firstPage(typed)).hits).slice(0, 3)).toContain(meant);
});

test('the closest verses keep to the chosen book, and mark the older word', async () => {
  const { hits } = await firstPage('I know the plans I have for you', { scope: 'JER' });
  expect(new Set(hits.map(({ ref }) => ref.book))).toEqual(new Set(['JER']));
  expect(marked(hits[0])).toContain('thoughts');
});

test.each([
  ['The Lord is my Shepard', 'The Lord is my shepherd'],
  ['beleive rightousness', 'believe righteousness'],
  ['Nebuchadnezer', 'nebuchadnezzar'],
])('%j is searched as %j', async (typed, meant) => expect(await respell(bundled, typed)).toBe(meant));

test.each(['shephe', '"shepard"', 'shepherdings', 'dont fear', 'smartphone'])(
  '%j is searched as typed',
  async (typed) => expect(await respell(bundled, typed)).toBe(typed),
);

test.each([
  ['The Lord’s Prayer', ['Matthew 6:9–13']],
  ['parable of the prodigal son', ['Luke 15:11–32']],
  ['Jesus wept. — John 11:35 (WEB)', ['John 11:35']],
  ['prayer', []],
])('%j offers %j first', (typed, passages) =>
  expect(passagesAskedFor(typed).map(formatRef)).toEqual(passages),
);

test.each([
  ['First John', ['1JN']],
  ['Phillipians', ['PHP']],
  ['Revelations', ['REV']],
  ['names', []],
])('%j offers the books %j', (typed, books) => expect(booksStartingWith(typed)).toEqual(books));

test.each(['shepherd', 'holy spirit', 'forgave', 'in the beginning'])(
  'the pages of “%s” add up to its count, with no verse twice',
  async (typed) => {
    const found = names(await everyHit(typed));
    expect(found.length).toBeGreaterThan(40);
    expect(found).toHaveLength(await count(typed));
    expect(new Set(found).size).toBe(found.length);
  },
);

test('a common word is listed in Bible order, as is any search on request', async () => {
  const common = await firstPage('the');
  expect([common.rankable, ...names(common.hits).slice(0, 2)]).toEqual([false, 'Genesis 1:1', 'Genesis 1:2']);
  const places = (await everyHit('holy spirit', { inBibleOrder: true })).map(({ ref }) => packRef(ref));
  expect(places).toEqual(places.toSorted((a, b) => a - b));
});

test('a testament or a book narrows both results and count', async () => {
  const inNew = await everyHit('shepherd', { scope: 'new' });
  expect(new Set(inNew.map(({ ref }) => testamentOf(ref.book)))).toEqual(new Set(['new']));
  expect(inNew.length + (await count('shepherd', { scope: 'old' }))).toBe(await count('shepherd'));
  expect(names(await everyHit('shepherd', { scope: 'HEB' }))).toEqual(['Hebrews 13:20']);
});

test('no string makes search throw', async () => {
  const syntax = fc.constantFrom(
    ...'"“”\'’*^:-+(){},. \0\\\u0301\ud83d',
    'AND',
    'OR',
    'NOT',
    'NEAR',
    'web',
    'lamb',
    'shep',
    '3',
  );
  const typedText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: syntax }),
  );
  await fc.assert(
    fc.asyncProperty(typedText, async (typed) => {
      await respell(bundled, typed);
      passagesAskedFor(typed);
      const { hits, nearMisses } = await firstPage(typed, { scope: 'JHN' });
      expect(Math.min(await count(typed, { scope: 'JHN' }), 20)).toBe(nearMisses ? 0 : hits.length);
    }),
    { seed: 3, numRuns: 400, examples: [['lamb '.repeat(20_000)], [`"${'x-'.repeat(50_000)}`]] },
  );
});
