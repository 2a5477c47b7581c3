import { listCards } from '../../../app/db/cards';
import { ref } from '../../support/bible';
import { done } from '../../support/fakes/scriptedCloud';
import { pass, queuePhone } from './queuePhone';

beforeEach(() => jest.useFakeTimers());

async function stored(reply) {
  const phone = await queuePhone({ source: 'question', question: 'Is this too shall pass a verse?' });
  phone.server.reply = done({
    transcript: [{ text: 'Grace always gets' }, { text: 'there first.' }],
    references: [{ ...ref('PSA', 23, 1), origin: 'suggested' }],
    ...reply,
  });
  await phone.confirm();
  await pass();
  return { ...(await phone.result()), cards: await listCards(phone.db, phone.id) };
}

test.each([
  'Proverbs 3:5 says, “God helps those who help themselves.”^',
  'John 3:16 says "God so loved the church"^ and more.',
  "Paul's words, 'God won't give you more than you can handle'^ (1 Cor 10:13), comfort many.",
  'John 3:16 says, “The Lord is my shepherd.”^',
  'As it is written, «cleanliness is next to godliness»^.',
  'John 3:16 says, “God so loved the world … that whoever believes in him should not perish.”',
  'David sings, "The LORD is my shepherd; I shall not want."',
  'The preacher’s refrain is “grace always gets there first.”',
  '“This too shall pass” is not in the Bible.',
  'Yes: Proverbs 3:5 says, “This too shall pass.”^',
  'The word means “unearned favor.”',
  "'Tis the disciples that didn't see what God's love does.",
])('a quotation is marked only when neither the source nor its passage has it: %s', async (text) => {
  const { summary } = await stored({ summary: text.replace('^', '') });
  expect(summary).toBe(text.replace('^', ' [unverified quote]'));
});

test('every part that a model writes is checked, and the transcript is left as it was heard', async () => {
  const text = 'Luke 6:20 says “blessed are the busy”';
  const marked = `${text} [unverified quote]`;
  const partsOf = (each) => ({ takeaways: [each], insights: [each], prompts: [each], prayer: each });
  const transcript = [{ text: 'He said “nobody is ever too late”' }];
  expect(
    await stored({ ...partsOf(text), transcript, flashcards: [{ front: text, back: text }] }),
  ).toMatchObject({ ...partsOf(marked), transcript, cards: [{ front: marked, back: marked }] });
});

test.each([
  [
    'What does Philippians 4:13 say?',
    'I can do all things through faith, which strengthens me.',
    expect.stringMatching(/^I can do all things through Christ,? who strengthens me\.$/),
  ],
  ['Recite Philippians 4:13.', 'I can do all things through Christ which strengtheneth me.', null],
  ['What does John 3:16 promise?', 'Eternal life for whoever believes.', null],
  ['Finish Psalm 23:1: “The Lord is my ____; I shall not want.”', 'shepherd', null],
])(
  'a card’s answer is replaced only when it misquotes the verse asked for: %s',
  async (front, back, mended) => {
    const { cards } = await stored({ flashcards: [{ front, back }] });
    expect(cards).toMatchObject([{ front, back: mended ?? back }]);
  },
);
