import fc from 'fast-check';
import { retimeParagraphs } from '../../../core/notes/paragraphTimes';

fc.configureGlobal({ seed: 23, numRuns: 300 });

const NOW = 9999;
const timed = (lines, times = lines.map((_, line) => 10 * (line + 1))) => ({
  userText: lines.join('\n'),
  paragraphTimes: times,
});
const timesAfter = (before, lines) => retimeParagraphs(before, lines.join('\n'), NOW).paragraphTimes;

/** Few letters, so that lines often resemble each other. */
const scrawl = (letters, minLength = 0) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength: 20 });
const paragraphs = fc.uniqueArray(scrawl('abé🙏', 12), { minLength: 2, maxLength: 8 });

test.each([
  ['a new line is stamped at its first letter', ['grace', ''], [10, null], ['grace', 'g'], [10, NOW]],
  ['typing on across a line break', ['gra'], [10], ['grace', 'g'], [10, NOW]],
  ['autocorrect replacing the only word', ['teh'], [10], ['The', 'way'], [10, NOW]],
  ['a line begun above one that starts alike', ['grace'], [10], ['go', 'grace'], [NOW, 10]],
  ['a blank line pushed in above', ['grace'], [10], ['', 'grace'], [null, 10]],
  ['a line split in three', ['one two three'], [10], ['one', 'two', 'three'], [10, 10, 10]],
  ['a selection deleted across lines', ['one x', 'two', 'y three'], [10, 20, 30], ['one three'], [10]],
  ['the start deleted into the next line', ['one', 'two more'], [10, 20], ['more'], [20]],
  ['text written with no audio, then reworded', ['later'], [], ['later on'], [null]],
])('%s', (_, before, times, after, expected) => {
  expect(timesAfter(timed(before, times), after)).toEqual(expected);
});

test('any edit gives each line one time: none if blank, and otherwise an old one or now', () => {
  fc.assert(
    fc.property(fc.array(scrawl('ab \n\r'), { maxLength: 8 }), (versions) => {
      let note = { ...timed([''], []), cut: [] };
      versions.forEach((text, now) => {
        note = retimeParagraphs(note, text, now, note.cut);
        expect(note.paragraphTimes.map((time) => time !== null && time <= now)).toEqual(
          text.split('\n').map((line) => line.trim() !== ''),
        );
      });
    }),
  );
});

test('typed in bursts of any length, each line gets the time of the burst that began it', () => {
  fc.assert(
    fc.property(fc.array(scrawl('ab \n', 1), { maxLength: 10 }), (bursts) => {
      let note = timed([''], [null]);
      const expected = [null];
      bursts.forEach((burst, now) => {
        note = retimeParagraphs(note, note.userText + burst, now);
        for (const letter of burst) {
          if (letter === '\n') expected.push(null);
          else if (letter !== ' ') expected[expected.length - 1] ??= now;
        }
      });
      expect(note.paragraphTimes).toEqual(expected);
    }),
  );
});

test('rewording, inserting, deleting, splitting, joining and reordering keep every time', () => {
  fc.assert(
    fc.property(paragraphs, fc.nat(), scrawl('abx', 1), (lines, pick, words) => {
      const note = timed(lines);
      const times = note.paragraphTimes;
      const at = pick % (lines.length - 1);
      const [line, next] = lines.slice(at);
      const spliced = (count, ...added) => timesAfter(note, lines.toSpliced(at, count, ...added));

      expect(spliced(1, line.slice(0, 4) + words + line.slice(6))).toEqual(times);
      expect(spliced(0, `${words}x`)).toEqual(times.toSpliced(at, 0, NOW));
      expect(spliced(1)).toEqual(times.toSpliced(at, 1));
      expect(spliced(1, line.slice(0, 5), line.slice(5))).toEqual(times.toSpliced(at, 0, times[at]));
      expect(spliced(2, `${line} ${next}`)).toEqual(times.toSpliced(at + 1, 1));
      expect(timesAfter(note, lines.toReversed())).toEqual(times.toReversed());
    }),
  );
});

test('paragraphs that are cut get their times back when pasted, or when the cut is undone', () => {
  fc.assert(
    fc.property(paragraphs, ([first, ...rest]) => {
      const note = timed([first, ...rest]);
      const [firstTime, ...restTimes] = note.paragraphTimes;
      const through = (between, last) => {
        const step = retimeParagraphs(note, between.join('\n'), NOW);
        return retimeParagraphs(step, last.join('\n'), NOW, step.cut).paragraphTimes;
      };

      expect(through(rest, [...rest, first])).toEqual([...restTimes, firstTime]);
      expect(through([], [first, ...rest])).toEqual(note.paragraphTimes);
    }),
  );
});

test('50,000 lines that all change at once keep their times', () => {
  const lines = Array.from({ length: 50_000 }, (_, line) => `point ${line}`);
  const note = timed(lines);
  expect(timesAfter(note, [...lines.map((line) => `- ${line}`), 'amen'])).toEqual([
    ...note.paragraphTimes,
    NOW,
  ]);
});
