import { useStore } from 'zustand';
import type { CardResult } from '../../../core/cards/card';
import { listCardsById } from '../../db/cards';
import type { Flashcard } from '../../db/schema';
import { useLibraryQuery } from '../../store/queries';
import { type Action, useAction } from '../../store/useAction';
import type { Answer, ReviewRound } from '../../workflows/cards/reviewRound';

interface Review {
  answers: Answer[];
  /** The card in view comes first. */
  remaining: Flashcard[];
  missed: Flashcard[];
  revealedId: string | null;
  answer: Action<[CardResult]>;
  undo: Action<[]>;
}

/** The cards are read again as they change, so an edit or a deletion shows in the middle of a round. */
export function useReview(round: ReviewRound): Review {
  const { answers, revealedId } = useStore(round.store);
  const ids = round.cards.map(({ id }) => id);
  const cards =
    useLibraryQuery(['roundCards', ids], (db) => listCardsById(db, ids), { gcTime: 0 }).data ?? round.cards;
  const results = new Map(answers.map(({ before, result }) => [before.id, result]));

  return {
    answers,
    revealedId,
    remaining: cards.filter(({ id }) => !results.has(id)),
    missed: cards.filter(({ id }) => results.get(id) === 'again'),
    answer: useAction(round.answer),
    undo: useAction(round.undo),
  };
}
