import type { ReactElement } from 'react';
import { Field } from '../../components/field';
import type { Autosave } from '../../store/useAutosave';

export function JournalField({ journal }: { journal: Autosave }): ReactElement {
  return (
    <Field
      label="Journal (optional)"
      placeholder="A thought or a prayer of your own"
      multiline
      value={journal.text}
      onChangeText={journal.change}
      hint={journal.state === 'saved' ? 'Saved on this phone.' : 'Saves as you type, on this phone only.'}
      error={journal.state === 'failed' ? 'This isn’t saved yet. Check that the phone has free space.' : null}
    />
  );
}
