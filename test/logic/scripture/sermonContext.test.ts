import { seededRandom } from '../../../bench/measure';
import { findReferences } from '../../../core/scripture/findReferences';
import { formatRef } from '../../../core/scripture/passageRef';
import { spokenSermon } from '../../../dev/sample/spokenSermon';

const MINUTE = 'And that is a hard thing to hear, but we need to sit with it for a while. '.repeat(8);

/** The passages in a sermon with a minute's talk between each of these remarks. */
const heardIn = (...remarks) => findReferences(remarks.join(` ${MINUTE}`)).map(({ ref }) => formatRef(ref));

test('a bare verse is in the chapter opened long before, which is then no longer the whole chapter', () => {
  expect(heardIn('Open your Bibles to Luke 15.', MINUTE.repeat(20), 'Look at verse 12.')).toEqual([
    'Luke 15:12',
  ]);
});

test('after a verse quoted in passing, the sermon is back in its text', () => {
  expect(
    heardIn(
      'Our text is Ephesians 2, verses 1 to 10.',
      'Verse 4 is the hinge.',
      'Titus 3, 5 agrees.',
      'Now verse 8.',
    ),
  ).toEqual(['Ephesians 2:1–10', 'Ephesians 2:4', 'Titus 3:5', 'Ephesians 2:8']);
});

test('an aside keeps the verses said with it, until the preacher returns', () => {
  expect(
    heardIn(
      'Turn to John chapter 10. We will read verses 11 to 18.',
      'See verse 11.',
      'Think of Ezekiel 34. There the shepherds feed themselves, verse 2, and in verse 4 they ignore the weak.',
      'Back in our passage, verse 14.',
    ),
  ).toEqual(['John 10:11–18', 'John 10:11', 'Ezekiel 34:2', 'Ezekiel 34:4', 'John 10:14']);
});

test('the call to worship gives way to the sermon’s text', () => {
  expect(
    heardIn(
      'We are called to worship by Psalm 95, verses 1 to 7.',
      'Please turn to Mark 4.',
      'In verse 3 a farmer goes out.',
    ),
  ).toEqual(['Psalm 95:1–7', 'Mark 4:3']);
});

test('a bare chapter is in the book being preached, whoever else is mentioned', () => {
  expect(
    heardIn(
      'We are in Acts 3, verse 1.',
      'Peter and John go up to pray.',
      'Then in chapter 4, verse 13.',
      'And verse 20.',
    ),
  ).toEqual(['Acts 3:1', 'Acts 4:13', 'Acts 4:20']);
});

test('a book named without its number is the one that is open', () => {
  expect(heardIn('Second Timothy 1, verse 7.', 'Later, in Timothy 3, 16.')).toEqual([
    '2 Timothy 1:7',
    '2 Timothy 3:16',
  ]);
});

test('a book of one chapter needs none named', () => {
  expect(heardIn('We come to the letter of Jude.', 'Verse 24 is the blessing.')).toEqual(['Jude 1:24']);
});

test('the verses of a hymn and the chapters of another book are not Scripture', () => {
  expect(
    heardIn(
      'Romans 5, verse 1.',
      'Lewis says it in his book, in chapter 3.',
      'Verse 2 of Amazing Grace knows this.',
      'Let us stand and sing verses 1 and 3. The choir will take verse 4.',
    ),
  ).toEqual(['Romans 5:1']);
});

test.each([
  'In Mere Christianity, chapter 8, Lewis calls it the great sin.',
  'You may know Pilgrim’s Progress chapter 3.',
  '\nThe Cost of Discipleship (ch. 4)',
  'In Knowing God, Packer gets to this in chapter 3.',
  'Try chapter 2 in Life Together.',
  'That is chapter 5 of Tim Keller’s book.',
  'Do chapter 6 in the workbook.',
  'The Westminster Confession, chapter 5, agrees.',
  'It echoes Second Maccabees chapter 7, verse 9.',
  'Compare Sirach 5, verse 11.',
  'So says Ecclesiasticus chapter 3.',
  'It comes from 1 Enoch 1, verse 9.',
  'We close with Be Thou My Vision, verses 1, 2 and 4.',
  'The firm filed for chapter 11.',
])('%j is not in the open book', (remark) => {
  expect(heardIn('Romans 7, verse 1.', remark)).toEqual(['Romans 7:1']);
});

