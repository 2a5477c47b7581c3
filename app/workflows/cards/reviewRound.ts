import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CardResult } from '../../../core/cards/card';
import { progressAfter } from '../../../core/cards/schedule';
import { findCard, listCards, listDueCards, saveCardProgress } from '../../db/cards';
import type { Flashcard } from '../../db/schema';
import type { Context } from '../context';

/** Short enough to finish in a spare minute or two, however much is waiting. */
const ROUND_SIZE = 20;

/** All of a note's cards, the cards made from verses (null), or whatever is due (no id). */
export interface Deck {
  noteId?: string | null;
}

export interface Answer {
  result: CardResult;
  /** The card as it was, for undo. */
  before: Flashcard;
}

interface RoundState {
  answers: Answer[];
  /** The card whose back has been seen. Only that card can be answered, so a double tap counts once. */
  revealedId: string | null;
}

/** One pass through some cards. Each answer is saved as it is given. */
export interface ReviewRound {
  cards: Flashcard[];
  store: StoreApi<RoundState>;
  reveal(cardId: string): void;
  answer(result: CardResult): Promise<void>;
  undo(): Promise<void>;
}

export async function dealCards(
  { library, clock }: Pick<Context, 'library' | 'clock'>,
  { noteId }: Deck,
): Promise<Flashcard[]> {
  if (noteId === undefined) return listDueCards(library.db, clock.now(), ROUND_SIZE);
  const cards = sortBy(await listCards(library.db, noteId), ['dueAt']);
  return noteId === null ? cards.slice(0, ROUND_SIZE) : cards;
}

export function createReviewRound(
  { library, clock, device }: Pick<Context, 'library' | 'clock' | 'device'>,
  cards: Flashcard[],
): ReviewRound {
  const store = createStore<RoundState>(() => ({ answers: [], revealedId: null }));
  const queue = new Mutex();

  return {
    cards,
    store,
    reveal: (cardId) => store.setState({ revealedId: cardId }),
    answer: (result) =>
      queue.runExclusive(async () => {
        const { answers, revealedId } = store.getState();
        const before = revealedId && (await findCard(library.db, revealedId));
        if (!before) return;
        await saveCardProgress(library.db, before.id, progressAfter(before, result, clock.now()));
        store.setState({ answers: [...answers, { result, before }], revealedId: null });
        device.haptic('tap');
      }),
    undo: () =>
      queue.runExclusive(async () => {
        const { answers } = store.getState();
        const last = answers.at(-1);
        if (!last) return;
        await saveCardProgress(library.db, last.before.id, last.before);
        store.setState({ answers: answers.slice(0, -1), revealedId: last.before.id });
      }),
  };
}
