import fc from 'fast-check';
import { describeAmountLeft } from '../../../core/account/allowanceWords';
import { signUpSchema } from '../../../core/account/credentials';
import { moveEdge, SHORTEST_PART_SEC } from '../../../core/notes/chosenRange';
import { titleFromLink, titleFromText } from '../../../core/notes/sourceTitle';

test.each([
  [59, 0, '0 minutes of audio and 0 requests left'],
  [3600, 1, '1 hour of audio and 1 request left'],
  [7319, 12, '2 hours 1 minute of audio and 12 requests left'],
])('%d seconds and %d requests read as "%s"', (audioSec, requests, words) => {
  expect(describeAmountLeft({ audioSec, requests })).toBe(words);
});

test('an email keeps none of the spaces that a keyboard adds, and a password keeps all of its own', () => {
  const password = ' two words ';
  expect(signUpSchema.parse({ email: ' ruth+notes@example.com ', password })).toEqual({
    email: 'ruth+notes@example.com',
    password,
  });
});

test('a title is one short line, with no query string and no half of a character', () => {
  expect(titleFromLink('https://www.example.org/sermons/hope/?token=1#t')).toBe('example.org/sermons/hope');
  expect(titleFromText('Why\n\ngrace?')).toBe('Why grace?');
  expect(titleFromText('mercy '.repeat(20))).toBe(`${'mercy '.repeat(13).trim()}…`);
  expect(titleFromText('🙏'.repeat(100))).toBe(`${'🙏'.repeat(80)}…`);
});

test('however its edges are dragged, a part stays inside the audio and is never empty', () => {
  const drags = fc.array(fc.tuple(fc.constantFrom('startSec', 'endSec'), fc.integer({ min: -50, max: 150 })));
  fc.assert(
    fc.property(drags, (moves) => {
      const { startSec, endSec } = moves.reduce((range, [edge, to]) => moveEdge(range, edge, to, 90.5), {
        startSec: 0,
        endSec: 90.5,
      });
      expect([startSec >= 0, endSec <= 90.5, endSec - startSec >= SHORTEST_PART_SEC]).not.toContain(false);
    }),
    { seed: 2 },
  );
});
