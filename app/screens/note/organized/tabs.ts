import type { AiResult } from '../../../db/schema';

const TABS = ['Summary', 'Transcript', 'Scripture', 'Insights', 'Reflect', 'Flashcards'] as const;

export type NoteTab = (typeof TABS)[number];

/** The tabs that have something in them. */
export function tabsOf(result: AiResult | null, hasCards: boolean): NoteTab[] {
  const content: Record<NoteTab, unknown> = {
    Summary: result?.summary || result?.takeaways.length,
    Transcript: result?.transcript.length,
    Scripture: result?.references.length,
    Insights: result?.insights.length,
    Reflect: result?.prayer || result?.prompts.length,
    Flashcards: hasCards,
  };
  return TABS.filter((tab) => content[tab]);
}
