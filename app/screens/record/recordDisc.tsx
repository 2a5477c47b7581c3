import type { ReactElement } from 'react';

/** The middle of the tab bar. Named "Record a sermon" at rest; shows the running time. */
export const RecordDisc = (): ReactElement | null => null; // SCAFFOLD
