import { UserError } from '../../core/userError';

export type PhotoOrigin = 'camera' | 'gallery';

/** Only the system's settings can lift it, so whoever shows it offers the way there. */
export class CameraRefused extends UserError {
  constructor() {
    super('Sundayleaf isn’t allowed to use the camera. You can turn that on in your phone’s settings.');
  }
}

/**
 * Each photo comes as the `FileStore` location of an upright, scaled-down JPEG with no location or other tags.
 * It is the app's own copy, which the caller moves or removes.
 */
export interface PhotoSource {
  /** None when the user backs out. The gallery lets them choose up to `limit`, which is 1 unless given. */
  pick(origin: PhotoOrigin, limit?: number): Promise<string[]>;
  /** What was picked after Android had closed the app behind the camera. It is given only once. */
  takePending(): Promise<string[]>;
}
