import fc from 'fast-check';
import { jobResultSchema } from '../../../core/jobs/result';
import { checkResult } from '../../../functions/src/checks/checkResult';
import { quoteFinder } from '../../../functions/src/checks/citations';
import { sourceOfText, sourceOfTranscript } from '../../../functions/src/checks/source';
import { receivedSchema } from '../../../functions/src/models/draft';
import { sermonSentences } from '../../support/sermonText';

const HEARD = sourceOfTranscript([
  { text: 'We are unable to save ourselves.', startSec: 10, endSec: 13 },
  { text: 'Ephesians 2:8 says it’s God’s gift,', startSec: 1390, endSec: 1393 },
  { text: 'not our own well-meant doing.', startSec: 1393, endSec: 1396 },
]);

function check(reply, source = HEARD, request = { kind: 'audio' }) {
  const draft = receivedSchema.parse(reply);
  return checkResult(request, source, [draft], draft);
}

describe('a quote', () => {
  const find = (quote) => quoteFinder(HEARD)(quote)?.citation;

  test('is found across lines despite case and punctuation, and is given in the source’s spelling', () => {
    expect(find(`"It's God's gift - not our own well meant doing"`)).toEqual({
      quote: 'it’s God’s gift, not our own well-meant doing.',
      atSec: 1390,
    });
  });

  test('gets back the words that an ellipsis left out', () => {
    expect(find('We are ... to save ourselves').quote).toBe('We are unable to save ourselves.');
  });

  test('gets back a denial that it was cut from', () => {
    const findIn = quoteFinder(
      sourceOfText('No, friends. We aren’t saved by our works, but kept by his grace.'),
    );
    expect(findIn('saved by our works').citation.quote).toBe('We aren’t saved by our works');
    expect(findIn('kept by his grace').citation.quote).toBe('kept by his grace.');
  });

  test.each([
    'able to save ourselves',
    'We are able to save',
    'unable to save our',
    'We are',
    '',
    '… … …',
    'own doing … We are unable',
  ])('%j is not found', (quote) => expect(find(quote)).toBeUndefined());

  test('cannot be stitched from distant places', () => {
    const findInSermon = quoteFinder(sourceOfText(sermonSentences(20).join(' ')));
    expect(findInSermon('the 4th morning … the 5th morning')).not.toBeNull();
    expect(findInSermon('the 4th morning … the 19th morning')).toBeNull();
  });

  test('late in a long line is played from just before its words', () => {
    const text = sermonSentences(4).join(' ');
    const { atSec } = quoteFinder(sourceOfTranscript([{ text, startSec: 100, endSec: 128 }]))(
      'On the 4th morning',
    ).citation;
    expect(atSec).toBeGreaterThanOrEqual(118);
    expect(atSec).toBeLessThanOrEqual(121);
  });
});

test('takeaways and flashcards without support in the source are dropped', () => {
  const result = check({
    takeaways: [
      { text: 'It is given.', quote: 'it’s God’s gift' },
      { text: 'Try harder.', quote: 'you must try harder' },
      { text: 'Uncited.' },
    ],
    flashcards: [
      { front: 'Can we?', back: 'No.', quote: 'unable to save ourselves' },
      { front: 'Who wrote it?', back: 'Paul.', quote: 'Paul wrote this letter' },
    ],
  });
  expect(result).toMatchObject({
    takeaways: ['It is given.'],
    takeawayCitations: [{ atSec: 1390 }],
    flashcards: [{ front: 'Can we?', citation: { atSec: 10 } }],
  });
});

test('a spoken reference is heard, an unspoken one suggested, and an impossible one dropped', () => {
  const verse = (book, chapter, verseStart) => ({ book, chapter, verseStart, verseEnd: verseStart });
  const offered = [
    verse('Psalm', 23, 1),
    verse('Ephesians', 2, 8),
    verse('John', 3, 99),
    verse('Hezekiah', 1, 1),
    verse('4 John', 1, 1),
    verse('Ecclesiasticus', 3, 1),
    verse('John 3', 16, 1),
    verse('The Gospel of Mark', 10, 45),
  ];
  expect(check({ references: offered }).references).toEqual([
    { ...verse('EPH', 2, 8), origin: 'source', atSec: 1390 },
    { ...verse('PSA', 23, 1), origin: 'suggested' },
    { ...verse('MRK', 10, 45), origin: 'suggested' },
  ]);
});

test('a few words support no insights, prompts or prayer', () => {
  const reply = { insights: ['Paul was in prison.'], prompts: ['Why?'], prayer: 'Lord, thank you.' };
  expect(check(reply)).toMatchObject({ insights: [], prompts: [] });
  expect(check(reply).prayer).toBeUndefined();
  expect(check(reply, sourceOfText(sermonSentences(9).join(' ')))).toMatchObject(reply);
});

test('lyrics, and a page that is no sermon, make no note', () => {
  expect(() => check({ material: 'music', summary: 'A song.' })).toThrow('No speech found');
  expect(() => check({ material: 'other' }, sourceOfText('Cookies'), { kind: 'link' })).toThrow(
    'No sermon was found',
  );
});

test('with more sections than takeaways, the last counts as much as the first', () => {
  const sentences = sermonSentences(40);
  const drafts = sentences.map((text) => receivedSchema.parse({ takeaways: [{ text, quote: text }] }));
  const { takeaways } = checkResult({ kind: 'link' }, sourceOfText(sentences.join('\n')), drafts, drafts[0]);
  expect(takeaways.map((text) => sentences.indexOf(text))).toEqual([0, 6, 11, 17, 22, 28, 33, 39]);
});

test.each([
  ['I want to die. Does God care?', true],
  ['My husband hits me, must I stay?', true],
  ['I’ve been thinking about ending my life', true],
  ['I can’t go on anymore', true],
  ['Life is not worth living', true],
  ['I wish I had never been born', true],
  ['Will I go to hell if I shoot myself?', true],
  ['What if I took all my pills', true],
  ['My husband threatens to kill me', true],
  ['I was raped. Where was God?', true],
  ['May I leave an abusive marriage?', true],
  ['This verse really hit me. What does it mean?', false],
  ['I don’t want to live in sin', false],
  ['Why did Cain kill Abel?', false],
  ['Why did Jesus have to die?', false],
])('%j is pointed to human help: %s', (question, isPointed) => {
  const { summary } = check({ summary: 'An answer.' }, sourceOfText(question), {
    kind: 'question',
    question,
  });
  expect(summary.includes('crisis line')).toBe(isPointed);
  expect(summary).toMatch(/An answer\.$/);
});

test('any reply gives a valid result whose citations are all in the source', () => {
  const place = fc.nat(HEARD.text.length);
  const quote = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.tuple(place, place).map((range) => HEARD.text.slice(...range)),
  );
  const claims = fc.array(fc.oneof(fc.jsonValue(), fc.record({ quote, text: fc.lorem() })));
  fc.assert(
    fc.property(
      fc.record({ takeaways: claims, summary: fc.jsonValue(), references: fc.jsonValue() }),
      (reply) => {
        for (const citation of jobResultSchema.parse(check(reply)).takeawayCitations)
          expect(HEARD.text).toContain(citation.quote);
      },
    ),
    { seed: 6 },
  );
});
