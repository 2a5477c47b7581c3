import type { ReactElement } from 'react';
import { formatRef, type PassageRef } from '../../../core/scripture/passageRef';
import { PromptDialog } from '../../components/promptDialog';
import { savePassage, writeVerseNote } from '../../db/bibleMarks';
import { useServices } from '../../store/services';
import { PassageQuote } from './passageQuote';

/** A verse note or a saved passage that is being written. It has an id if it is stored already. */
export type MarkDraft = { ref: PassageRef; id?: string } & (
  { kind: 'note'; text?: string } | { kind: 'passage'; label?: string | null }
);

interface Props {
  draft: MarkDraft;
  onSaved?: () => void;
  onDismiss: () => void;
}

export function MarkDialog({ draft, onSaved, onDismiss }: Props): ReactElement {
  const { library, clock } = useServices();
  const reference = formatRef(draft.ref);

  async function save(text: string): Promise<void> {
    await library.transaction((tx) =>
      draft.kind === 'note'
        ? writeVerseNote(tx, { ...draft, text }, clock.now())
        : savePassage(tx, draft.ref, clock.now(), text),
    );
    onSaved?.();
  }

  const prompt =
    draft.kind === 'note'
      ? { title: `Note on ${reference}`, label: 'Your note', initialValue: draft.text, multiline: true }
      : {
          title: draft.id ? reference : `Save ${reference}`,
          label: 'Label (optional)',
          initialValue: draft.label ?? '',
        };
  return (
    <PromptDialog {...prompt} onSubmit={save} onDismiss={onDismiss}>
      <PassageQuote passage={draft.ref} numberOfLines={2} />
    </PromptDialog>
  );
}
