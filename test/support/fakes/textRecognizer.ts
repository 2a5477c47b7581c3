const LETTER = 10;
const ROW = 30;

/** Text set in a fixed-width face, as a recognizer would report it. */
export const typeset = (text, { left = 0, top = 0 } = {}) =>
  text.split('\n').map((line, row) =>
    [...line.matchAll(/\S+/g)].map((word) => ({
      text: word[0],
      left: left + word.index * LETTER,
      right: left + (word.index + word[0].length) * LETTER,
      top: top + row * ROW,
      bottom: top + row * ROW + 20,
    })),
  );

/** Finds no text until `sees` says what every photo reads. */
export function fakeTextRecognizer() {
  const recognize = jest.fn(async () => []);
  return { recognize, sees: (text) => recognize.mockImplementation(async () => typeset(text)) };
}