test.each([
  ['Remember Cornelius, chapter 10.', 'Acts 10'],
  ['Then comes the Jerusalem Council, chapter 15.', 'Acts 15'],
  ['We lived in New York. Now chapter 5.', 'Acts 5'],
  ['And That Is What Happens When People Pray Together Chapter 4', 'Acts 4'],
  ['In your Pew Bible, chapter 9.', 'Acts 9'],
  ['\nLame Man Healed (vv. 2-7)', 'Acts 3:2–7'],
  ['Mere Christianity, chapter 8, says so. Now look at verse 12.', 'Acts 3:12'],
])('%j is in the open book, despite its capitals', (remark, expected) => {
  expect(heardIn('Acts 3, verse 1.', remark)).toEqual(['Acts 3:1', expected]);
});

test('a number that listeners are pointed to is a verse, unless it counts something', () => {
  expect(
    heardIn('Luke 15, verse 11.', 'Look at 17.', 'We will look at 3 replies.', 'Skip down to 28 and 29.'),
  ).toEqual(['Luke 15:11', 'Luke 15:17', 'Luke 15:28–29']);
});

const afterLuke = (remark) => heardIn(`Luke 15, verse 11. A man had two sons. ${remark}`).slice(1);

test.each([
  ['In 17 it says he came to himself.', 'Luke 15:17'],
  ['And 12, he asks for his share.', 'Luke 15:12'],
  ['Now drop down to 28.', 'Luke 15:28'],
  ['I love 20 through 24, where the father runs.', 'Luke 15:20–24'],
  ['In 31 and 32 he pleads.', 'Luke 15:31–32'],
  ['And then 19.10, the Son of Man came to seek.', 'Luke 19:10'],
  ['He said it in 5, 32, the sick need a doctor.', 'Luke 5:32'],
  ['Nobody expects 15.20, the father runs.', 'Luke 15:20'],
  ['\n12-16 far country', 'Luke 15:12–16'],
  ['Then in 18, verse 13, another man prays.', 'Luke 18:13'],
  ['In the next chapter, verse 13, it is money.', 'Luke 16:13'],
])('%j is understood from the open passage', (remark, expected) => {
  expect(afterLuke(remark)).toEqual([expected]);
});

test.each([
  'I have two boys, 12 and 13, and they eat.',
  'We meet on Wednesday, 6 to 8, in the hall.',
  'Camp is June 12 through 16.',
  'Camp is in June, 12 through 16.',
  'Gas was 2.89 and now 3.19, it hurts.',
  'It was late, 11:20, and the phone rang.',
  'We asked them all, and seven said no.',
  'It will drop down to 20.',
  'How many baskets? 14.',
  'Then 9-11, the towers fell.',
  'In 20, 30 years it will not matter.',
])('the numbers of %j are not in the open passage', (remark) => expect(afterLuke(remark)).toEqual([]));

test.each([
  [
    'Psalm 3. The story is in 2 Samuel 15 and 16. He has lost his throne and his son. Yet he sleeps, verse 5.',
    'Psalm 3:5',
  ],
  ['John 1, 1. It echoes Genesis 1, 1. And then you get to verse 14.', 'John 1:14'],
  [
    'We begin a series in Philippians. Its first convert, a dealer in purple, is in Acts 16, 14. She opened her home to them all. So look at chapter 1, verse 6.',
    'Philippians 1:6',
  ],
])('an aside is soon left behind in %j', (text, expected) => expect(heardIn(text).at(-1)).toBe(expected));

test.each(['\n[%] ', '\n% ', ' (%) ', '\n%\n', '\n[% --> 14:16] '])(
  'a published transcript’s times, as %j, are no verses',
  (form) => {
    const lines = {
      '0:00': 'Good morning.',
      '2:05': 'Turn to John chapter 3.',
      '12:21': 'We begin at verse 16.',
    };
    const text = Object.entries(lines).map(([time, words]) => form.replace('%', time) + words);
    expect(heardIn(text.join(''))).toEqual(['John 3:16']);
  },
);

test('last week’s chapter gives way to this week’s', () => {
  expect(heardIn('Last week we did Jonah 1, and today it is chapter 2, verse 1.', 'Now verse 9.')).toEqual([
    'Jonah 1',
    'Jonah 2:1',
    'Jonah 2:9',
  ]);
});

test('a verse that no open chapter has is left out', () => {
  expect(heardIn('Psalm 23, verse 1.', 'Look at verse 40.')).toEqual(['Psalm 23:1']);
});

test.each([1, 2, 3, 4, 5])('a whole generated sermon is followed through its asides (seed %i)', (seed) => {
  const { text, refs } = spokenSermon(seededRandom(seed * 7919), 5000);
  expect(findReferences(text).map(({ ref }) => formatRef(ref))).toEqual(refs.map(formatRef));
});
