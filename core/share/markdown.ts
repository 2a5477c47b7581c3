import { type Block, type NoteDocument, SHARE_PARTS } from './noteDocument';

/** What CommonMark and its usual extensions (tables, math, highlights, comments) read as markup. */
const INLINE_MARKUP = /[\\`*_[\]<>#|~$^=]|&(?=\S)|%(?=%)/g;
const LIST_MARKER = /^(\d+(?=[.)](?:\s|$))|(?=[-+]))/;

const escapeLine = (line: string): string =>
  line.trim().replace(INLINE_MARKUP, '\\$&').replace(LIST_MARKER, '$1\\');

const oneLine = (text: string): string => escapeLine(text.replace(/\s+/g, ' '));

/** Two spaces at a line's end keep its break. */
const lines = (text: string, indent = ''): string =>
  text
    .trim()
    .split(/\r\n?|\n/)
    .map(escapeLine)
    .join(`  \n${indent}`);

function blockAsMarkdown(block: Block): string {
  switch (block.kind) {
    case 'paragraph':
      return (block.time ? `**${block.time}** ` : '') + lines(block.text);
    case 'list':
      return block.items.map((item) => `- ${lines(item, '  ')}`).join('\n');
    case 'entry':
    case 'photo':
      return `**${oneLine(block.term)}**  \n${lines(block.text)}`.trimEnd();
    case 'aside':
      return `*${oneLine(block.text)}*`;
  }
}

export const asMarkdown = ({ title, byline, sections }: NoteDocument): string =>
  [
    `# ${oneLine(title)}`,
    lines(byline.join('\n')),
    ...sections.flatMap(({ part, blocks }) => [`## ${SHARE_PARTS[part]}`, ...blocks.map(blockAsMarkdown)]),
  ].join('\n\n') + '\n';
