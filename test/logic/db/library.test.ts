import { eq } from 'drizzle-orm';
import { findNote, insertNote } from '../../../app/db/notes';
import { attachments, notes } from '../../../app/db/schema';
import { testContext } from '../../support/ports';

const now = new Date();
const draft = (id) => ({ id, title: id, source: 'written' });

test('a failed transaction takes no other caller’s write with it', async () => {
  const { library } = await testContext();
  let outside;
  const failing = library.transaction(async (tx) => {
    await insertNote(tx, draft('inside'), now);
    outside = insertNote(library.db, draft('outside'), now);
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('midway');
  });

  await expect(failing).rejects.toThrow('midway');
  await outside;
  expect(await findNote(library.db, 'inside')).toBeNull();
  expect(await findNote(library.db, 'outside')).toMatchObject({ status: 'draft', userText: '' });
});

test('deleting a note cascades, and listeners hear of each table touched', async () => {
  const { library } = await testContext();
  await insertNote(library.db, draft('a'), now);
  await library.db.insert(attachments).values({ noteId: 'a', imageUri: 'media/photo/a.jpg', createdAt: 0 });
  const listener = jest.fn();
  library.onChange(listener);

  await library.db.delete(notes).where(eq(notes.id, 'a'));

  expect(await library.db.select().from(attachments)).toEqual([]);
  expect(listener.mock.calls).toEqual([[expect.arrayContaining(['notes', 'attachments', 'flashcards'])]]);
});
