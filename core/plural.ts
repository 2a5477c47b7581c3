/** "1,200". Formatting by locale is slow, above all on Android, so a short number goes without. */
export const formatCount = (count: number): string =>
  count < 1000 ? String(count) : count.toLocaleString('en-US');

/** "1 card", "1,200 cards". */
export const plural = (count: number, noun: string, nouns = `${noun}s`): string =>
  `${formatCount(count)} ${count === 1 ? noun : nouns}`;
