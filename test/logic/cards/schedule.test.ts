import fc from 'fast-check';
import { progressAfter } from '../../../core/cards/schedule';
import { whenDue } from '../../../core/cards/whenDue';
import { localDateOf } from '../../../core/localDate';
import { travelTo } from '../../support/timeZone';

const NEW = { lastResult: null, reviewCount: 0, reviewedAt: null, dueAt: 0, stability: 0, difficulty: 0 };
const answerWhenDue = (card, result) => progressAfter(card, result, new Date(card.dueAt));
const wait = ({ dueAt, reviewedAt }) => dueAt - reviewedAt;

test('a new card answered Good in the evening is due at the start of a later day, though the clocks change', () => {
  travelTo('America/New_York');
  const card = progressAfter(NEW, 'good', new Date(2027, 2, 13, 23, 30));
  expect(card).toMatchObject({ lastResult: 'good', reviewCount: 1, dueAt: +new Date(2027, 2, 15) });
  expect(['13', '14', '15', '16'].map((day) => whenDue(card.dueAt, `2027-03-${day}`))).toEqual([
    'in 2 days',
    'tomorrow',
    'now',
    'now',
  ]);
});

test('each Good lengthens the wait, and forgetting shortens it', () => {
  const first = progressAfter(NEW, 'good', new Date(2027, 0, 10));
  const second = answerWhenDue(first, 'good');
  const third = answerWhenDue(second, 'good');
  const relearned = answerWhenDue(answerWhenDue(third, 'again'), 'good');

  expect(wait(second)).toBeGreaterThan(2 * wait(first));
  expect(wait(third)).toBeGreaterThan(2 * wait(second));
  expect(wait(relearned)).toBeLessThan(wait(second));
});

test('however the clock moves, Again leaves a card due and Good puts it off to another day', () => {
  const answer = fc.record({
    result: fc.constantFrom('again', 'good'),
    hours: fc.integer({ min: -500, max: 9000 }),
  });
  fc.assert(
    fc.property(fc.array(answer, { maxLength: 40 }), (answers) => {
      let card = NEW;
      let now = new Date(2027, 0, 10);
      for (const [index, { result, hours }] of answers.entries()) {
        now = new Date(+now + hours * 3_600_000);
        card = progressAfter(card, result, now);
        expect(card).toMatchObject({ lastResult: result, reviewCount: index + 1 });
        expect(whenDue(card.dueAt, localDateOf(now)) === 'now').toBe(result === 'again');
      }
    }),
    { seed: 7 },
  );
});
