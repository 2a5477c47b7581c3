import fc from 'fast-check';
import { addFolder } from '../../../app/db/folders';
import { findNoteIds, findNotePage } from '../../../app/db/noteSearch';
import { indexStaleNotes } from '../../../app/workflows/noteIndex/noteIndexer';
import { generateNotes } from '../../../dev/sample/generatedNotes';
import { testContext } from '../../support/ports';
import { addSermon, verses } from '../../support/sermons';

async function libraryOf(...sermons) {
  const { library } = await testContext();
  for (const sermon of sermons) await addSermon(library.db, sermon);
  await indexStaleNotes(library);
  const search = async (text, filter = {}) =>
    (await findNotePage(library.db, { text, ...filter }, { limit: 20, offset: 0 })).notes;
  return { library, search, titles: async (...args) => (await search(...args)).map(({ title }) => title) };
}

const marked = ({ excerpt }) => excerpt.snippet.replaceAll('\u0002', '[').replaceAll('\u0003', ']');

test('every part of a note is searched, and the hit says where it was', async () => {
  const { search } = await libraryOf(
    {
      title: 'Almond',
      speaker: 'Barley',
      userText: 'cedar',
      spoken: { 0: 'Good morning.', 754: 'Consider the fig.' },
      result: {
        summary: 'hyssop',
        takeaways: ['juniper'],
        insights: ['lily'],
        prompts: ['myrtle'],
        prayer: 'olive',
      },
      photos: [{ text: 'pomegranate' }],
      cards: [{ front: 'reed', back: 'sycamore' }],
    },
    { title: 'Another' },
  );
  const places = {
    almond: 'heading',
    barley: 'heading',
    cedar: 'typed',
    fig: 'transcript',
    hyssop: 'ai',
    juniper: 'ai',
    lily: 'ai',
    myrtle: 'ai',
    olive: 'ai',
    pomegranate: 'slides',
    sycamore: 'cards',
  };

  for (const [word, place] of Object.entries(places)) {
    expect(await search(word)).toMatchObject([
      { title: 'Almond', excerpt: { place, atSec: word === 'fig' ? 754 : null } },
    ]);
  }
  expect(await search('startSec')).toEqual([]);
});

test('among 500 notes, a word in one transcript is found at its moment', async () => {
  const { library, search } = await libraryOf({
    title: 'Ivory',
    spoken: { 5: 'Hello.', 1312: 'A narwhal, he said.' },
  });
  await generateNotes(library, 500, { transcriptMinutes: 1 });

  expect(await search('narwh')).toMatchObject([{ title: 'Ivory', excerpt: { atSec: 1312 } }]);
});

test('words may lie in different parts; side by side, and in a title, they come first', async () => {
  const { titles, search } = await libraryOf(
    { title: 'Costly things', spoken: { 9: 'It is all grace.' }, pinned: true },
    { title: 'Heard', spoken: { 3: 'Grace is costly.', 60: 'He wrote of costly', 64: 'grace in prison.' } },
    { title: 'Costly grace', madeAt: new Date(2020, 0, 5) },
    { title: 'Only grace' },
  );

  expect(await titles('costly grace')).toEqual(['Costly grace', 'Heard', 'Costly things']);
  expect(await titles('“costly grace”')).toEqual(['Costly grace', 'Heard']);
  const [, heard] = await search('costly grace');
  expect([marked(heard), heard.excerpt.atSec]).toEqual([
    '[Grace] is [costly]. He wrote of [costly grace] in prison.',
    60,
  ]);
});

test('of scattered words, the snippet shows where they are closest', async () => {
  const filler = 'And so we go on from week to week. '.repeat(10);
  const { search } = await libraryOf({
    title: 'Sheep',
    spoken: { 1: 'The shepherd waits.', 2: filler, 300: 'A shepherd carries his rod.', 305: filler },
  });

  const [hit] = await search('rod shepherd');
  expect(hit.excerpt.atSec).toBe(300);
  expect(marked(hit)).toMatch(/^….* A \[shepherd\] carries his \[rod\]\. .*…$/);
});

