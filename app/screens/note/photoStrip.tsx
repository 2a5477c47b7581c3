import type { ReactElement } from 'react';

/** Thumbnails that open full screen; nothing when there are none. */
export const PhotoStrip = (props: { noteId: string }): ReactElement | null => null; // SCAFFOLD
