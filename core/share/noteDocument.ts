export const SHARE_PARTS = {
  summary: 'Summary',
  takeaways: 'Key takeaways',
  scripture: 'Scripture',
  insights: 'Insights',
  prompts: 'Reflection',
  prayer: 'Prayer',
  userText: 'My notes',
  photos: 'Photos',
  cards: 'Flashcards',
  transcript: 'Transcript',
} as const;

export type SharePart = keyof typeof SHARE_PARTS;

export type Block =
  | { kind: 'paragraph'; text: string; time?: string }
  | { kind: 'list'; items: string[] }
  /** A passage under its reference, or an answer under its question. */
  | { kind: 'entry'; term: string; text: string }
  /** A remark of the app's own, such as the AI disclaimer. */
  | { kind: 'aside'; text: string }
  /** Formats that cannot hold the picture give its label and the words read from it. */
  | { kind: 'photo'; uri: string; term: string; text: string };

export interface DocumentSection {
  part: SharePart;
  blocks: Block[];
}

/** A note laid out for other people, before it takes a format. All of its strings are plain text. */
export interface NoteDocument {
  title: string;
  /** Lines under the title: who, when and from where. */
  byline: string[];
  sections: DocumentSection[];
}

/** What is private, and what is long, goes out only when chosen. */
export const isSharedByDefault = (part: SharePart): boolean =>
  !['userText', 'photos', 'cards', 'transcript'].includes(part);

export const withParts = (document: NoteDocument, isChosen: (part: SharePart) => boolean): NoteDocument => ({
  ...document,
  sections: document.sections.filter(({ part }) => isChosen(part)),
});

const PREVIEWED_PARAGRAPHS = 3;

/** For a preview: all of it but the rest of a long transcript. */
export const abridged = (document: NoteDocument): NoteDocument => ({
  ...document,
  sections: document.sections.map(({ part, blocks }) => {
    const rest: Block = { kind: 'aside', text: 'The preview stops here. The whole transcript is shared.' };
    const isLong = part === 'transcript' && blocks.length > PREVIEWED_PARAGRAPHS;
    return { part, blocks: isLong ? [...blocks.slice(0, PREVIEWED_PARAGRAPHS), rest] : blocks };
  }),
});
