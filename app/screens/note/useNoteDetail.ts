import type { UseQueryResult } from '@tanstack/react-query';
import { findAiResult } from '../../db/aiResults';
import { listCards } from '../../db/cards';
import type { AiResult, Note } from '../../db/schema';
import { useJobOfNote } from '../../store/ai';
import { useNote } from '../../store/library';
import { useAudioMarks, usePhotos } from '../../store/noteParts';
import { useLibraryQuery } from '../../store/queries';

export interface NoteDetail {
  note: Note;
  result: AiResult | null;
  hasCards: boolean;
}

type DetailQuery = Pick<UseQueryResult<NoteDetail | null>, 'data' | 'error'> & { refetch: () => void };

/** Read apart, so that saving a keystroke does not read the transcript again; shown together, so that nothing jumps. */
export function useNoteDetail(noteId: string): DetailQuery {
  const note = useNote(noteId);
  const result = useLibraryQuery(['aiResult', noteId], (db) => findAiResult(db, noteId));
  const cards = useLibraryQuery(['hasCards', noteId], async (db) => (await listCards(db, noteId)).length > 0);
  const all = [note, result, cards, usePhotos(noteId), useAudioMarks(noteId), useJobOfNote(noteId)];

  return {
    data: all.some(({ data }) => data === undefined)
      ? undefined
      : note.data && { note: note.data, result: result.data ?? null, hasCards: cards.data === true },
    error: all.find(({ error }) => error)?.error ?? null,
    refetch: () => all.forEach((query) => void query.refetch()),
  };
}
