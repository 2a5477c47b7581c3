import fc from 'fast-check';
import { BOOK_CODES, bookName, chapterCount, lastVerse } from '../../../core/scripture/books';
import { findReferences } from '../../../core/scripture/findReferences';
import { formatRef, passageExists } from '../../../core/scripture/passageRef';
import { parseReferenceQuery } from '../../../core/scripture/referenceQuery';

const named = (text) =>
  findReferences(text)
    .map(({ ref }) => formatRef(ref))
    .join('; ');

const FORMS = {
  typed: [
    ['hope rom 8v28', 'Romans 8:28'],
    ['1cor13', '1 Corinthians 13'],
    ['Jude 20', 'Jude 1:20'],
    ['3 John 4', '3 John 1:4'],
    ['II Tim. 2:15', '2 Timothy 2:15'],
    ['Eph 4:2, 5-6; 5:1 & 2 Pet 1:3', 'Ephesians 4:2; Ephesians 4:5–6; Ephesians 5:1; 2 Peter 1:3'],
    ['Jonah 1:17—2:2', 'Jonah 1:17; Jonah 2:1–2'],
    ['(Mt 6:33a)', 'Matthew 6:33'],
    ['JOHN\u00a015:5. 2 things follow.', 'John 15:5'],
    ['Luke xv. 20', 'Luke 15:20'],
    ['Micah 6\n1. Do justice\n2. Love mercy', 'Micah 6'],
    ['Col 3\nv12 compassion, vv. 15-16 peace, cf 4:2', 'Colossians 3:12; Colossians 3:15–16; Colossians 4:2'],
    ['John 3;16', 'John 3:16'],
    ['Ps 23; 91', 'Psalm 23; Psalm 91'],
    ['Rom 8:1 + 8:28', 'Romans 8:1; Romans 8:28'],
    ['Ex 20 / Deut 5:6-7 / Mk 12', 'Exodus 20; Deuteronomy 5:6–7; Mark 12'],
  ],
  'in an outline': [
    ['Eph 6:1-4 children obey', 'Ephesians 6:1–4'],
    ['Eph 2:8-9 - 3 truths', 'Ephesians 2:8–9'],
    ['Eph 6 children obey\n- 1 Cor 12 parts of a body', 'Ephesians 6; 1 Corinthians 12'],
    ['what makes an elder Titus 1:6, God’s call Ex 3:4', 'Titus 1:6; Exodus 3:4'],
    ['John 10 sheep\n- know his voice', 'John 10'],
    ['Ps 23\n- 2 things', 'Psalm 23'],
    ['Rom 8:1\n- 3 results', 'Romans 8:1'],
    ['Luke 24:13-35\n- v.16 blind\n- v.32 burning', 'Luke 24:13–35; Luke 24:16; Luke 24:32'],
    ['Mk 4:35-41 storm, 5:1-20 Legion, 9:30-11 class, 1:1 chats', 'Mark 4:35–41; Mark 5:1–20'],
    ['Week 1 John 1:1-18\nWeek 2 1 John 1:9', 'John 1:1–18; 1 John 1:9'],
  ],
  'as recognizers write them': [
    ['First John chapter four, verse seven', '1 John 4:7'],
    ['Galatians 3, 13 and 14', 'Galatians 3:13–14'],
    ['so in james 1.19 he says', 'James 1:19'],
    ['An Example Is Luke 9 23 Where Jesus Says', 'Luke 9:23'],
    ['Micah 6-8 puts it plainly', 'Micah 6:8'],
    ['Jeremiah 29 and 11', 'Jeremiah 29:11'],
    ['so Romans 5, 8 points to the cross', 'Romans 5:8'],
    ['Romans, what is it, 5, 8', 'Romans 5:8'],
    ['Open up to Jonah. It is a short book, and easy to miss. We are in chapter 3', 'Jonah 3'],
    ['Ephesians 6, verse 10 and following', 'Ephesians 6:10'],
    ['Romans 828', 'Romans 8:28'],
    ['Romans 323 and 623', 'Romans 3:23; Romans 6:23'],
    ['Romans 3, 23 and 6, 23', 'Romans 3:23; Romans 6:23'],
    ['Revelation 21, 1 through 4 and 22, 1 through 5', 'Revelation 21:1–4; Revelation 22:1–5'],
    ['Romans 8, 28 and 29, 28 says', 'Romans 8:28–29'],
    ['Joel 2, verses 12 through, let’s say, 17', 'Joel 2:12–17'],
    ['Find Galatians, it’s just before Ephesians, chapter 5', 'Galatians 5'],
    ['Titus chapter, uh, 2, verses, um, 11 and 12', 'Titus 2:11–12'],
    ['Matthew 1128 to 30', 'Matthew 11:28–30'],
    ['Genesis 121 to 3', 'Genesis 12:1–3'],
    ['Psalm one nineteen verse a hundred and five', 'Psalm 119:105'],
    ['Psalm one oh three', 'Psalm 103'],
    ['Second Kings. Chapter 5. Verses 1 through 14.', '2 Kings 5:1–14'],
    ['Isaiah 52, 13 to 53, 3', 'Isaiah 52:13–15; Isaiah 53:1–3'],
    ['Ruth 1, beginning at verse 6 and reading down to verse 18', 'Ruth 1:6–18'],
    ['Mark 6, starting in verse 30, and I’m going to read to verse 44', 'Mark 6:30–44'],
    ['Acts 3, we’ll start at verse 1, and we’ll stop at verse 10', 'Acts 3:1–10'],
    ['Acts 3, we’ll start at verse 1 and then go to verse 10', 'Acts 3:1; Acts 3:10'],
    ['Acts 16, verse 25 to the end of the chapter', 'Acts 16:25–40'],
  ],
  'in another order': [
    ['the twenty-third Psalm', 'Psalm 23'],
    ['the 13th of First Corinthians', '1 Corinthians 13'],
    ['Open to Ephesians, we’re in the second chapter, and I want to read verse 8', 'Ephesians 2:8'],
    ['In Philippians, look at verse 5 of chapter 2', 'Philippians 2:5'],
    ['the third chapter of John’s gospel and the sixteenth verse', 'John 3:16'],
    ['chapter 1 of Paul’s second letter to Timothy, verse 7', '2 Timothy 1:7'],
    ['the 91st number of the Psalms', 'Psalm 91'],
    ['Peter writes in his second letter, chapter 1, verse 3', '2 Peter 1:3'],
    ['Paul’s second letter to the church at Corinth, chapter 4', '2 Corinthians 4'],
    ['the first four verses of Hebrews 1', 'Hebrews 1:1–4'],
    ['the last two verses of Romans 8', 'Romans 8:38–39'],
  ],
  'whole chapters': [
    ['Matthew 5, 6 and 7', 'Matthew 5; Matthew 6; Matthew 7'],
    ['Genesis 1 and 2', 'Genesis 1; Genesis 2'],
    ['Romans chapters 9 through 11', 'Romans 9; Romans 10; Romans 11'],
    ['in Luke 15, three parables are told', 'Luke 15'],
    ['in Acts 27, 276 passengers reach land', 'Acts 27'],
    ['in Acts 2 Peter stands up, and 3,000 believe', 'Acts 2'],
  ],
  corrected: [
    ['Amos chapter 4, sorry, chapter 5, verse 24', 'Amos 5:24'],
    ['John 3, 17, I mean 16', 'John 3:16'],
    ['Galatians 2, 8. Excuse me, Ephesians.', 'Ephesians 2:8'],
    ['in Daniel 5, Daniel 6 rather', 'Daniel 6'],
  ],
  misheard: [
    ['turn to Philippines chapter 4 verse 6', 'Philippians 4:6'],
    ['in Collisions 3, verse 2', 'Colossians 3:2'],
    ['Zachariah 9, 9', 'Zechariah 9:9'],
    ['Habakuk chapter 2', 'Habakkuk 2'],
  ],
};

