import type { ReactElement } from 'react';
import type { Citation } from '../../../core/jobs/result';

export const HearIt = (props: { noteId: string; citation: Citation }): ReactElement | null => null; // SCAFFOLD
