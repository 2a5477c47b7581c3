import { type Action, useAction } from '../../store/useAction';

/** Picks a file, checks it and opens the new note, or says why it was refused. */
export const useImportAudio = (): Action<[]> & { dialog?: React.ReactNode } => useAction(async () => {}); // SCAFFOLD