describe.each(Object.entries(FORMS))('references %s', (_, forms) => {
  test.each(forms)('%j', (text, expected) => expect(named(text)).toBe(expected));
});

test.each([
  'my father is 53',
  'point number 4',
  'Mark said 3 things',
  'the time is 5:30',
  'lunch with Luke 12:30 pm',
  'Ruth 2 kids',
  'Mark 5 on your card',
  'under King James 1',
  'ask Pastor Luke 2 or so',
  'coffee w/ Dan 10:15',
  'youth night with Pastor Mark 6:30',
  'he asked Peter three times',
  'John, one of the elders',
  'she held the job 12 years',
  'Hymn 214, verses 1 and 3',
  'chapter 3 of my life',
  'I want to read one verse',
  'in his chapter 3 he argues',
  'look at verse 12',
  'the book of Romans',
  'the first of three kings',
  'the second of John’s signs',
  'Romans 17',
  'John 3:99',
  'Corinthians 5',
])('%j names no passage', (text) => expect(named(text)).toBe(''));

test('each reference comes with the place of its words', () => {
  const text = 'İ 🙏 Turn to First John chapter four, verse seven. Then verse 19, and (Rom 5:8).';
  expect(findReferences(text).map(({ start, end }) => text.slice(start, end))).toEqual([
    'First John chapter four, verse seven',
    'verse 19',
    'Rom 5:8',
  ]);
});

