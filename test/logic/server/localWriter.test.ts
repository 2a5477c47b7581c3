import { extract } from '../../../dev/functions/src/writer/extract';

const PRAYER = 'Father, we thank you for finding us. Amen.';
const SERMON = `A shepherd counts his flock at dusk, and one lost sheep is missing. The lost sheep cannot find the way home.
  The shepherd leaves the warm fire and searches the hills until dawn. Grace is the shepherd going after the lost sheep.
  Heaven is glad over every sinner who is carried home. Have you let the shepherd carry your burden? ${PRAYER}`;

test('everything in a sermon’s notes is taken from the sermon', () => {
  const draft = extract({ kind: 'sermon', text: SERMON });
  expect(draft).toMatchObject({
    title: 'Lost Sheep',
    prompts: ['Have you let the shepherd carry your burden?'],
    prayer: PRAYER,
  });
  expect([draft.takeaways, draft.flashcards]).not.toContainEqual([]);
  for (const sentence of [
    ...draft.summary.split(/(?<=\.) (?:… )?/),
    ...draft.takeaways.map(({ text }) => text),
  ])
    expect(SERMON).toContain(sentence);
  for (const { front, back, quote } of draft.flashcards)
    expect(front.replace('_____', back)).toContain(quote);
});

test('a heading is the title and no point, and a summary shows where it leaves sentences out', () => {
  const draft = extract({
    kind: 'sermon',
    text: `GRACE IS THE SHEPHERD AND THE LOST SHEEP IS HOME.\n${SERMON}`,
  });
  expect(draft.title).toMatch(/^Grace Is the Shepherd/);
  expect(JSON.stringify(draft)).not.toContain('SHEEP');
  for (const stretch of draft.summary.split(' … ')) expect(SERMON.replace(/\s+/g, ' ')).toContain(stretch);
});

test('a sermon with no prayer in it is given none', () => {
  expect(extract({ kind: 'sermon', text: SERMON.replace(PRAYER, '') }).prayer).toBe('');
});

test('a passage leads to others that share its words', () => {
  const ref = { book: 'PSA', chapter: 118, verseStart: 22, verseEnd: 22 };
  const { references } = extract({
    kind: 'passage',
    ref,
    text: 'The stone which the builders rejected has become the cornerstone.',
  });
  expect(references.map(({ book }) => book)).toContain('MRK');
  expect(references).not.toContainEqual(ref);
});

test('a question is looked up in the Bible, unless it sounds like a crisis', () => {
  expect(
    extract({ kind: 'question', text: 'Who was "Melchizedek" (NOT: sure)?' }).takeaways[0].text,
  ).toContain('Melchizedek');
  expect(extract({ kind: 'question', text: 'I want to die' }).references).toEqual([]);
});
