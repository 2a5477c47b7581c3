import { escape } from 'es-toolkit/string';
import { type Block, type NoteDocument, SHARE_PARTS } from './noteDocument';
import { PAGE_STYLE } from './pageStyle';

/** The page can run nothing and fetch nothing. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

const aside = (text: string): string => `<p class="aside">${escape(text)}</p>`;

function blockAsHtml(block: Block, pictures: Map<string, string>): string {
  if (block.kind === 'photo' && pictures.has(block.uri)) {
    return `<img src="${pictures.get(block.uri)}" alt="${escape(block.text || block.term)}">`;
  }
  switch (block.kind) {
    case 'paragraph':
      return block.time
        ? `<p class="timed"><time>${block.time}</time>${escape(block.text)}</p>`
        : `<p dir="auto">${escape(block.text)}</p>`;
    case 'list':
      return `<ul>${block.items.map((item) => `<li>${escape(item)}</li>`).join('')}</ul>`;
    case 'entry':
    case 'photo':
      return `<dl><dt>${escape(block.term)}</dt>${block.text && `<dd>${escape(block.text)}</dd>`}</dl>`;
    case 'aside':
      return aside(block.text);
  }
}

/** One self-contained page. `pictures` holds each photo as a data URL, by its `uri`. */
export function asHtml({ title, byline, sections }: NoteDocument, pictures: Map<string, string>): string {
  const body = sections.flatMap(({ part, blocks }) => [
    `<h2>${SHARE_PARTS[part]}</h2>`,
    ...blocks.map((block) => blockAsHtml(block, pictures)),
  ]);
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${escape(title)}</title>
<style>${PAGE_STYLE}</style>
</head>
<body>
<header><h1>${escape(title)}</h1>${byline.map(aside).join('')}</header>
${body.join('\n')}
<footer>Made with Sundayleaf</footer>
</body>
</html>`;
}
