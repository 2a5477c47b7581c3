import { type Block, type NoteDocument, SHARE_PARTS } from './noteDocument';

export function blockAsText(block: Block): string {
  switch (block.kind) {
    case 'paragraph':
      return block.time ? `[${block.time}] ${block.text}` : block.text;
    case 'list':
      return block.items.map((item) => `• ${item}`).join('\n');
    case 'entry':
    case 'photo':
      return `${block.term}\n${block.text}`.trimEnd();
    case 'aside':
      return `(${block.text})`;
  }
}

export const asPlainText = ({ title, byline, sections }: NoteDocument): string =>
  [
    [title, ...byline].join('\n'),
    ...sections.map(
      ({ part, blocks }) => `${SHARE_PARTS[part].toUpperCase()}\n${blocks.map(blockAsText).join('\n\n')}`,
    ),
  ].join('\n\n');
