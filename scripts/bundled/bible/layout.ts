import type { LineKind, VerseLayout } from '../../../core/scripture/typeset';
import type { SourceVerse } from './source';

const SENTENCE_END = /[.?!][’”\])]*$/;

/** The sources carry no indents. A verse's first line of poetry leads, as does one after a finished couplet. */
function poetryKind(previous: LineKind, textBefore: string): LineKind {
  return previous === 'prose' || (previous === 'follow' && SENTENCE_END.test(textBefore)) ? 'lead' : 'follow';
}

/** Parts a verse into its plain words and the offsets that set them. */
export function separateLayout(verse: SourceVerse): { text: string; layout: VerseLayout } {
  const lines: NonNullable<VerseLayout['lines']> = [];
  const italics: NonNullable<VerseLayout['italics']> = [];
  let text = '';
  let kind: LineKind = 'prose';
  let italicStart = 0;

  for (const line of verse.lines) {
    kind = line.poetry ? poetryKind(kind, text) : 'prose';
    if (text && !text.endsWith('—')) text += ' ';
    lines.push([text.length, kind]);
    for (const piece of line.text.split(/([[\]])/)) {
      if (piece === '[') italicStart = text.length;
      else if (piece === ']') italics.push([italicStart, text.length]);
      else text += piece;
    }
  }

  const plainProse = lines.length === 1 && kind === 'prose';
  return { text, layout: { ...(!plainProse && { lines }), ...(italics.length > 0 && { italics }) } };
}
