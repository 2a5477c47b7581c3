const NOT_A_LETTER = /[^\p{L}\p{N}]+/gu;

/** A stop ends a sentence unless it follows an initial or a title, or comes before a small letter or a digit. */
const SENTENCE_END =
  /(?<=[.!?]["”’)]{0,2})(?<!\b(?:[A-HJ-Z]|Mrs?|Ms|Dr|St|Rev)\.)\s+(?=["“‘(]?\p{Lu})|(?<=[。！？])|\n/u;

/** What is left to compare when case, spacing and punctuation are set aside. */
export const lettersOf = (text: string): string =>
  text.normalize('NFKD').toLowerCase().replace(NOT_A_LETTER, '').replaceAll('ς', 'σ');

/** In scripts written without spaces, each character counts. */
export const countWords = (text: string): number =>
  text.match(/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu)
    ?.length ?? 0;

export const tidySpaces = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const linesOf = (text: string): string[] => text.split('\n').map(tidySpaces).filter(Boolean);

export const sentencesOf = (text: string): string[] =>
  text.split(SENTENCE_END).map(tidySpaces).filter(Boolean);
