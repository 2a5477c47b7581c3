import { compact } from 'es-toolkit/array';
import { formatAudioTime } from '../audioTime';
import { AI_DISCLAIMER, type TranscriptSegment } from '../jobs/result';
import { type Block, type DocumentSection, SHARE_PARTS, type SharePart } from './noteDocument';

/** A transcript's short segments run together until a sentence ends past this length. */
const PARAGRAPH_CHARACTERS = 450;

export interface NoteContents {
  userText: string;
  result: {
    summary: string | null;
    takeaways: string[];
    insights: string[];
    prompts: string[];
    prayer: string | null;
    transcript: TranscriptSegment[];
    hasTimestamps: boolean;
  } | null;
  passages: { term: string; text: string; generated: boolean }[];
  photos: { imageUri: string; text: string | null }[];
  cards: { front: string; back: string; generated: boolean }[];
}

const paragraphs = (text?: string | null): Block[] =>
  compact((text ?? '').split(/\n\s*\n/).map((paragraph) => paragraph.trim())).map((paragraph) => ({
    kind: 'paragraph',
    text: paragraph,
  }));

const list = (items: string[] = []): Block[] => (items.length > 0 ? [{ kind: 'list', items }] : []);

const disclaimed = (blocks: Block[], generated = true): Block[] =>
  generated && blocks.length > 0 ? [{ kind: 'aside', text: AI_DISCLAIMER }, ...blocks] : blocks;

const isFull = (text: string): boolean =>
  text.length > PARAGRAPH_CHARACTERS * (/[.!?]["”]?$/.test(text) ? 1 : 2);

function transcriptBlocks(result: NoteContents['result']): Block[] {
  const blocks: Extract<Block, { kind: 'paragraph' }>[] = [];
  for (const { text, startSec = 0 } of result?.transcript ?? []) {
    const open = blocks.at(-1);
    const time = result?.hasTimestamps ? formatAudioTime(startSec) : undefined;
    if (open && !isFull(open.text)) open.text += ` ${text.trim()}`;
    else blocks.push({ kind: 'paragraph', text: text.trim(), time });
  }
  return blocks;
}

/** Each part that the note has, with the disclaimer at the head of those that AI wrote. */
export function noteSections({ userText, result, passages, photos, cards }: NoteContents): DocumentSection[] {
  const blocks: Record<SharePart, Block[]> = {
    summary: disclaimed(paragraphs(result?.summary)),
    takeaways: disclaimed(list(result?.takeaways)),
    scripture: disclaimed(
      passages.map(({ term, text }) => ({ kind: 'entry', term, text })),
      passages.some(({ generated }) => generated),
    ),
    insights: disclaimed(list(result?.insights)),
    prompts: disclaimed(list(result?.prompts)),
    prayer: disclaimed(paragraphs(result?.prayer)),
    userText: paragraphs(userText),
    photos: photos.map(({ imageUri, text }, position) => ({
      kind: 'photo',
      uri: imageUri,
      term: `Photo ${position + 1}`,
      text: text ?? '',
    })),
    cards: disclaimed(
      cards.map(({ front, back }) => ({ kind: 'entry', term: front, text: back })),
      cards.some(({ generated }) => generated),
    ),
    transcript: disclaimed(transcriptBlocks(result)),
  };
  return (Object.keys(SHARE_PARTS) as SharePart[])
    .map((part) => ({ part, blocks: blocks[part] }))
    .filter((section) => section.blocks.length > 0);
}
