export function fakeNetwork(connection = 'wifi') {
  const listeners = new Set();
  return {
    listeners,
    current: async () => connection,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(next) {
      if (next === connection) return;
      connection = next;
      listeners.forEach((listener) => listener(next));
    },
  };
}
