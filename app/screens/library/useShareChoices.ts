import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  isSharedByDefault,
  type NoteDocument,
  type SharePart,
  withParts,
} from '../../../core/share/noteDocument';
import { listCards } from '../../db/cards';
import { useLibraryQuery } from '../../store/queries';
import { usePreference, useServices } from '../../store/services';
import { type Action, useAction } from '../../store/useAction';
import { readNoteDocument } from '../../workflows/share/readNoteDocument';
import { type DocumentFormat, shareCards, shareDocument } from '../../workflows/share/shareNote';

export type ShareFormat = DocumentFormat | 'anki';

export interface ShareChoices {
  whole: Pick<UseQueryResult<NoteDocument>, 'data' | 'error' | 'refetch'>;
  /** What is previewed, and so exactly what is sent. */
  chosen: NoteDocument | undefined;
  format: ShareFormat;
  setFormat: (format: ShareFormat) => void;
  isChosen: (part: SharePart) => boolean;
  toggle: (part: SharePart) => void;
  share: Action<[NoteDocument]>;
}

export function useShareChoices(noteId: string): ShareChoices {
  const services = useServices();
  const [translation] = usePreference('translation');
  const { data, error, refetch } = useLibraryQuery(['noteDocument', noteId, translation], (db) =>
    readNoteDocument(db, services, noteId),
  );
  // A query keeps its last data through a failure, which here means that the note was deleted.
  const whole = { data: error ? undefined : data, error, refetch };
  const [format, setFormat] = useState<ShareFormat>('text');
  const [switched, setSwitched] = useState<Partial<Record<SharePart, boolean>>>({});
  const isChosen = (part: SharePart): boolean =>
    format === 'anki' ? part === 'cards' : (switched[part] ?? isSharedByDefault(part));

  const share = useAction(async (document: NoteDocument) =>
    format === 'anki'
      ? shareCards(services, document.title, await listCards(services.library.db, noteId))
      : shareDocument(services, document, format),
  );

  return {
    whole,
    chosen: whole.data && withParts(whole.data, isChosen),
    format,
    setFormat,
    isChosen,
    toggle: (part) => setSwitched({ ...switched, [part]: !isChosen(part) }),
    share,
  };
}
