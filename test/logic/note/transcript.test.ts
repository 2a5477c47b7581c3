import fc from 'fast-check';
import { findAiResult } from '../../../app/db/aiResults';
import { saveCorrection } from '../../../app/workflows/writing/corrections';
import { correctionOf } from '../../../core/notes/correction';
import { momentsOf, rowSpokenAt, transcriptRows } from '../../../core/notes/timeline';
import { testContext } from '../../support/ports';
import { addSermonNote, FULL_RESULT } from '../../support/sermonNote';

const spoken = (...starts) => ({
  hasTimestamps: true,
  transcript: starts.map((startSec) => ({ text: `at ${startSec}`, startSec })),
});
const moments = momentsOf(
  { userText: 'late\nuntimed\nearly', paragraphTimes: [99, null, 12] },
  [{ id: 'p', imageUri: 'p.jpg', atSec: 1 }],
  [{ atSec: 20 }],
);

test('the user’s moments follow the words that were being spoken', () => {
  expect(transcriptRows(spoken(5, 10, 20), moments).map(({ kind, atSec }) => `${kind} ${atSec}`)).toEqual([
    'photo 1',
    'segment 5',
    'segment 10',
    'paragraph 12',
    'segment 20',
    'mark 20',
    'paragraph 99',
  ]);
});

test('one segment without a time hides every time', () => {
  const rows = transcriptRows(spoken(5, undefined, 20), moments);
  expect(rows.map(({ atSec }) => atSec)).toEqual([null, null, null]);
  expect(rowSpokenAt(rows, 30)).toBe(-1);
});

test('the row being spoken is the last segment begun', () => {
  const times = fc.array(fc.nat(50)).map((all) => all.toSorted((a, b) => a - b));
  fc.assert(
    fc.property(times, times, fc.nat(60), (starts, marked, position) => {
      const rows = transcriptRows(
        spoken(...starts),
        marked.map((atSec) => ({ kind: 'mark', atSec })),
      );
      expect(rowSpokenAt(rows, position)).toBe(
        rows.findLastIndex(({ kind, atSec }) => kind === 'segment' && atSec <= position),
      );
    }),
    { seed: 23 },
  );
});

describe('correcting', () => {
  async function correct(place, text, result = FULL_RESULT) {
    const context = await testContext();
    const { id } = await addSermonNote(context, { result });
    const shown = await findAiResult(context.library.db, id);
    await saveCorrection(context, shown, (latest) => correctionOf(latest, place, text));
    return findAiResult(context.library.db, id);
  }

  test('a removed takeaway takes its citation with it', async () => {
    expect(await correct({ part: 'takeaways', index: 0 }, ' ')).toMatchObject({
      takeaways: FULL_RESULT.takeaways.slice(1),
      takeawayCitations: FULL_RESULT.takeawayCitations.slice(1),
      editedAt: expect.any(Number),
    });
  });

  test('a corrected line keeps its time, and its reference replaces the misheard one', async () => {
    const verse = (book, origin, atSec?) => ({ book, chapter: 2, verseStart: 8, verseEnd: 8, origin, atSec });
    const { transcript, references } = await correct({ part: 'transcript', index: 1 }, 'Ephesians 2:8 says', {
      hasTimestamps: true,
      transcript: [
        { text: 'First Luke 2:8.', startSec: 0 },
        { text: 'Isaiah 2:8 says', startSec: 40 },
      ],
      references: [verse('LUK', 'source', 0), verse('ISA', 'source', 41), verse('EPH', 'suggested')],
    });
    expect(transcript[1]).toEqual({ text: 'Ephesians 2:8 says', startSec: 40 });
    expect(references).toEqual([verse('LUK', 'source', 0), verse('EPH', 'source', 40)]);
  });

  test('a correction meant for an earlier result is refused', async () => {
    const context = await testContext();
    const { id } = await addSermonNote(context, { result: FULL_RESULT });
    await expect(
      saveCorrection(context, { noteId: id, generatedAt: 1 }, () => ({ summary: 'x' })),
    ).rejects.toThrow('processed again');
    expect((await findAiResult(context.library.db, id)).summary).toBe(FULL_RESULT.summary);
  });
});
