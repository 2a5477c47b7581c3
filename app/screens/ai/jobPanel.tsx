import type { ReactElement } from 'react';
import type { Note } from '../../db/schema';

/** In Note Detail: "Process with AI", the job’s progress, Cancel, the failure and Retry. */
export const JobPanel = (props: { note: Note }): ReactElement | null => null; // SCAFFOLD
