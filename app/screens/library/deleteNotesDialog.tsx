import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { plural } from '../../../core/plural';
import { Banner } from '../../components/banner';
import { ConfirmDialog } from '../../components/dialog';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { deleteNotes } from '../../workflows/deleteNotes';

interface Props {
  noteIds: string[];
  /** Names the note when there is one. */
  title?: string;
  onDeleted?: () => void;
  onDismiss: () => void;
}

export function DeleteNotesDialog({ noteIds, title, onDeleted, onDismiss }: Props): ReactElement {
  const services = useServices();
  const isRecording = useStore(services.recording.store, ({ noteId }) => noteIds.some((id) => id === noteId));
  const notes = plural(noteIds.length, 'note');
  const remove = useAction(async () => {
    await deleteNotes(services, noteIds);
    services.notices.show(`Deleted ${notes}.`);
    onDismiss();
    onDeleted?.();
  });

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Delete ${title ? `“${title}”` : notes}?`}
      message={`${noteIds.length > 1 ? 'Their' : 'Its'} text, audio, photos and flashcards will be removed from this phone. This can’t be undone.`}
      confirmLabel="Delete"
      busy={remove.busy}
      onConfirm={remove.run}
      onDismiss={onDismiss}
    >
      {isRecording && (
        <Banner kind="problem" message="This also stops and deletes the recording in progress." />
      )}
    </ConfirmDialog>
  );
}
