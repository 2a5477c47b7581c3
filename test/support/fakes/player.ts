export const fakePlayer = () => ({}); // SCAFFOLD
