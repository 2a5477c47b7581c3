import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findNoteIds } from '../../app/db/noteSearch';
import { deleteNotes } from '../../app/workflows/deleteNotes';
import { indexStaleNotes } from '../../app/workflows/noteIndex/noteIndexer';
import { renderApp } from '../support/renderApp';
import { addSermon } from '../support/sermons';
import { launchServices } from '../support/services';

async function press(label) {
  const control = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.press(control));
}

test('deleting several asks first, and takes no note that a search has hidden', async () => {
  const services = await launchServices();
  const { db } = services.library;
  for (const title of ['Advent hope', 'Advent joy', 'Easter']) await addSermon(db, { id: title, title });
  await indexStaleNotes(services.library);
  await renderApp(services);
  await press('Library');

  await press('Select notes');
  await press(/^Easter/);
  fireEvent.changeText(screen.getByLabelText('Search notes'), 'advent');
  await screen.findByText(/Matching notes/);
  expect(screen.getByText('0 selected')).toBeOnTheScreen();

  await press('Select all');
  await screen.findByText('2 selected');
  await press('Delete');
  await screen.findByText('Delete 2 notes?');
  await press('Delete');

  await screen.findByText('No notes match');
  await waitFor(() => expect(screen.queryByText(/selected/)).toBeNull());
  expect(await findNoteIds(db, { text: '' })).toEqual(['Easter']);
});

test('a note that is deleted while Share is open can no longer be shared', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = await launchServices();
  await addSermon(services.library.db, { id: 'hope', title: 'Hope', result: { summary: 'He comes.' } });
  await renderApp(services);
  for (const label of ['Options for Hope', 'Share']) await press(label);
  await screen.findByLabelText('Share as text');

  await act(() => deleteNotes(services, ['hope']));
  expect(await screen.findByText('This note has been deleted.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share as text')).toBeNull();
});
