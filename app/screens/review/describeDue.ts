import { whenDue } from '../../../core/cards/whenDue';
import { plural } from '../../../core/plural';
import { type DueSummary, MAX_DUE_COUNT } from '../../db/cards';

/** "3 cards due" or "Next card tomorrow". */
export function describeDue({ dueCount, firstDueAt }: DueSummary, today: string): string | undefined {
  if (dueCount > MAX_DUE_COUNT) return `${MAX_DUE_COUNT}+ cards due`;
  if (dueCount > 0) return `${plural(dueCount, 'card')} due`;
  return firstDueAt === null ? undefined : `Next card ${whenDue(firstDueAt, today)}`;
}
