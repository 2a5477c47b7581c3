import { findCard, saveCardProgress } from '../cards';
import type { Db } from '../db';
import { type Flashcard, flashcards } from '../schema';
import { copyId } from './copyId';

/** A card worded differently on each side becomes two. Otherwise it keeps the longer history. */
export async function mergeCards(tx: Db, cards: Flashcard[]): Promise<void> {
  for (const theirs of cards) {
    const ours = await findCard(tx, theirs.id);
    if (ours?.front !== theirs.front || ours.back !== theirs.back) {
      const id = ours ? copyId(theirs.id, theirs.front, theirs.back) : theirs.id;
      await tx
        .insert(flashcards)
        .values({ ...theirs, id })
        .onConflictDoNothing();
    } else if (theirs.reviewCount > ours.reviewCount) {
      await saveCardProgress(tx, ours.id, theirs);
    }
  }
}
