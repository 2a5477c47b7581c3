export const fakeTextRecognizer = () => ({}); // SCAFFOLD
