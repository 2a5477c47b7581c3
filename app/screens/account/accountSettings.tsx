import type { ReactElement } from 'react';

/** The account and AI sections of Settings. */
export const AccountSettings = (): ReactElement | null => null; // SCAFFOLD
