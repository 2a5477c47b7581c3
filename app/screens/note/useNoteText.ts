import { debounce } from 'es-toolkit/function';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { Note } from '../../db/schema';
import { useServices } from '../../store/services';

interface NoteText {
  /** What the field starts with. `revision` rises when the text was changed elsewhere and the field must start again. */
  start: { text: string; revision: number };
  /** The text as it stood at the last pause in typing. */
  settled: string;
  type: (text: string, atSec: number | null) => void;
}

const PAUSE_MS = 600;

/** A keystroke sets no state, so it redraws nothing but the field itself. */
export function useNoteText({ id, userText }: Note): NoteText {
  const { drafts } = useServices();
  const [start, setStart] = useState({ text: userText, revision: 0 });
  const [settled, setSettled] = useState(userText);
  const inField = useRef(userText);
  const settle = useMemo(() => debounce(setSettled, PAUSE_MS), []);

  useEffect(() => settle.cancel, [settle]);
  useEffect(
    () =>
      drafts.watch(id, (text) => {
        if (text === inField.current) return;
        inField.current = text;
        setStart(({ revision }) => ({ text, revision: revision + 1 }));
        settle(text);
      }),
    [drafts, id, settle],
  );
  useEffect(() => () => void drafts.flush(), [drafts]);

  return {
    start,
    settled,
    type(text, atSec) {
      inField.current = text;
      drafts.type(id, text, atSec);
      settle(text);
    },
  };
}
