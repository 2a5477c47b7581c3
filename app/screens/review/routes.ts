import type { Deck } from '../../workflows/cards/reviewRound';
import type { ScreenTable } from '../common/routes';
import { CardEditorScreen } from './cardEditorScreen';
import { ReviewScreen } from './reviewScreen';
import { VerseCardsScreen } from './verseCardsScreen';

export type ReviewRoutes = {
  Review: Deck | undefined;
  CardEditor: { noteId: string } | { cardId: string };
  VerseCards: undefined;
};

export const reviewScreens: ScreenTable<ReviewRoutes> = {
  Review: () => ReviewScreen,
  CardEditor: () => CardEditorScreen,
  VerseCards: () => VerseCardsScreen,
};
