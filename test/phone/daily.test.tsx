import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { insertCard, listCards } from '../../app/db/cards';
import { reflectionDays } from '../../app/db/schema';
import { fakeClock } from '../support/fakes/device';
import { testPorts } from '../support/ports';
import { renderApp } from '../support/renderApp';
import { launchServices } from '../support/services';

async function press(label) {
  const control = await screen.findByLabelText(label);
  await waitFor(() => expect(control).toBeEnabled());
  await act(async () => void fireEvent.press(control));
}

test('the reminder opens the reflection, and past midnight its button names the date that will count', async () => {
  const ports = testPorts({ clock: fakeClock(new Date(2027, 0, 10, 23, 55)) });
  const { clock, device, notifier, library } = await renderApp(await launchServices(ports));

  await act(async () => notifier.tap());
  await press('Next');
  await press('Next');
  expect(screen.getByText('Complete day')).toBeOnTheScreen();

  clock.advance(10 * 60_000);
  await act(async () => device.setForeground(true));
  for (const text of ['Still', 'Still awake'])
    fireEvent.changeText(screen.getByLabelText('Journal (optional)'), text);
  await press('Complete day (January 11)');

  expect(await screen.findByLabelText('Day streak: 1')).toBeOnTheScreen();
  expect(await library.db.select().from(reflectionDays)).toMatchObject([
    { date: '2027-01-11', journal: 'Still awake', completedAt: +clock.now() },
  ]);
  await press('Monday, January 11, today, completed, with journal');
  expect(await screen.findByDisplayValue('Still awake')).toBeOnTheScreen();
});

test('a menu that was left open does not cover the reflection that the reminder opens', async () => {
  const { notifier } = await renderApp();
  await press('Bible');
  await press('Translation: WEB');
  expect(await screen.findByLabelText('King James Version')).toBeOnTheScreen();

  await act(async () => notifier.tap());
  expect(await screen.findByLabelText('Next')).toBeOnTheScreen();
  expect(screen.queryByLabelText('King James Version')).toBeNull();
});

test('a double tap on Good while the database is busy is one review, and can be undone', async () => {
  const services = await launchServices();
  const { library, clock } = services;
  for (const front of ['First', 'Second'])
    await insertCard(library.db, { front, back: 'Answer' }, clock.now());
  await renderApp(services);
  await press('Review flashcards, 2 cards due');
  await press('Front: First');

  let release;
  const busy = library.transaction(() => new Promise((resolve) => (release = resolve)));
  await press('Good');
  await press('Good');
  await act(async () => {
    release();
    await busy;
  });

  expect(await screen.findByLabelText('Front: Second')).toBeOnTheScreen();
  expect(screen.getByLabelText('Good')).toBeDisabled();
  expect(await listCards(library.db, null)).toMatchObject([{ reviewCount: 1 }, { reviewCount: 0 }]);

  await press('Undo last answer');
  expect(await screen.findByText('Card 1 of 2')).toBeOnTheScreen();
  expect(await listCards(library.db, null)).toMatchObject([{ reviewCount: 0, lastResult: null }, {}]);
});

test('a refused reminder says why it cannot appear, and leads to the system’s settings', async () => {
  const { notifier, device } = await renderApp();
  notifier.willAllow = false;
  await press('Settings');
  await press('Daily reminder');
  expect(notifier.askPermission).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Set reminder'));

  expect(await screen.findByText(/Notifications are turned off for Sundayleaf/)).toBeOnTheScreen();
  await press('Open settings');
  expect(device.openSettings).toHaveBeenCalled();

  notifier.allowed = true;
  await act(async () => device.setForeground(true));
  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
  expect(notifier.scheduled).toEqual({ hour: 7, minute: 30 });

  await press(/^Reminder time/);
  fireEvent.changeText(screen.getByLabelText('Hour'), '90');
  await press('Set reminder');
  expect(screen.getByText('Enter an hour of the day.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Hour'), '21');
  await press('Set reminder');
  await waitFor(() => expect(notifier.scheduled).toEqual({ hour: 21, minute: 30 }));
});
