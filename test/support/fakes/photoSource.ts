export const fakePhotoSource = (files) => ({}); // SCAFFOLD
