export const CARD_RESULTS = ['again', 'good'] as const;

export type CardResult = (typeof CARD_RESULTS)[number];

export interface CardText {
  front: string;
  back: string;
}

/** All that an answer changes on a card. */
export interface CardProgress {
  lastResult: CardResult | null;
  reviewCount: number;
  reviewedAt: number | null;
  dueAt: number;
  stability: number;
  difficulty: number;
}
