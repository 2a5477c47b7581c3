/** Inside quotes FTS5 sees no operators, and the words of a term hold no quote. */
export const ftsPhrase = (words: string[]): string => `"${words.join(' ')}"`;

export const ftsAny = (expressions: string[]): string => `(${expressions.join(' OR ')})`;

export const ftsAll = (expressions: string[]): string => `(${expressions.join(' AND ')})`;
