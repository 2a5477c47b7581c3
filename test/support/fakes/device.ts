/** Stands still until it is set. */
export function fakeClock(start = new Date(2027, 0, 10, 10, 30)) {
  let time = start;
  return {
    now: () => new Date(time),
    set: (next) => (time = new Date(next)),
    advance: (milliseconds) => (time = new Date(time.getTime() + milliseconds)),
  };
}

export function fakeDevice() {
  const listeners = new Set();
  return {
    onForegroundChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (inForeground) => listeners.forEach((listener) => listener(inForeground)),
    openSettings: jest.fn(async () => {}),
    haptic: jest.fn(),
    copyText: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
}
