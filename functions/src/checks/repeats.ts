/** Preachers say a thing two or three times over ("Holy, holy, holy"). A stuck recognizer goes on. */
const FEWEST_IN_A_LOOP = 4;

/** Keeps one round of each run in which the same items, up to `longestRound` of them, come again and again. */
export function withoutLoops<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
  longestRound: number,
): Item[] {
  const keys = items.map(keyOf);

  function loopAt(start: number): { round: number; length: number } {
    for (let round = 1; round <= longestRound; round++) {
      let length = round;
      while (start + length < keys.length && keys[start + length] === keys[start + length - round]) length++;
      if (length >= round * FEWEST_IN_A_LOOP) return { round, length: length - (length % round) };
    }
    return { round: 1, length: 1 };
  }

  const kept: Item[] = [];
  for (let at = 0; at < items.length;) {
    const { round, length } = loopAt(at);
    kept.push(...items.slice(at, at + round));
    at += length;
  }
  return kept;
}
