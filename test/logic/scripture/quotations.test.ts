import { isQuotedFrom, quotationsIn, wording } from '../../../core/notes/quotations';

const VERSE = wording(
  'For God didn’t send his Son into the world to judge the world, but that the world should be saved through him.',
);

test.each([
  ['God did not send his Son … to judge the world', true],
  ['the world should be saved through [Jesus]', true],
  ['God did ____ send his Son', true],
  ['God did [not] send his Son', true],
  ['God did … send his Son into the world to judge', false],
  ['the world should [not] be saved', false],
  ['the world should be saved … to judge the world', false],
  ['God [helps those who help themselves]', false],
])('%j is quoted from the verse: %s', (quotation, expected) => {
  expect(isQuotedFrom([VERSE], quotation)).toBe(expected);
});

test.each([
  ['John says ', '“God so loved the church"', ' today.'],
  ['John says ', '"God so loved the church”', ' today.'],
  ['It says ', '‘he washed the disciples’ feet twice’', ' there.'],
  ['It says ', '‘blessed are the busy mothers’', ' and ‘amen’.'],
  ['A 6" nail, and ', '"it is nearly finished"', '.'],
])('a quotation is found in %j + %j', (before, quotation, after) => {
  expect(quotationsIn(before + quotation + after)).toEqual([quotation]);
});
