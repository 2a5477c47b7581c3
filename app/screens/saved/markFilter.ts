import { deburr } from 'es-toolkit/string';
import type { HighlightColor } from '../../../core/scripture/highlights';
import { formatRef } from '../../../core/scripture/passageRef';
import type { Mark, MarkKind } from '../../db/bibleMarks';

export interface MarkFilter {
  kind: MarkKind | 'all';
  /** Applies while only highlights are shown. */
  color: HighlightColor | 'any';
  /** Applies otherwise. */
  typed: string;
}

const comparable = (text: string): string =>
  deburr(text)
    .toLowerCase()
    .replace(/['‘’ʼ"“”]/g, '')
    .replace(/–/g, '-');

/** What the user wrote on it. */
export const ownWordsOf = (mark: Mark): string =>
  mark.kind === 'highlight' ? '' : mark.kind === 'note' ? mark.text : (mark.label ?? '');

export function filterMarks(marks: Mark[], { kind, color, typed }: MarkFilter): Mark[] {
  if (kind === 'highlight')
    return marks.filter((mark) => mark.kind === kind && (color === 'any' || mark.color === color));
  const ofKind = marks.filter((mark) => kind === 'all' || mark.kind === kind);
  const words = comparable(typed).match(/\S+/g);
  if (!words) return ofKind;
  return ofKind.filter((mark) => {
    const text = comparable(`${formatRef(mark.ref)} ${ownWordsOf(mark)}`);
    return words.every((word) => text.includes(word));
  });
}
