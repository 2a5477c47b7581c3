import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useServices } from '../../store/services';
import { createReviewRound, dealCards, type ReviewRound } from '../../workflows/cards/reviewRound';
import { PendingPage } from '../common/pendingPage';
import type { ScreenProps } from '../common/routes';
import { RoundPage } from './roundPage';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const services = useServices();
  // Not a library query, which would deal afresh after every answer.
  const first = useQuery({
    queryKey: ['firstRound', route.key],
    queryFn: async () => createReviewRound(services, await dealCards(services, route.params ?? {})),
    gcTime: 0,
  });
  const [later, setLater] = useState<ReviewRound>();
  const round = later ?? first.data;

  return round ? (
    <RoundPage round={round} onNextRound={(cards) => setLater(createReviewRound(services, cards))} />
  ) : (
    <PendingPage title="Flashcards" query={first} />
  );
}
