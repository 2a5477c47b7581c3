import type { PhotoSource } from '../ports/photoSource';

export const createPhotoSource = (): PhotoSource => ({}); // SCAFFOLD
