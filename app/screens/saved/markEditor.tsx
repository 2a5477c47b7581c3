import type { ReactElement } from 'react';
import { formatRef } from '../../../core/scripture/passageRef';
import { Sheet } from '../../components/sheet';
import type { Mark } from '../../db/bibleMarks';
import { HighlightSwatches } from '../bible/highlightSwatches';
import { MarkDialog } from '../bible/markDialog';
import { useVerseActions } from '../bible/reader/useVerseActions';

/** Mount it to open it. */
export function MarkEditor({ mark, onDone }: { mark: Mark; onDone: () => void }): ReactElement {
  const { ref: passage } = mark;
  const { paint } = useVerseActions(passage, onDone);
  if (mark.kind !== 'highlight') return <MarkDialog draft={mark} onDismiss={onDone} />;
  return (
    <Sheet visible title={formatRef(passage)} onDismiss={onDone}>
      <HighlightSwatches current={mark.color} onPick={paint} />
    </Sheet>
  );
}
