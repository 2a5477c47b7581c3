import { useServices } from '../../store/services';
import { type Action, useAction } from '../../store/useAction';
import { useRouter } from '../common/routes';

/** Opens a new note with no audio. */
export function useWriteNote(): Action<[]> {
  const { writtenNotes } = useServices();
  const router = useRouter();
  return useAction(async () => router.push('Note', { noteId: await writtenNotes.begin() }));
}
