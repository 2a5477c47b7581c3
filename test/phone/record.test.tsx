import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listAudioMarks } from '../../app/db/audioMarks';
import { notes } from '../../app/db/schema';
import { testPorts } from '../support/ports';
import { renderApp } from '../support/renderApp';
import { launchServices } from '../support/services';

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openRecord(setUp) {
  const ports = testPorts();
  setUp(ports);
  const services = await renderApp(await launchServices(ports));
  await press('Record a sermon');
  await press('Start recording');
  return services;
}

test('a refused microphone is explained and leads to settings; once allowed, a fault offers Resume', async () => {
  const { device, library, recorder, recording } = await openRecord((ports) => (ports.recorder.reach = null));
  expect(await screen.findByText(/needs the microphone to record a sermon/)).toBeOnTheScreen();
  await press('Open settings');
  await waitFor(() => expect(device.openSettings).toHaveBeenCalled());
  expect(await library.db.select().from(notes)).toEqual([]);

  recorder.reach = 'background';
  await press('Try again');
  await screen.findByLabelText('Your notes');
  await act(() => recorder.capture(4.5));
  await press('Mark');
  expect(await screen.findByText('Marked 0:04')).toBeOnTheScreen();
  expect(await listAudioMarks(library.db, recording.store.getState().noteId)).toMatchObject([{ atSec: 4.5 }]);

  // A view that React draws again gets new props.
  const views = (root) => root.findAll(({ type }) => typeof type === 'string');
  const before = new Set(views(screen.UNSAFE_root).map(({ props }) => props));
  act(() => recording.meter.setState({ level: 1 }));
  const redrawn = views(screen.UNSAFE_root).filter(({ props }) => !before.has(props));
  expect(redrawn.length).toBe(views(screen.getByLabelText('Input level')).length);

  await act(async () => recorder.end('failed'));
  expect(await screen.findByText(/The microphone stopped working/)).toBeOnTheScreen();
  await press('Resume');
  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('little room is a warning before recording, and none stops it and opens the note', async () => {
  let freeBytes = 30_000_000;
  const { recorder } = await openRecord((ports) => (ports.files.freeBytes = async () => freeBytes));
  expect(await screen.findByText(/There is room for about 17 minutes/)).toBeOnTheScreen();
  await press('Record anyway');
  await screen.findByLabelText('Your notes');

  await act(() => recorder.capture(3.5));
  freeBytes = 15_000_000;
  expect(await screen.findByText('Recording stopped at 0:03 because storage was full.')).toBeOnTheScreen();
});
