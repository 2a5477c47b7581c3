export interface SearchTerm {
  /** In lower case. There are several in a quoted phrase, in "God’s" and in "long-suffering". */
  words: string[];
  quoted: boolean;
  /** The text ends in this term's last word, so there may be more letters to come. */
  unfinished: boolean;
}

const MAX_CHARACTERS = 400;
const MAX_TERMS = 32;

const QUOTED_OR_BARE =
  /["“”„«»][^"“”„«»]*["“”„«»]?|[\p{L}\p{M}\p{N}]+(?:['‘’`\-‐‑][\p{L}\p{M}\p{N}]+|[:.]\d+)*/gu;
const OPENS_QUOTE = /^["“”„«»]/;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Unicode counts this apostrophe, which some keyboards type, as a letter. */
const LETTER_APOSTROPHE = /ʼ/g;

/** What was typed in a search box, with all but its words and double quotes dropped. */
export function parseSearchTerms(typed: string): SearchTerm[] {
  const text = typed.trimStart().slice(0, MAX_CHARACTERS).toLowerCase().replace(LETTER_APOSTROPHE, '’');
  const terms: SearchTerm[] = [];
  // Not `matchAll`, which compiles a copy of the pattern at each call.
  const pieces = text.match(QUOTED_OR_BARE) ?? [];
  pieces.forEach((piece, position) => {
    const words = piece.match(WORD);
    if (!words) return;
    const unfinished = position === pieces.length - 1 && text.endsWith(words.at(-1)!);
    terms.push({ words, quoted: OPENS_QUOTE.test(piece), unfinished });
  });
  return terms.slice(0, MAX_TERMS);
}
