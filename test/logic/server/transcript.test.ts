import fc from 'fast-check';
import { joinTranscript } from '../../../functions/src/checks/transcript';

const part = (lines, startSec = 0) => ({
  startSec,
  endSec: startSec + 120,
  segments: lines.map((line, index) =>
    line.text === undefined ? { text: line, startSec: index * 3, endSec: index * 3 + 3 } : line,
  ),
});
const textsOf = (...parts) => joinTranscript(parts).map(({ text }) => text);

const SAID = 'The Lord is near to the brokenhearted, and he saves those who are crushed in spirit.';

test.each([
  [{ text: ' Thank you.', startSec: 30, endSec: 59 }],
  ['Thanks for watching!'],
  ['Subtitles by the Amara.org community'],
  ['[BLANK_AUDIO]'],
  ['(soft piano music)'],
  ['♪ la la la ♪'],
  ['시청해 주셔서'],
  ['...'],
])('the phantom line %j is removed', (phantom) => {
  expect(textsOf(part([SAID, phantom]))).toEqual([SAID]);
});

test.each([
  'Thank you.',
  'Holy, holy, holy is the Lord.',
  'The word here is ἀγάπη, which means love.',
  'Thank you for watching over us, Father.',
  'Thank you for watching the kids last week.',
  'Translated by Tyndale, it reads a little differently.',
  'Naïve as we are, he loves us.',
])('%j is kept', (line) => {
  expect(textsOf(part([SAID, line]))).toEqual([SAID, line]);
});

test('a sermon in another script is kept whole', () => {
  const lines = ['하나님은 사랑이십니다.', '서로 사랑합시다. Amen.'];
  expect(textsOf(part(lines))).toEqual(lines);
});

test('loops shrink to one round: of a line, of two lines, within a line, and across parts', () => {
  const times = (count, ...lines) => Array(count).fill(lines).flat();
  expect(textsOf(part([...times(9, 'We praise you.'), SAID]))).toEqual(['We praise you.', SAID]);
  expect(textsOf(part(times(5, 'He is good.', 'All the time.')))).toEqual(['He is good.', 'All the time.']);
  expect(textsOf(part([`${'and he said '.repeat(12)}come.`]))).toEqual(['and he said come.']);
  expect(textsOf(part(times(3, 'Glory.')), part([...times(3, 'Glory.'), SAID], 120))).toEqual([
    'Glory.',
    SAID,
  ]);
});

test('after twenty minutes of music, the first spoken sentence comes first and on time', () => {
  const music = Array.from({ length: 10 }, (_, index) =>
    part(['Thank you.', 'you', '[Music]', 'Thank you.'], index * 120),
  );
  expect(joinTranscript([...music, part([SAID], 1200)])).toEqual([
    { text: SAID, startSec: 1200, endSec: 1203 },
  ]);
});

test.each([
  ['is missing', { text: 'Second.' }],
  ['does not rise', { text: 'Second.', startSec: 0 }],
  ['is past the audio', { text: 'Second.', startSec: 121 }],
])('no line is timed when one time %s', (_, line) => {
  expect(joinTranscript([part([SAID]), part(['First.', line], 120)])).toEqual([
    { text: SAID },
    { text: 'First.' },
    { text: 'Second.' },
  ]);
});

test('whatever a recognizer says, times are absent or else rising and within the audio', () => {
  const time = fc.option(
    fc.integer({ min: -20, max: 1300 }).map((tenths) => tenths / 10),
    { nil: undefined },
  );
  const lines = fc.array(
    fc.record({ text: fc.oneof(fc.lorem(), fc.string({ unit: 'grapheme' })), startSec: time, endSec: time }),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(lines, lines, (first, second) => {
      const joined = joinTranscript([part(first), part(second, 120)], 60);
      const isTimed = joined.every(
        ({ startSec, endSec = startSec }, index) =>
          startSec > (joined[index - 1]?.startSec ?? 59.99) && endSec >= startSec && endSec <= 300,
      );
      expect(isTimed || joined.every(({ startSec }) => startSec === undefined)).toBe(true);
    }),
    { seed: 6, numRuns: 300 },
  );
});
