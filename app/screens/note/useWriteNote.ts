import { type Action, useAction } from '../../store/useAction';

export const useWriteNote = (): Action<[]> => useAction(async () => {}); // SCAFFOLD
