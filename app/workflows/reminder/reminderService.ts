import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../ports/device';
import type { TimeOfDay } from '../../ports/notifier';
import type { Context, Service } from '../context';

const MESSAGE = { title: 'Daily reflection', body: 'A verse, a short teaching and a prayer for today.' };

interface ReminderState {
  /** A time is chosen, but the system does not let the app notify. */
  blocked: boolean;
  /** The notification was tapped, and the reflection has yet to open. */
  tapped: boolean;
}

export interface ReminderService extends Service {
  store: StoreApi<ReminderState>;
  /** Null turns it off. Permission is asked for here and nowhere else. */
  choose(time: TimeOfDay | null): Promise<void>;
  markOpened(): void;
}

/** Keeps the system's schedule in step with the preference, whoever changes that. */
export function createReminderService({
  notifier,
  preferences,
  device,
  notices,
}: Pick<Context, 'notifier' | 'preferences' | 'device' | 'notices'>): ReminderService {
  const store = createStore<ReminderState>(() => ({ blocked: false, tapped: false }));
  const queue = new Mutex();
  let subscriptions: Unsubscribe[] = [];

  const reschedule = (): Promise<void> =>
    queue
      .runExclusive(async () => {
        const time = preferences.store.getState().reminderTime;
        const blocked = time !== null && !(await notifier.isAllowed());
        store.setState({ blocked });
        await (time && !blocked ? notifier.scheduleDaily(time, MESSAGE) : notifier.cancel());
      })
      .catch((error: unknown) => notices.showFailure(error, 'The daily reminder couldn’t be updated.'));

  return {
    store,
    async choose(time) {
      if (time) await notifier.askPermission();
      await preferences.change({ reminderTime: time });
      await queue.waitForUnlock();
      // The time may be the same as before, and only the permission new.
      if (store.getState().blocked) await reschedule();
    },
    markOpened: () => store.setState({ tapped: false }),
    async launch() {
      subscriptions = [
        notifier.onOpened(() => store.setState({ tapped: true })),
        preferences.store.subscribe((now, before) => {
          if (now.reminderTime !== before.reminderTime) void reschedule();
        }),
        // Android does not move an alarm when the time zone changes, and permission may have changed meanwhile.
        device.onForegroundChange((inForeground) => {
          if (inForeground) void reschedule();
        }),
      ];
      await reschedule();
    },
    async shutDown() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      await queue.waitForUnlock();
    },
  };
}
