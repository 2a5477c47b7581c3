import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { type DueSummary, listCards, summarizeDue } from '../db/cards';
import type { Flashcard } from '../db/schema';
import { useLocalTime } from './localTime';
import { useLibraryQuery } from './queries';
import { useServices } from './services';

export function useDueSummary(): UseQueryResult<DueSummary> {
  const { clock } = useServices();
  return useLibraryQuery(['dueSummary', useLocalTime().today], (db) => summarizeDue(db, clock.now()), {
    placeholderData: keepPreviousData,
  });
}

/** A note's cards or, for null, those made from verses. */
export const useCards = (noteId: string | null): UseQueryResult<Flashcard[]> =>
  useLibraryQuery(['cards', noteId], (db) => listCards(db, noteId));
