export const fakeSharing = (files) => ({}); // SCAFFOLD
