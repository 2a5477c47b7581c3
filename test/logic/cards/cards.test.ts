import { range } from 'es-toolkit';
import { insertCard, listCards, rewriteCard, summarizeDue } from '../../../app/db/cards';
import { replaceGeneratedCards } from '../../../app/db/generatedCards';
import { insertNote } from '../../../app/db/notes';
import { removeCard } from '../../../app/workflows/cards/removeCard';
import { createReviewRound, dealCards } from '../../../app/workflows/cards/reviewRound';
import { addCardForVerse } from '../../../app/workflows/cards/verseCard';
import { wholeChapter } from '../../../core/scripture/passageRef';
import { createNodeDatabases } from '../../../dev/node/databases';
import { testContext } from '../../support/ports';

const DAY = 86_400_000;
const JOHN_11_35 = { book: 'JHN', chapter: 11, verseStart: 35, verseEnd: 35 };

let context, db;
beforeEach(async () => {
  context = await testContext({ databases: createNodeDatabases() });
  db = context.library.db;
  for (const id of ['sermon', 'other'])
    await insertNote(db, { id, title: id, source: 'import' }, context.clock.now());
});

const card = (front, back = `Answer to ${front}`) => ({ front, back });
const fronts = (cards) => cards.map(({ front }) => front);
const generate = (cards, noteId = 'sermon') => replaceGeneratedCards(db, noteId, cards, context.clock.now());
const due = () => summarizeDue(db, context.clock.now());
const notice = () => context.notices.store.getState().current;

async function answerEach(...results) {
  const round = createReviewRound(context, await listCards(db, 'sermon'));
  for (const [index, result] of results.entries()) {
    round.reveal(round.cards[index].id);
    await round.answer(result);
  }
  return round;
}

describe('review', () => {
  test('Good comes back days later, and Again waits behind the other due cards of all notes', async () => {
    await generate([card('a'), card('b')]);
    await generate([card('c')], 'other');
    context.clock.advance(1000);
    await answerEach('good', 'again');

    expect(await listCards(db, 'sermon')).toMatchObject([
      { lastResult: 'good', reviewCount: 1 },
      { lastResult: 'again', reviewCount: 1 },
    ]);
    context.clock.advance(DAY);
    expect(fronts(await dealCards(context, {}))).toEqual(['c', 'b']);
    expect(fronts(await dealCards(context, { noteId: 'sermon' }))).toEqual(['b', 'a']);
    context.clock.advance(DAY);
    expect(fronts(await dealCards(context, {}))).toEqual(['c', 'b', 'a']);
  });

  test('a second tap, during the save or just after it, counts once, and undo restores the card', async () => {
    await generate([card('a'), card('b')]);
    const before = await listCards(db, 'sermon');
    const round = createReviewRound(context, before);

    round.reveal(before[0].id);
    await Promise.all([round.answer('good'), round.answer('good')]);
    await round.answer('good');
    expect(await listCards(db, 'sermon')).toMatchObject([{ reviewCount: 1 }, { reviewCount: 0 }]);
    expect(round.store.getState().answers).toHaveLength(1);

    await round.undo();
    expect(await listCards(db, 'sermon')).toEqual(before);
    expect(round.store.getState()).toEqual({ answers: [], revealedId: before[0].id });
  });

  test('an answer that cannot be saved is not counted, and can be given again', async () => {
    await generate([card('a')]);
    const round = await answerEach();
    round.reveal(round.cards[0].id);

    await db.run('PRAGMA query_only = ON');
    await expect(round.answer('good')).rejects.toThrow();
    expect(round.store.getState().answers).toEqual([]);

    await db.run('PRAGMA query_only = OFF');
    await round.answer('good');
    expect(await listCards(db, 'sermon')).toMatchObject([{ reviewCount: 1 }]);
  });

  test('a backlog is dealt twenty at a time, and counted only as far as Home shows', async () => {
    expect(await due()).toEqual({ dueCount: 0, firstDueAt: null, hasVerseCards: false });
    await generate(range(150).map((number) => card(`Question ${number}`)));
    expect(await due()).toEqual({ dueCount: 100, firstDueAt: +context.clock.now(), hasVerseCards: false });
    expect(await dealCards(context, {})).toHaveLength(20);
  });

  test('undoing a deletion brings the card back with its history', async () => {
    await generate([card('a')]);
    await answerEach('good');
    const before = await listCards(db, 'sermon');

    await removeCard(context, before[0]);
    expect(await listCards(db, 'sermon')).toEqual([]);
    await notice().action.run();
    expect(await listCards(db, 'sermon')).toEqual(before);
  });
});

