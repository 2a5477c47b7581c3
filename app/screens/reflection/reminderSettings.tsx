import type { ReactElement } from 'react';

/** The reminder section of Settings. */
export const ReminderSettings = (): ReactElement | null => null; // SCAFFOLD
