const GIFTS = ['mercy', 'patience', 'courage', 'rest', 'wisdom', 'comfort', 'freedom'];

/** As many different sentences of 14 words as asked for. */
export const sermonSentences = (count) =>
  Array.from(
    { length: count },
    (_, index) =>
      `On the ${index + 1}th morning the Shepherd gave his tired people ${GIFTS[index % GIFTS.length]} once more, freely.`,
  );
