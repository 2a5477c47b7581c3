import { deleteCard, insertCard } from '../../db/cards';
import type { Flashcard } from '../../db/schema';
import type { Context } from '../context';

/** Undo brings it back with its history. */
export async function removeCard(
  { library, notices, clock }: Pick<Context, 'library' | 'notices' | 'clock'>,
  card: Flashcard,
): Promise<void> {
  await deleteCard(library.db, card.id);
  notices.show('Card deleted', { label: 'Undo', run: () => insertCard(library.db, card, clock.now()) });
}
