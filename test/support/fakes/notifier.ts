export const fakeNotifier = () => ({}); // SCAFFOLD
