import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { insertCard } from '../../app/db/cards';
import { changeNote, findNote } from '../../app/db/notes';
import { formatAudioTime } from '../../core/audioTime';
import { AI_DISCLAIMER } from '../../core/jobs/result';
import { renderApp } from '../support/renderApp';
import { addSermonNote, FULL_RESULT } from '../support/sermonNote';
import { launchServices } from '../support/services';

async function press(name) {
  const control = await screen.findByLabelText(name);
  await act(async () => void fireEvent.press(control));
}

const tabNames = () =>
  within(screen.getByLabelText('Parts of the note'))
    .getAllByRole(/^(tab|button)$/)
    .map(({ props }) => props.accessibilityLabel);

async function openNote(fields) {
  const services = await launchServices();
  const { id } = await addSermonNote(services, fields);
  await renderApp(services);
  await press(/^Through the valley/);
  await screen.findByLabelText('Edit title');
  return { ...services, id, stored: () => findNote(services.library.db, id) };
}

test('each part has its tab under the disclaimer, and the sound stops when the note is closed', async () => {
  const { library, player, id } = await openNote({ result: FULL_RESULT });
  expect(tabNames()).toEqual(['Summary', 'Transcript', 'Scripture', 'Insights', 'Reflect']);

  fireEvent.press(screen.getAllByLabelText('Hear it')[0]);
  await screen.findByLabelText('Pause');
  await press('Speed, 1×');
  await press('1.5×');
  expect(player.track).toMatchObject({ state: 'playing', positionSec: 200, speed: 1.5 });

  for (const [front, atSec] of [
    ['Who leads?', 5],
    ['Who lays the table?', 15],
  ]) {
    const card = { noteId: id, front, back: 'The shepherd', citation: { quote: '', atSec } };
    await act(() => insertCard(library.db, card, new Date()));
  }
  for (const [name, text] of [
    ['Scripture', 'Heard at 2:10'],
    ['Insights', FULL_RESULT.insights[0]],
    ['Reflect', FULL_RESULT.prayer],
    ['Flashcards', 'Who leads?'],
  ]) {
    await press(name);
    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByText(AI_DISCLAIMER)).toBeOnTheScreen();
  }

  for (const positionSec of [5, 15, 5]) {
    await act(async () => void fireEvent.press(screen.getByHintText(`At ${formatAudioTime(positionSec)}`)));
    await waitFor(() => expect(player.track).toMatchObject({ state: 'playing', positionSec }));
    expect(screen.getAllByLabelText('Stop listening')).toHaveLength(1);
  }

  await press('Back');
  await waitFor(() => expect(player.track.state).toBe('paused'));
});

test('a link’s note quotes its source, and can be pinned, renamed and written in', async () => {
  const { takeaways, takeawayCitations } = FULL_RESULT;
  const { library, stored, id } = await openNote({
    source: 'link',
    linkUrl: 'https://www.example.org/23',
    audioUri: null,
    userText: '',
    paragraphTimes: [],
    result: { takeaways, takeawayCitations },
  });
  expect(await screen.findByText('“the valley is on the route”')).toBeOnTheScreen();
  expect(screen.getByText('example.org')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Play')).toBeNull();
  expect(tabNames()).toEqual(['Summary']);

  await press('Pin note');
  await press('Edit title');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), ' '));
  await press('Save');
  expect(await screen.findByText('Give the note a title.')).toBeOnTheScreen();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), ' The shepherd '));
  await press('Save');
  await screen.findByRole('heading', { name: 'The shepherd' });
  expect(await stored()).toMatchObject({ pinned: true, title: 'The shepherd', titleIsAutomatic: false });

  await press('Add your own notes');
  await act(() => changeNote(library.db, id, { userText: 'typed on another screen' }, new Date()));
  fireEvent.changeText(await screen.findByDisplayValue('typed on another screen'), 'typed on both');
  await press('Back');
  await waitFor(async () => expect((await stored()).userText).toBe('typed on both'));
});
