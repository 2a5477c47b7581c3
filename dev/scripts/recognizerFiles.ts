/** Each file's name under dev/public, and where it is copied from. */
export const RECOGNIZER_FILES: Record<string, string> = {}; // SCAFFOLD
