import { countBy, maxBy, range, sumBy, uniq } from 'es-toolkit';
import { isTelling, termsOf, wordsOf } from './terms';

export interface Sentence {
  text: string;
  place: number;
  stems: string[];
  score: number;
}

/** What makes a sentence better or worse to read on its own. */
const TRAITS: [RegExp, number][] = [
  [/\?/, 0.2],
  [/^(he|she|they|it|this|that|these|those|his|her|their|then|there|which|or|nor)\b/i, 0.6],
  [/\b(she|her|they|them|their)\b/, 0.7],
  [/^(and|but|so|for|now|yet|yea|well|because|ah|oh?)\b/i, 0.8],
  [/^\P{Lu}|[^.!?"”’]$/u, 0.5],
  [/\b(I|me|my|said|asked|replied|told)\b/, 0.6],
  [/["“”()]/, 0.7],
  [/\b(is|are|must|means|cannot|never|only|always)\b/, 1.25],
];

/** A preacher names the theme at the start. */
const OPENING_SENTENCES = 3;

const IDEAL_WORDS = { fewest: 8, most: 32 };

/** Sentences that share more of their terms than this say the same thing. */
const MOST_OVERLAP = 0.5;

export const stemCounts = (text: string): Map<string, number> =>
  termsOf(text).reduce((counts, { stem }) => counts.set(stem, (counts.get(stem) ?? 0) + 1), new Map());

/** Scores each sentence by how much of the whole text's vocabulary it carries, and how well it stands alone. */
export function scoreSentences(texts: string[]): Sentence[] {
  const counts = stemCounts(texts.join(' '));
  const announced = stemCounts(texts.slice(0, OPENING_SENTENCES).join(' '));
  const weightOf = (stem: string): number => Math.sqrt(counts.get(stem)!) * (announced.has(stem) ? 2 : 1);
  return texts.map((text, place) => {
    const stems = uniq(termsOf(text).map(({ stem }) => stem));
    const words = wordsOf(text).length;
    const weight = sumBy(stems, weightOf) / (words + 8);
    const fit = Math.min(1, words / IDEAL_WORDS.fewest, IDEAL_WORDS.most / words) ** 2;
    const score = TRAITS.reduce(
      (total, [trait, factor]) => (trait.test(text) ? total * factor : total),
      weight * fit,
    );
    return { text, place, stems, score };
  });
}

const overlap = (a: Sentence, b: Sentence): number =>
  a.stems.filter((stem) => b.stems.includes(stem)).length / Math.min(a.stems.length, b.stems.length);

/** The best sentence from each of `count` equal stretches, leaving out any that repeats one already used. */
export function bestThroughout(sentences: Sentence[], count: number, used: Sentence[] = []): Sentence[] {
  const chosen: Sentence[] = [];
  const edge = (stretch: number): number => Math.round((stretch * sentences.length) / count);
  for (const stretch of range(count)) {
    const fresh = sentences
      .slice(edge(stretch), edge(stretch + 1))
      .filter(
        (each) =>
          each.score > 0 && [...used, ...chosen].every((other) => overlap(each, other) <= MOST_OVERLAP),
      );
    const best = maxBy(fresh, ({ score }) => score);
    if (best) chosen.push(best);
  }
  return chosen;
}

/** The phrases that the text keeps coming back to, most telling first, none sharing a term with another. */
export function refrainsOf(sentences: string[]): { phrase: string; count: number }[] {
  const phrases = sentences
    .flatMap((sentence) => sentence.split(/[,;:—]|--/).map(wordsOf))
    .flatMap((words) =>
      range(2, 6).flatMap((length) =>
        range(Math.max(0, words.length - length + 1)).map((at) => words.slice(at, at + length)),
      ),
    )
    .filter((words) => isTelling(words[0]!) && isTelling(words.at(-1)!))
    .map((words) => words.join(' '));

  const taken = new Set<string>();
  return Object.entries(countBy(phrases, String))
    .filter(([, count]) => count >= 3)
    .sort(([a, countA], [b, countB]) => countB * wordsOf(b).length - countA * wordsOf(a).length)
    .filter(([phrase]) => {
      const stems = termsOf(phrase).map(({ stem }) => stem);
      const isNew = !stems.some((stem) => taken.has(stem));
      if (isNew) stems.forEach((stem) => taken.add(stem));
      return isNew;
    })
    .map(([phrase, count]) => ({ phrase, count }));
}
