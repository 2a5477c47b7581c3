/** A failed query's own message holds the user's text; its cause does not. */
export function logFailure(error: unknown): void {
  if (error instanceof Error && error.cause) logFailure(error.cause);
  else console.warn(error);
}