test.each([
  [' Genesis 1:14-15 ', 'Genesis 1:14–15'],
  ['jude 20', 'Jude 1:20'],
  ['is 53', 'Isaiah 53'],
  ['jn 3 16', 'John 3:16'],
  ['john three sixteen', 'John 3:16'],
  ['shepherd', ''],
  ['john', ''],
  ['john 3 loaves', ''],
  ['john 3:99', ''],
])('the search %j means %j', (query, expected) => {
  expect(parseReferenceQuery(query).map(formatRef).join('; ')).toBe(expected);
});

describe('properties', () => {
  const passage = fc
    .tuple(fc.constantFrom(...BOOK_CODES), fc.nat(), fc.nat(), fc.nat())
    .map(([book, a, b, c]) => {
      const chapter = 1 + (a % chapterCount(book));
      const [verseStart, verseEnd] = [b, c]
        .map((n) => 1 + (n % lastVerse(book, chapter)))
        .sort((x, y) => x - y);
      return { book, chapter, verseStart, verseEnd };
    });
  const piece = fc.oneof(
    fc.constantFrom(...BOOK_CODES.map(bookName), 'rom', 'ps', 'Philippines', 'constructor'),
    fc.constantFrom(
      ...'chapter chapters verse verses v of to and the end sorry first last hundred one ff'.split(' '),
    ),
    fc.constantFrom(...':.,;-\n'),
    fc.nat(30).map(String),
    fc.nat().map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const soup = fc
    .array(fc.tuple(piece, fc.constantFrom(' ', ' ', '')), { maxLength: 40, size: 'max' })
    .map((pieces) => pieces.flat().join(''));

  test('any text yields only passages that exist, in order and within it', () => {
    fc.assert(
      fc.property(soup, (text) => {
        const found = findReferences(text);
        const refs = [...found.map(({ ref }) => ref), ...parseReferenceQuery(text)];
        return (
          refs.every(passageExists) &&
          found.every(
            ({ start, end }, index) =>
              start >= (found[index - 1]?.start ?? 0) && start < end && end <= text.length,
          )
        );
      }),
      { seed: 4, numRuns: 250 },
    );
  });

  test('every passage survives formatting and parsing', () => {
    fc.assert(
      fc.property(passage, (ref) => {
        expect(findReferences(`See ${formatRef(ref)} today.`).map((found) => found.ref)).toEqual([ref]);
        expect(parseReferenceQuery(formatRef(ref))).toEqual([ref]);
      }),
      { seed: 4, numRuns: 250 },
    );
  });

  test.each(['1, ', 'verse 1 ', 'John 3:16, ', 'John 3 sorry ', 'one hundred and ', '9', 'a', '-'])(
    'a recognizer’s endless loop of %j is read to its end',
    (loop) => {
      const found = findReferences(`John 3 ${loop.repeat(10_000 / loop.length)}. And so to Jude 20.`);
      expect(formatRef(found.at(-1).ref)).toBe('Jude 1:20');
    },
  );
});
