import { debounce } from 'es-toolkit/function';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { fold, type FoldedText, typeInto } from '../../../core/notes/foldedText';
import type { Note } from '../../db/schema';
import { useServices } from '../../store/services';

interface NoteText {
  text: FoldedText;
  /** Rises when the field must start again, so that no key meant for its old text lands on the new. */
  revision: number;
  /** The text as it stood at the last pause in typing. */
  settled: FoldedText;
  type: (shown: string, atSec: number | null) => void;
  unfold: () => void;
}

const PAUSE_MS = 600;

const whole = ({ earlier, shown }: FoldedText): string => earlier + shown;
const opened = (shown: string, folds: boolean): FoldedText =>
  folds ? fold({ earlier: '', shown }) : { earlier: '', shown };

/** The text of a note's field, kept in step with any other screen that shows it. */
export function useNoteText({ id, userText }: Note, folds: boolean): NoteText {
  const { drafts } = useServices();
  const [text, setText] = useState(() => opened(userText, folds));
  const [revision, setRevision] = useState(0);
  const [settled, setSettled] = useState(text);
  const latest = useRef(text);
  const settle = useMemo(() => debounce(setSettled, PAUSE_MS), []);

  const show = useCallback(
    (next: FoldedText, { afresh }: { afresh: boolean }) => {
      latest.current = next;
      setText(next);
      settle(next);
      if (afresh) setRevision((count) => count + 1);
    },
    [settle],
  );

  useEffect(() => settle.cancel, [settle]);
  useEffect(() => () => void drafts.flush(), [drafts]);
  useEffect(
    () =>
      drafts.watch(id, (newest) => {
        if (newest !== whole(latest.current)) show(opened(newest, folds), { afresh: true });
      }),
    [drafts, id, folds, show],
  );

  return {
    text,
    revision,
    settled,
    unfold: () => show(opened(whole(latest.current), false), { afresh: true }),
    type(shown, atSec) {
      // From the text that this field was drawn with, which is the one that its keys belong to.
      const next = folds ? typeInto(text, shown) : opened(shown, false);
      show(next, { afresh: false });
      drafts.type(id, whole(next), atSec);
    },
  };
}
