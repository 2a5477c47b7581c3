export const fakeRecorder = (files) => ({}); // SCAFFOLD
