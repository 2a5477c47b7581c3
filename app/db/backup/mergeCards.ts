import { groupBy } from 'es-toolkit/array';
import type { CardText } from '../../../core/cards/card';
import { listCards, saveCardProgress } from '../cards';
import type { Db } from '../db';
import { type Flashcard, flashcards } from '../schema';
import { copyId } from './copyId';

const wordsOf = ({ front, back }: CardText): string => JSON.stringify([front, back]);

/**
 * Merges a note's cards or, for null, those made from verses. A card worded differently on each side becomes two.
 * Cards worded alike are one, even if each phone made its own, and it keeps the longer history.
 */
export async function mergeCards(tx: Db, noteId: string | null, cards: Flashcard[]): Promise<void> {
  const ours = await listCards(tx, noteId);
  const takenIds = new Set(ours.map(({ id }) => id));
  const byWords = groupBy(ours, wordsOf);
  for (const theirs of cards) {
    const id = takenIds.has(theirs.id) ? copyId(theirs.id, theirs.front, theirs.back) : theirs.id;
    const alike = byWords[wordsOf(theirs)] ?? [];
    const same = alike.find((card) => card.id === theirs.id || card.id === id) ?? alike[0];
    if (!same) {
      await tx
        .insert(flashcards)
        .values({ ...theirs, id })
        .onConflictDoNothing();
    } else if (theirs.reviewCount > same.reviewCount) {
      await saveCardProgress(tx, same.id, theirs);
      same.reviewCount = theirs.reviewCount;
    }
  }
}
