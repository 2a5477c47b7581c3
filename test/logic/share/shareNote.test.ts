import { readFileSync } from 'node:fs';
import { readNoteDocument } from '../../../app/workflows/share/readNoteDocument';
import { shareCards, shareDocument } from '../../../app/workflows/share/shareNote';
import { AI_DISCLAIMER } from '../../../core/jobs/result';
import { isSharedByDefault, withParts } from '../../../core/share/noteDocument';
import { asPlainText } from '../../../core/share/plainText';
import { testContext } from '../../support/ports';
import { addSermon, saveMedia, verses } from '../../support/sermons';

let context;
beforeEach(async () => (context = await testContext()));

async function documentOf(sermon) {
  const { db } = context.library;
  return readNoteDocument(db, context, await addSermon(db, { title: 'At the tomb', ...sermon }));
}

const WHOLE = {
  speaker: 'Guest speaker',
  preachedOn: '2026-11-01',
  userText: 'Call Dad',
  photos: [{ text: 'A slide' }],
  cards: [{ front: 'Who wept?', back: 'Jesus', generated: true }],
  spoken: { 65: 'Good morning.' },
  result: {
    summary: 'Grief is not doubt.',
    references: [
      { ...verses('PSA', 88, 1, 18), origin: 'suggested' },
      { ...verses('JHN', 11, 35), origin: 'source', atSec: 70 },
      { ...verses('JHN', 11, 35), origin: 'source', atSec: 900 },
    ],
  },
};

test('by default the AI’s parts go out with the disclaimer and the Bible’s own words, and nothing private', async () => {
  await shareDocument(context, withParts(await documentOf(WHOLE), isSharedByDefault), 'text');

  expect(context.device.shareText.mock.calls[0][0].split('\n\n')).toEqual([
    'At the tomb\nGuest speaker · Nov 1, 2026',
    `SUMMARY\n(${AI_DISCLAIMER})`,
    'Grief is not doubt.',
    `SCRIPTURE\n(${AI_DISCLAIMER})`,
    'John 11:35 (WEB)\nJesus wept.',
    'Psalm 88 (suggested by AI)',
  ]);
});

test('each part that AI wrote carries the disclaimer when shared alone, and no other does', async () => {
  const result = { ...WHOLE.result, takeaways: ['a'], insights: ['b'], prompts: ['c'], prayer: 'd' };
  const document = await documentOf({ ...WHOLE, result });
  const parts = document.sections.map(({ part }) => part);
  const alone = (only) => asPlainText(withParts(document, (part) => part === only));

  expect(parts).toHaveLength(10);
  expect(parts.filter((part) => !alone(part).includes(AI_DISCLAIMER))).toEqual(['userText', 'photos']);
});

test('a transcript has times only when they are reliable', async () => {
  expect(asPlainText(await documentOf(WHOLE))).toMatch(/\n\[1:05\] Good morning\.$/);
  expect(asPlainText(await documentOf({ ...WHOLE, result: { hasTimestamps: false } }))).toMatch(
    /\nGood morning\.$/,
  );
});

test('Markdown, and text too long for a message, go as whole files', async () => {
  const document = await documentOf({ userText: `${'Señor, ten piedad. '.repeat(5000)}Amén` });
  await shareDocument(context, document, 'markdown');
  await shareDocument(context, document, 'text');

  const { shared } = context.sharing;
  expect(shared.map(({ name }) => name)).toEqual(['At the tomb.md', 'At the tomb.txt']);
  for (const { path } of shared) expect(readFileSync(path, 'utf8')).toMatch(/piedad\. Amén\n?$/);
});

test('a PDF holds its photos, and gives the words of one whose file is missing', async () => {
  const imageUri = await saveMedia(context, 'photo', new Uint8Array([255, 216, 255]));
  await shareDocument(context, await documentOf({ photos: [{ imageUri }, { text: 'Second slide' }] }), 'pdf');

  const [{ name, html }] = context.sharing.shared;
  expect(name).toBe('At the tomb.pdf');
  expect(html.match(/<img src="[^"]*"/g)).toEqual(['<img src="data:image/jpeg;base64,/9j/"']);
  expect(html).toContain('Second slide');
});

test('too many photos for a PDF, or no cards for Anki, is refused in plain words', async () => {
  const imageUri = await saveMedia(context, 'photo', new Uint8Array(31 * 2 ** 20));

  await expect(shareDocument(context, await documentOf({ photos: [{ imageUri }] }), 'pdf')).rejects.toThrow(
    'up to 30 MB',
  );
  await expect(shareCards(context, 'All', [])).rejects.toThrow('no flashcards');
  expect(context.sharing.shared).toEqual([]);
});
