import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '../../app/adapters/notifier';
import { createBrowserNotifier } from '../../dev/browser/notifier';

const MESSAGE = { title: 'Daily reflection', body: 'A verse for today.' };

/** The phone's side of expo-notifications: its permission, its schedule and the last tap. */
let mockSystem;

jest.mock('expo-notifications', () => {
  const permission = async () => ({
    status: mockSystem.status,
    granted: mockSystem.status !== 'undetermined',
  });
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    getPermissionsAsync: permission,
    requestPermissionsAsync: jest.fn(() => {
      mockSystem.status = mockSystem.answer;
      return permission();
    }),
    setNotificationChannelAsync: jest.fn(async (id) => void mockSystem.channels.add(id)),
    scheduleNotificationAsync: async (request) => void mockSystem.scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id) => void mockSystem.scheduled.delete(id),
    getLastNotificationResponse: () => mockSystem.lastTap,
    clearLastNotificationResponse: () => (mockSystem.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
      mockSystem.listeners.add(listener);
      return { remove: () => mockSystem.listeners.delete(listener) };
    },
  };
});

/** `passDay` gives what appeared in the next 24 hours. */
function onPhone(answer) {
  mockSystem = {
    answer,
    status: 'undetermined',
    channels: new Set(),
    scheduled: new Map(),
    listeners: new Set(),
    lastTap: null,
  };
  const appear = (request) => ({
    title: request.content.title,
    hour: request.trigger.hour,
    minute: request.trigger.minute,
    tap() {
      const response = (mockSystem.lastTap = { notification: { request } });
      mockSystem.listeners.forEach((listener) => listener(response));
    },
  });
  const passDay = () =>
    [...mockSystem.scheduled.values()].filter(({ trigger }) => trigger.type === 'daily').map(appear);
  return { notifier: createNotifier(), passDay };
}

function inBrowser(answer) {
  const shown = [];
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });
  global.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (Notification.permission = answer);
    constructor(title) {
      const now = new Date();
      shown.push({ title, hour: now.getHours(), minute: now.getMinutes(), tap: () => this.onclick() });
    }
  };
  function passDay() {
    jest.advanceTimersByTime(24 * 3_600_000);
    return shown.splice(0);
  }
  return { notifier: createBrowserNotifier(), passDay };
}

afterEach(() => jest.useRealTimers());

describe.each([
  ['the phone’s notifier', onPhone],
  ['the browser’s notifier', inBrowser],
])('%s', (_, setUp) => {
  test.each([
    ['granted', true],
    ['denied', false],
  ])('reports permission that is %s', async (answer, allowed) => {
    const { notifier } = setUp(answer);
    expect(await notifier.isAllowed()).toBe(false);
    expect(await notifier.askPermission()).toBe(allowed);
    expect(await notifier.isAllowed()).toBe(allowed);
  });

  test('shows one reminder each day, at the last time chosen, until it is cancelled', async () => {
    const { notifier, passDay } = setUp('granted');
    await notifier.scheduleDaily({ hour: 7, minute: 0 }, MESSAGE);
    await notifier.scheduleDaily({ hour: 21, minute: 15 }, MESSAGE);
    expect(passDay()).toMatchObject([{ title: MESSAGE.title, hour: 21, minute: 15 }]);
    expect(passDay()).toHaveLength(1);
    await notifier.cancel();
    expect(passDay()).toEqual([]);
  });

  test('tells of a tap while it is listened to', async () => {
    const { notifier, passDay } = setUp('granted');
    const listener = jest.fn();
    const stop = notifier.onOpened(listener);
    await notifier.scheduleDaily({ hour: 7, minute: 0 }, MESSAGE);
    passDay()[0].tap();
    stop();
    passDay()[0].tap();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('a tap that launched the app is told once', async () => {
  const { notifier, passDay } = onPhone('granted');
  await notifier.scheduleDaily({ hour: 7, minute: 0 }, MESSAGE);
  passDay()[0].tap();
  const listener = jest.fn();
  notifier.onOpened(listener)();
  notifier.onOpened(listener)();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('Android has the reminder’s channel before permission is asked for', async () => {
  const { notifier } = onPhone('granted');
  let channelsWhenAsked;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsWhenAsked = [...mockSystem.channels];
    return { status: 'granted' };
  });
  await notifier.askPermission();
  await notifier.scheduleDaily({ hour: 7, minute: 0 }, MESSAGE);

  const [{ trigger }] = mockSystem.scheduled.values();
  expect(channelsWhenAsked).toEqual(Platform.OS === 'android' ? [trigger.channelId] : []);
});
