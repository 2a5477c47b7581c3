import { sql } from 'drizzle-orm';
import { changeNote, findNote } from '../../../app/db/notes';
import { createDraftService } from '../../../app/workflows/writing/draftService';
import { afterTest, testContext, testPorts } from '../../support/ports';
import { addSermonNote } from '../../support/sermonNote';
import { launchServices } from '../../support/services';

describe('typing', () => {
  async function setUp() {
    const context = await testContext();
    const { id } = await addSermonNote(context, { userText: '', paragraphTimes: [], status: 'ready' });
    const drafts = createDraftService(context);
    jest.useFakeTimers();
    afterTest(() => jest.useRealTimers());
    afterTest(() => drafts.shutDown());
    await drafts.launch();
    return { ...context, drafts, id, stored: () => findNote(context.library.db, id) };
  }

  test('is stored within a second though it never pauses, and leaves the status alone', async () => {
    const { drafts, stored, id } = await setUp();
    const text = 'grace upon\ngrace, and peace';
    for (let typed = 1; typed <= text.length; typed++) {
      drafts.type(id, text.slice(0, typed), typed / 10);
      await jest.advanceTimersByTimeAsync(100);
      expect((await stored()).userText.length).toBeGreaterThan(typed - 10);
    }
    await jest.advanceTimersByTimeAsync(1000);
    expect(await stored()).toMatchObject({
      userText: text,
      paragraphTimes: [expect.closeTo(0.1, 0), expect.closeTo(1.2, 0)],
      status: 'ready',
    });
  });

  test('is stored at once when the app leaves the front', async () => {
    const { drafts, device, stored, id } = await setUp();
    drafts.type(id, 'grace', 3);
    device.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect((await stored()).userText).toBe('grace');
  });

  test('reaches a screen that opens before it is stored, and is never told out of date', async () => {
    const { drafts, library, id } = await setUp();
    const told = [];
    drafts.type(id, 'gra', 3);
    const saving = drafts.flush();
    drafts.watch(id, (text) => told.push(text));
    await Promise.resolve();
    drafts.type(id, 'grace', 3);
    await saving;
    await jest.advanceTimersByTimeAsync(1000);
    await changeNote(library.db, id, { userText: 'from a backup' }, new Date());
    await jest.advanceTimersByTimeAsync(0);
    expect([...new Set(told)]).toEqual(['grace', 'from a backup']);
  });

  test('that cannot be stored is kept, reported once, and stored when it can be', async () => {
    const { drafts, library, notices, stored, id } = await setUp();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await library.db.run(sql`PRAGMA query_only = ON`);
    drafts.type(id, 'grace', 3);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(notices.store.getState().current).toMatchObject({
      id: 1,
      message: expect.stringContaining('isn’t saved'),
    });

    await library.db.run(sql`PRAGMA query_only = OFF`);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await stored()).toMatchObject({ userText: 'grace', paragraphTimes: [3] });
  });
});

describe('a written note', () => {
  const change = (changes) => (app, id) => changeNote(app.library.db, id, changes, new Date());

  test.each([
    ['nothing', false, () => {}],
    ['only spaces', false, (app, id) => app.drafts.type(id, ' \n', null)],
    ['a word not yet stored', true, (app, id) => app.drafts.type(id, 'grace', null)],
    ['a photo still on its way', true, (app, id) => void app.photos.add(id, 'camera', null)],
    ['a title', true, change({ title: 'Hope', titleIsAutomatic: false })],
    ['a speaker', true, change({ speaker: 'Guest speaker' })],
  ])('left with %s is kept: %s', async (_, kept, fill) => {
    const app = await launchServices();
    const id = await app.writtenNotes.begin();
    await fill(app, id);
    await app.writtenNotes.leave(id);
    expect((await findNote(app.library.db, id)) !== null).toBe(kept);
  });

  test('that was empty when the app was killed is gone at the next launch', async () => {
    const ports = testPorts();
    const id = await (await launchServices(ports)).writtenNotes.begin();
    const { library } = await launchServices(ports);
    expect(await findNote(library.db, id)).toBeNull();
  });
});
