/**
 * A text field does work on all its text at every key, so a long note being typed keeps only its end in the field.
 * The note is always `earlier + shown`.
 */
export interface FoldedText {
  earlier: string;
  shown: string;
  /** What the last change moved out of the field. */
  justFolded?: string;
}

/** In characters: more than a screen stays, and less than this is not worth folding. */
const LEAST_SHOWN = 1000;
const LEAST_FOLDED = 3000;

/** Moves whole paragraphs out of the field, if it holds many. */
export function fold({ earlier, shown }: FoldedText): FoldedText {
  const cut = shown.lastIndexOf('\n', shown.length - LEAST_SHOWN) + 1;
  if (cut < LEAST_FOLDED) return { earlier, shown };
  const justFolded = shown.slice(0, cut);
  return { earlier: earlier + justFolded, shown: shown.slice(cut), justFolded };
}

/** Takes the field's new text. It folds only as the last paragraph is ended, when no word is being composed. */
export function typeInto({ earlier, shown, justFolded }: FoldedText, text: string): FoldedText {
  // A phone's field refuses new text if a key got there first, and then still holds what was folded.
  const refused =
    justFolded && text.startsWith(justFolded) && text.length > shown.length + justFolded.length / 2;
  const typed = { earlier: refused ? earlier.slice(0, -justFolded.length) : earlier, shown: text };
  return text.endsWith('\n') && !shown.endsWith('\n') ? fold(typed) : typed;
}
