import type { ReactElement } from 'react';

/** On Home: what is due across all notes. */
export const DueCardsRow = (): ReactElement | null => null; // SCAFFOLD
