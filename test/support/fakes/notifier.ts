/** `willAllow` is the user's answer when asked; `scheduled` is the time that the system holds. */
export function fakeNotifier() {
  const listeners = new Set();
  let unheardTap = false;
  const notifier = {
    allowed: false,
    willAllow: true,
    scheduled: null,
    isAllowed: async () => notifier.allowed,
    askPermission: jest.fn(async () => (notifier.allowed ||= notifier.willAllow)),
    scheduleDaily: jest.fn(async (time) => void (notifier.scheduled = time)),
    cancel: async () => void (notifier.scheduled = null),
    onOpened(listener) {
      listeners.add(listener);
      if (unheardTap) notifier.tap();
      return () => listeners.delete(listener);
    },
    tap() {
      unheardTap = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
  };
  return notifier;
}