test.each([
  ['alpha', 0, /^\[Alpha\] opens\. And .*…$/],
  ['omega', 900, /^….* week\. Last is \[omega\]$/],
  ['start', 500, /^….* We \[started\] at the end of the text .*…$/],
  ['"end"', 500, /^….* at the \[end\] of .*…$/],
  ['"text"', 500, /^….* of the \[text\] .*…$/],
  ['braces', 700, /^….* \[Braces\] ,\{"text":"x"\},\{ And .*…$/],
  ['senor', 800, /^….* El \[Señor\]\. .*…$/],
])('in a long transcript, %s is shown at its moment', async (typed, atSec, snippet) => {
  const filler = Object.fromEntries(Array.from({ length: 900 }, (_, sec) => [sec, 'And so on each week.']));
  const { search } = await libraryOf({
    title: 'Long',
    spoken: {
      ...filler,
      0: 'Alpha opens.',
      200: 'An endless restart, in context.',
      500: 'We started at the end of the text',
      700: 'Braces ,{"text":"x"},{',
      800: 'El Señor.',
      900: 'Last is omega',
    },
  });

  const [hit] = await search(typed);
  expect([hit.excerpt.atSec, marked(hit)]).toEqual([atSec, expect.stringMatching(snippet)]);
});

test('the note stays listed at every key of its title', async () => {
  const title = 'The Prodigal’s long way home';
  const { titles } = await libraryOf({ title });
  for (let keys = 1; keys <= title.length; keys++) {
    expect([keys, await titles(title.slice(0, keys))]).toEqual([keys, [title]]);
  }
});

test.each([
  ["god's", 'In God’s time', 'In [God’s] time'],
  ['SENOR', 'El Señor es mi pastor', 'El [Señor] es mi pastor'],
  ['señor', 'El Sen\u0303or', 'El [Señor]'],
  ['long-suffering', 'He is long suffering', 'He is [long suffering]'],
  ['NOT', 'Fear not, knot', 'Fear [not], knot'],
  ['a: b', 'Plan A or B', 'Plan [A] or B'],
  ['"love', 'A glove, beloved, love', 'A glove, beloved, [love]'],
  ['любов', 'Бог есть Любовь', 'Бог есть [Любовь]'],
  ['은혜', '하나님의 은혜가', '하나님의 [은혜가]'],
])('%s finds and marks “%s”', async (typed, userText, snippet) => {
  const { search } = await libraryOf({ title: 'Untitled', userText });
  expect((await search(typed)).map(marked)).toEqual([snippet]);
});

test.each([
  ['forgive', 'On [forgiveness]'],
  ['forgive', 'Keep [forgiving]'],
  ['forgiveness', 'He [forgives]'],
  ['prayers', 'Practice [prayer]'],
  ['prayed', 'Praise and [praying]'],
  ['pray daily', 'She [prays] it [daily]'],
  ['loving enemy', '[Love] your [enemies]'],
  ['mercies', 'A merchant’s [mercy]'],
  ['sin ', 'Since singing, all have [sinned]'],
])('“%s” finds another form of the word: %s', async (typed, snippet) => {
  const { search } = await libraryOf({ title: 'Untitled', spoken: { 7: snippet.replace(/[[\]]/g, '') } });
  expect((await search(typed)).map(marked)).toEqual([snippet]);
});

test('the form that was typed comes first, and in quotes it alone is found', async () => {
  const { titles } = await libraryOf(
    { title: 'Hoping', pinned: true },
    { title: 'Advent', userText: 'They hoped' },
    { title: 'Hopped' },
  );
  expect(await titles('hoped')).toEqual(['Advent', 'Hoping']);
  expect(await titles('"hoped"')).toEqual(['Advent']);
});

test('nothing that can be typed is an error', async () => {
  const { search } = await libraryOf({ title: 'NEAR or far', userText: '50% (a*b) "c" 3:16' });
  const pieces = fc.constantFrom(
    ...'"\'*^:-+%_(){}\\ ',
    'NEAR',
    'OR',
    'a',
    '3',
    'text:',
    '\u0301',
    '\0',
    '😀',
  );
  const typed = fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(typed, async (text) => (await search(text)).length <= 1),
    { seed: 8, numRuns: 200 },
  );
  expect(await search('word '.repeat(50_000))).toEqual([]);
});

test('a reference finds the notes that touch it, however they name it', async () => {
  const { titles, search } = await libraryOf(
    { title: 'Typed', userText: 'see rom 8:1-4' },
    { title: 'Slide', photos: [{ text: 'ROMANS 8:31', atSec: 40 }] },
    {
      title: 'Heard',
      result: { references: [{ ...verses('ROM', 8, 26, 30), origin: 'source', atSec: 610 }] },
    },
    { title: 'Scanned', source: 'scan', scanRef: verses('ROM', 8, 38, 39) },
    { title: 'Suggested', result: { references: [{ ...verses('ROM', 8, 28), origin: 'suggested' }] } },
    { title: 'Elsewhere', userText: 'Romans 12:2 has 8 lessons' },
  );

  expect((await titles('Romans 8')).sort()).toEqual(['Heard', 'Scanned', 'Slide', 'Typed']);
  const hits = await search('rom 8:28');
  expect(hits).toMatchObject([{ title: 'Heard', excerpt: { place: 'heard', atSec: 610 } }]);
  expect(marked(hits[0])).toBe('[Romans 8:26–30]');
});

test('a search keeps to the filters, and its pages neither repeat nor skip', async () => {
  const { library, titles } = await libraryOf({ title: 'Hope elsewhere', speaker: 'Chaplain' });
  const folderId = await addFolder(library.db, 'Advent');
  for (const title of ['Hope 1', 'Hope 2', 'Hope 3', 'Peace', 'Joy'])
    await addSermon(library.db, { title, userText: 'hope', folderId });
  await indexStaleNotes(library);
  const criteria = { text: 'hope', folderId };

  const pages = await Promise.all(
    [0, 2, 4].map((offset) => findNotePage(library.db, criteria, { limit: 2, offset })),
  );

  expect(pages.map(({ total }) => total)).toEqual([5, 5, 5]);
  expect(pages.flatMap(({ notes }) => notes.map(({ id }) => id))).toEqual(
    await findNoteIds(library.db, criteria),
  );
  expect(await titles('hope', { speaker: 'Chaplain' })).toEqual(['Hope elsewhere']);
});