describe('processing a note again', () => {
  test('cards that stay keep their history, and take the new wording and citation', async () => {
    await generate([card('Who ran to meet the son?'), card('Dropped')]);
    await answerEach('good', 'good');
    const [kept] = await listCards(db, 'sermon');

    const again = {
      front: 'Who ran to meet the Son',
      back: 'His father',
      citation: { quote: 'ran', atSec: 9 },
    };
    await generate([card('New'), again, again, card(' ')]);

    expect(await listCards(db, 'sermon')).toMatchObject([
      { ...kept, ...again },
      { front: 'New', reviewCount: 0 },
    ]);
  });

  test('two cards with one question each keep their own history', async () => {
    await generate([card('Which passage?', 'Luke 15'), card('Which passage?', 'Psalm 23')]);
    await answerEach('again', 'good');
    await generate([card('Which passage?', 'Psalm 23'), card('Which passage?', 'Luke 15:11')]);

    expect(await listCards(db, 'sermon')).toMatchObject([
      { back: 'Luke 15:11', lastResult: 'again' },
      { back: 'Psalm 23', lastResult: 'good' },
    ]);
  });

  test('what the user wrote or edited is not replaced, removed or doubled', async () => {
    await generate([card('Clumsy')]);
    await rewriteCard(db, (await listCards(db, 'sermon'))[0], card('Better'));
    await rewriteCard(db, (await listCards(db, 'sermon'))[0], card('Mended'));
    await insertCard(db, { noteId: 'sermon', ...card('Mine') }, context.clock.now());

    for (const result of [[card('Clumsy')], []]) {
      await generate(result);
      expect(await listCards(db, 'sermon')).toMatchObject([card('Mended'), card('Mine')]);
    }
  });

  test('an edit under way when the result arrives is still saved', async () => {
    await generate([card('Clumsy')]);
    const [inEditor] = await listCards(db, 'sermon');
    await generate([]);
    await rewriteCard(db, inEditor, card('Mended'));
    expect(await listCards(db, 'sermon')).toMatchObject([card('Mended')]);
  });
});

describe('a card from a verse', () => {
  test('quotes the translation being read, is due at once, and is made only once', async () => {
    await context.preferences.change({ translation: 'KJV' });
    await Promise.all([addCardForVerse(context, JOHN_11_35), addCardForVerse(context, JOHN_11_35)]);

    expect(await dealCards(context, { noteId: null })).toMatchObject([
      { front: 'John 11:35 (KJV)', back: 'Jesus wept.', verseRef: JOHN_11_35 },
    ]);
    expect(notice().message).toBe('John 11:35 already has a flashcard.');
    expect(await due()).toMatchObject({ dueCount: 1, hasVerseCards: true });
  });

  test('names the other translation when only that one has the verse', async () => {
    await addCardForVerse(context, { book: 'ACT', chapter: 8, verseStart: 37, verseEnd: 37 });
    expect(fronts(await listCards(db, null))).toEqual(['Acts 8:37 (KJV)']);
  });

  test('is refused for more than 50 verses', async () => {
    await expect(addCardForVerse(context, wholeChapter('PSA', 119))).rejects.toThrow('at most 50 verses');
  });
});
