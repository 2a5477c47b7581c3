/** A failure whose message is written for the user, and is shown as it stands. */
export class UserError extends Error {}

export const messageFor = (error: unknown, fallback = 'That didn’t work. Please try again.'): string =>
  error instanceof UserError ? error.message : fallback;
