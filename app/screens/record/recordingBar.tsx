import type { ReactElement } from 'react';

/** Atop every page but Record while a recording is open; leads back to it. */
export const RecordingBar = (): ReactElement | null => null; // SCAFFOLD
