import fc from 'fast-check';
import { EMPTY_DRAFT } from '../../../functions/src/models/draft';
import { OverflowError } from '../../../functions/src/models/models';
import { advance, firstSchedule } from '../../../functions/src/pipeline/schedule';
import { splitIntoSections, writeOverview, writeToFit } from '../../../functions/src/pipeline/sections';
import { sermonSentences } from '../../support/sermonText';

test('every step runs once, never more than the limit at a time, and progress never goes back', () => {
  const count = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(count, count, count, (parts, sections, limit) => {
      const batches = { prepare: 1, transcribe: parts, write: 1, section: sections, combine: 1 };
      const kinds = Object.keys(batches);
      const started = ['prepare 0'];
      for (let schedule = firstSchedule('audio'), finished = 1; schedule.kind !== 'combine'; finished++) {
        const kind = kinds[kinds.indexOf(schedule.kind) + 1];
        const next = advance(schedule, { kind, count: batches[kind] }, limit);
        const [before, after] = [schedule.progress, next.schedule.progress];
        if (next.schedule.kind !== schedule.kind) expect(finished).toBe(started.length);
        if (before.stage === after.stage)
          expect(after.done / after.total).toBeGreaterThan(before.done / before.total);
        schedule = next.schedule;
        started.push(...next.toQueue.map((index) => `${next.schedule.kind} ${index}`));
        expect(started.length - finished).toBeLessThanOrEqual(limit);
      }
      expect(started).toEqual(
        kinds.flatMap((kind) => Array.from({ length: batches[kind] }, (_, index) => `${kind} ${index}`)),
      );
    }),
    { seed: 6, numRuns: 25 },
  );
});

test('sections hold the whole text, fit, and split no character', () => {
  const text = fc.array(fc.oneof(fc.lorem(), fc.string({ unit: 'binary' }), fc.constantFrom('. ', '\n')), {
    size: 'large',
  });
  fc.assert(
    fc.property(
      text.map((pieces) => pieces.join('')),
      fc.integer({ min: 100, max: 900 }),
      (whole, maxBytes) => {
        const sections = splitIntoSections(whole, maxBytes);
        expect(sections.join('')).toBe(whole);
        expect(
          sections.filter((section) => Buffer.byteLength(section) > maxBytes || !section.isWellFormed()),
        ).toEqual([]);
      },
    ),
    { seed: 6, numRuns: 40 },
  );
});

test('sections end with sentences, and none is a scrap', () => {
  const sections = splitIntoSections(sermonSentences(500).join(' '), 5000);
  expect(sections.filter((section) => !section.trim().endsWith('.') || section.length < 2000)).toEqual([]);
});

test('text that overflows the model is halved until it fits, and none is lost', async () => {
  const text = sermonSentences(100).join(' ');
  const write = async (task) =>
    task.text.length > 3000 ? Promise.reject(new OverflowError()) : { summary: task.text };
  const drafts = await writeToFit({ write }, { kind: 'sermon', text });
  expect(drafts.map(({ summary }) => summary).join('')).toBe(text);
});

test('more summaries than fit are joined in rounds, and each one is read', async () => {
  const drafts = Array.from({ length: 30 }, () => ({ ...EMPTY_DRAFT, summary: `1 ${'word '.repeat(40)}` }));
  const addUp = ({ text }) => text.match(/\d+/g).reduce((total, number) => total + Number(number), 0);
  const write = jest.fn(async (task) => ({ ...EMPTY_DRAFT, summary: String(addUp(task)) }));
  expect((await writeOverview({ write, maxSourceBytes: 1500 }, drafts)).summary).toBe('30');
  expect(Math.max(...write.mock.calls.map(([task]) => task.text.length))).toBeLessThanOrEqual(1500);
});
