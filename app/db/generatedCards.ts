import { uniqBy } from 'es-toolkit/array';
import type { CardText } from '../../core/cards/card';
import type { JobResult } from '../../core/jobs/result';
import { changeCard, deleteCard, insertCard, listCards } from './cards';
import type { Db } from './db';
import type { Flashcard } from './schema';

const wording = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[\s.,;:!?'"‘’“”–—-]+/g, ' ')
    .trim();

const question = ({ front }: CardText): string => wording(front);
const bothSides = (card: CardText): string => `${question(card)}\n${wording(card.back)}`;

/** The earlier card that each new one continues. Whole matches go first, since two cards may ask the same question. */
function pairWithEarlier(fresh: CardText[], earlier: Flashcard[]): Map<CardText, Flashcard> {
  const pairs = new Map<CardText, Flashcard>();
  for (const keyOf of [bothSides, question]) {
    const taken = new Set(pairs.values());
    const free = new Map(
      earlier.filter((card) => !taken.has(card)).map((card) => [keyOf(card.original ?? card), card]),
    );
    for (const card of fresh.filter((card) => !pairs.has(card))) {
      const match = free.get(keyOf(card));
      if (match) pairs.set(card, match);
      free.delete(keyOf(card));
    }
  }
  return pairs;
}

/**
 * Puts a result’s cards in place of the note’s earlier generated ones, keeping the history of those that stay.
 * What the user wrote or edited is never removed or reworded.
 */
export async function replaceGeneratedCards(
  tx: Db,
  noteId: string,
  cards: JobResult['flashcards'],
  now: Date,
): Promise<void> {
  const earlier = (await listCards(tx, noteId)).filter(({ generated }) => generated);
  const fresh = uniqBy(cards, bothSides).filter(({ front, back }) => front.trim() && back.trim());
  const pairs = pairWithEarlier(fresh, earlier);

  for (const card of fresh) {
    const { front, back, citation = null } = card;
    const match = pairs.get(card);
    if (match) await changeCard(tx, match.id, match.original ? { citation } : { front, back, citation });
    else await insertCard(tx, { noteId, front, back, citation, generated: true }, now);
  }

  const staying = new Set(pairs.values());
  for (const card of earlier) {
    if (!staying.has(card) && !card.original) await deleteCard(tx, card.id);
  }
}
