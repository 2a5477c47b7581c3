import { TEMP_FOLDER } from '../../../app/ports/fileStore';
import { scanPhoto } from '../../../app/workflows/scan/scanPhoto';
import { entryOf, readEntry } from '../../../core/scripture/passageEntry';
import { textInReadingOrder } from '../../../core/scripture/scan/readingOrder';
import { typeset } from '../../support/fakes/textRecognizer';
import { testContext } from '../../support/ports';

const JOHN_3_16 = { book: 'JHN', chapter: 3, verseStart: 16, verseEnd: 16 };

describe('reading order', () => {
  const LEFT = ['the left side starts', 'and it carries on', 'for a line or two', 'until it runs out'];
  const RIGHT = ['then the right side', 'takes up the thought', 'and brings it down', 'to the very end'];
  const [HEAD, FOOT] = ['A HEADING THAT RUNS ACROSS BOTH COLUMNS', 'a note that runs under both the columns'];
  const IN_ORDER = [HEAD, ...LEFT, ...RIGHT, FOOT].join('\n');
  const runAcross = typeset(
    [HEAD, ...LEFT.map((line, row) => line.padEnd(24) + RIGHT[row]), FOOT].join('\n'),
  );

  function turned(lines, degrees) {
    const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
    return lines.map((line) =>
      line.map(({ text, left, top, right, bottom }) => {
        const corners = [left, right].flatMap((x) =>
          [top, bottom].map((y) => [x * cos - y * sin, x * sin + y * cos]),
        );
        const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
        return {
          text,
          left: Math.min(...xs),
          top: Math.min(...ys),
          right: Math.max(...xs),
          bottom: Math.max(...ys),
        };
      }),
    );
  }

  test.each([0, 5, -8, 90, 180])(
    'lines run across two columns are parted, with the page turned %i°',
    (degrees) => {
      expect(textInReadingOrder(turned(runAcross, degrees))).toBe(IN_ORDER);
    },
  );

  test('columns reported right before left are put back', () => {
    const lines = [...typeset(RIGHT.join('\n'), { left: 240 }), ...typeset(LEFT.join('\n'))];
    expect(textInReadingOrder(lines)).toBe([...LEFT, ...RIGHT].join('\n'));
  });

  test('verse numbers hanging in the margin stay with their lines', () => {
    const numbered = (gap) => LEFT.map((line, row) => `${row + 1}${gap}${line}`).join('\n');
    expect(textInReadingOrder(typeset(numbered('    ')))).toBe(numbered(' '));
  });

  test('no words are no text', () => expect(textInReadingOrder([[]])).toBe(''));
});

describe('scanning a photo', () => {
  async function scanWith(prepare) {
    const context = await testContext();
    prepare(context.textRecognizer);
    const photo = await context.photoSource.makePhoto();
    const outcome = await scanPhoto(context, photo).catch((error) => error.message);
    expect(await context.files.size(photo)).toBeNull();
    expect(await context.files.list(TEMP_FOLDER)).toEqual([]);
    return outcome;
  }

  test('gives its text and passage, and deletes it', async () => {
    const text = 'John 3:16 For God so loved';
    const scan = await scanWith((recognizer) => recognizer.sees(text));
    expect([scan.text, scan.refs[0], scan.unsure]).toEqual([text, JOHN_3_16, false]);
  });

  test('deletes it when recognition fails, and says so', async () => {
    const message = await scanWith(({ recognize }) => recognize.mockRejectedValue(new Error('no model')));
    expect(message).toMatch('couldn’t be read');
  });
});

describe('the reference fields', () => {
  const read = (changes) => readEntry({ ...entryOf(JOHN_3_16), ...changes });

  test.each([{}, { verseEnd: '' }, { chapter: ' ３ ' }])('%j is a passage', (changes) => {
    expect(read(changes)).toEqual({ passage: JOHN_3_16 });
  });

  test.each([
    [{ book: undefined }, 'book'],
    [{ chapter: '22' }, 'chapter'],
    [{ chapter: '1e1' }, 'chapter'],
    [{ verseStart: '0' }, 'verseStart'],
    [{ verseEnd: '99' }, 'verseEnd'],
    [{ verseEnd: '15' }, 'verseEnd'],
    [{ chapter: '6', verseEnd: '66' }, 'verseEnd'],
  ])('%j is refused at %s', (changes, field) => {
    expect(read(changes)).toEqual({ problem: { field, message: expect.any(String) } });
  });

  test.each([entryOf(undefined), { chapter: '' }, { verseStart: '' }])(
    '%j is unfinished, and not yet wrong',
    (changes) => {
      expect(read(changes)).toEqual({});
    },
  );
});
