export const fakeNetwork = () => ({}); // SCAFFOLD
