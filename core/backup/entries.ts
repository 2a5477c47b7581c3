import { UserError } from '../userError';

/** Raise it whenever an older release could not restore all that a new backup holds. */
export const BACKUP_FORMAT = 1;

export const MANIFEST_ENTRY = 'sundayleaf.json';
export const LIBRARY_ENTRY = 'data/library.json';

export const noteEntry = (position: number): string => `data/notes/${position + 1}.json`;

/** The only paths that a restore writes to, or lets a row point at. */
export const MEDIA_ENTRY = /^media\/(audio|photo)\/\w[\w.-]*$/;

/** Audio that could not be moved when the disk was full lies elsewhere on the phone, but not in a backup. */
export const mediaEntry = (kind: 'audio' | 'photo', uri: string): string =>
  `media/${kind}/${uri.split('/').pop()}`;

const REASONS = {
  foreign: 'This file isn’t a Sundayleaf backup.',
  unreadable: 'This file isn’t a Sundayleaf backup, or only part of it was copied.',
  damaged: 'This backup is damaged. Try another copy of it.',
  unsafe: 'This backup holds a file whose path leaves its folder.',
  newer: 'This backup was made by a newer version of Sundayleaf. Update the app to restore it.',
  full: 'There isn’t enough free space on this phone for this backup.',
};

export const refusal = (reason: keyof typeof REASONS, cause?: unknown): UserError =>
  new UserError(`${REASONS[reason]} Your library hasn’t changed.`, { cause });
