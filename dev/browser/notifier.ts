import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { Notifier } from '../../app/ports/notifier';

/** A browser cannot schedule a notification, so this one appears only while the tab is open. */
export function createBrowserNotifier(): Notifier {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const scheduleDaily: Notifier['scheduleDaily'] = async (time, message) => {
    const now = new Date();
    const today = set(now, { hours: time.hour, minutes: time.minute, seconds: 0, milliseconds: 0 });
    const next = today > now ? today : addDays(today, 1);
    clearTimeout(timer);
    timer = setTimeout(() => {
      new Notification(message.title, { body: message.body }).onclick = () =>
        listeners.forEach((listener) => listener());
      void scheduleDaily(time, message);
    }, next.getTime() - now.getTime());
  };

  return {
    isAllowed: async () => Notification.permission === 'granted',
    askPermission: async () => (await Notification.requestPermission()) === 'granted',
    scheduleDaily,
    cancel: async () => clearTimeout(timer),
    onOpened(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
