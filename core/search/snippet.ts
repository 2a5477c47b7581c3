/** What FTS5's `snippet` and `highlight` put around a match: control characters, which nobody types. */
export const MATCH_START = '\u0002';
export const MATCH_END = '\u0003';

export interface SnippetPart {
  text: string;
  matched: boolean;
}

export function snippetParts(snippet: string): SnippetPart[] {
  const [lead = '', ...matches] = snippet.split(MATCH_START);
  const parts = matches.flatMap((stretch) =>
    stretch.split(MATCH_END).map((text, position) => ({ text, matched: position === 0 })),
  );
  return [{ text: lead, matched: false }, ...parts].filter(({ text }) => text !== '');
}

const MARKED = new RegExp(`${MATCH_START}[^${MATCH_END}]*`, 'g');

/** How many different words are marked. */
export const matchedWordCount = (snippet: string): number =>
  new Set(snippet.match(MARKED)?.join('').toLowerCase().match(/\w+/g)).size;
