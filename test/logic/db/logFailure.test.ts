import { inspect } from 'node:util';
import { insertNote } from '../../../app/db/notes';
import { UserError } from '../../../core/userError';
import { testContext } from '../../support/ports';

test('a failed save is logged without the words that it held', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { library, notices, clock } = await testContext();
  const note = { source: 'written', title: 'Melchizedek', folderId: 'gone' };
  const cause = await insertNote(library.db, note, clock.now()).catch((error) => error);

  notices.showFailure(new UserError('It wasn’t saved.', { cause }));

  expect(inspect(warn.mock.calls)).toMatch('SQLITE_CONSTRAINT');
  expect(inspect(warn.mock.calls)).not.toMatch('Melchizedek');
});
