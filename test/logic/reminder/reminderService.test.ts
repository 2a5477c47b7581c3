import { createReminderService } from '../../../app/workflows/reminder/reminderService';
import { testContext } from '../../support/ports';

const MORNING = { hour: 6, minute: 45 };

async function launched(preferences = {}) {
  const context = await testContext();
  await context.preferences.change(preferences);
  const reminder = createReminderService(context);
  await reminder.launch();
  return { ...context, reminder };
}

/** The stand-ins answer at once, so one turn of the event loop finishes all their work. */
const settle = () => new Promise(setImmediate);

test('it is off, and asks nothing, until a time is chosen', async () => {
  const { reminder, notifier, device } = await launched();
  device.setForeground(true);
  await settle();
  expect(notifier.askPermission).not.toHaveBeenCalled();
  expect(notifier.scheduled).toBeNull();

  await reminder.choose(MORNING);
  expect(notifier.scheduled).toEqual(MORNING);

  await reminder.choose(null);
  expect(notifier.scheduled).toBeNull();
  expect(notifier.askPermission).toHaveBeenCalledTimes(1);
});

test('after a refusal it waits, and begins once notifications are allowed in the system’s settings', async () => {
  const { reminder, notifier, device } = await launched();
  notifier.willAllow = false;
  await reminder.choose(MORNING);
  expect([reminder.store.getState().blocked, notifier.scheduled]).toEqual([true, null]);

  notifier.allowed = true;
  device.setForeground(true);
  await settle();
  expect([reminder.store.getState().blocked, notifier.scheduled]).toEqual([false, MORNING]);
});

test('a time restored on a new phone asks for no permission by itself', async () => {
  const { reminder, notifier } = await launched({ reminderTime: MORNING });
  expect(reminder.store.getState().blocked).toBe(true);
  expect(notifier.askPermission).not.toHaveBeenCalled();
});

test('it is scheduled afresh on each return to the app, which picks up a new time zone', async () => {
  const { reminder, notifier, device } = await launched();
  await reminder.choose(MORNING);
  device.setForeground(false);
  device.setForeground(true);
  await settle();
  expect(notifier.scheduleDaily.mock.calls.map(([time]) => time)).toEqual([MORNING, MORNING]);
});

test('deleting all data cancels it', async () => {
  const { reminder, notifier, preferences } = await launched();
  await reminder.choose(MORNING);
  await reminder.shutDown();
  await preferences.reset();
  await reminder.launch();
  expect(notifier.scheduled).toBeNull();
});

test('a failure to schedule is shown', async () => {
  const { reminder, notifier, notices } = await launched();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  notifier.scheduleDaily.mockRejectedValueOnce(new Error('alarm refused'));
  await reminder.choose(MORNING);
  await settle();
  expect(notices.store.getState().current.message).toBe('The daily reminder couldn’t be updated.');
});
