/** A writer with no language model. Whatever it says is taken from the source or the bundled Bible, or counted in them. */
import { capitalize, clamp, maxBy, sortBy, uniqBy, upperFirst } from 'es-toolkit';
import { bookName, chapterCount, lastVerse, testamentOf } from '../../../../core/scripture/books';
import { formatRef, type PassageRef, refsOverlap } from '../../../../core/scripture/passageRef';
import { soundsLikeCrisis } from '../../../../functions/src/checks/crisis';
import { countWords, sentencesOf, tidySpaces } from '../../../../functions/src/checks/words';
import { type Draft, EMPTY_DRAFT } from '../../../../functions/src/models/draft';
import type { WritingTask } from '../../../../functions/src/models/models';
import { versesAbout } from './bible';
import { bestThroughout, refrainsOf, scoreSentences, type Sentence, stemCounts } from './ranking';
import { termsOf } from './terms';

const WORDS_PER_POINT = 40;
const OPENS_A_PRAYER =
  /^(O |Dear |Our |Heavenly |Gracious |Almighty )*(Father|Lord|God)( God| Jesus)?, (we|I|thank|help|teach|give|forgive|make)\b/i;
const HEADING = /^(.{3,60}?)\.?\n/;
const SMALL_WORD = /^(a|an|and|by|for|in|of|on|the|to)$/;
const TOO_EASY = /^(god|lord|jesus|christ)$/i;

const list = new Intl.ListFormat('en-US');
const quoted = (text: string): string => `“${text.replace(/^["“]|["”]$/g, '')}”`;
const titleCase = (text: string): string =>
  upperFirst(text.toLowerCase().replace(/\S+/g, (word) => (SMALL_WORD.test(word) ? word : capitalize(word))));
const distinctWords = (text: string): string[] =>
  uniqBy(termsOf(text), ({ stem }) => stem).map(({ word }) => word);

/** With an ellipsis for what is left out, lest distant sentences read as one thought. */
const joined = (sentences: Sentence[]): string =>
  sentences
    .map(({ text, place }, index) =>
      index > 0 && place > sentences[index - 1]!.place + 1 ? `… ${text}` : text,
    )
    .join(' ');

/** Each card blanks the word of its sentence that matters most in the whole, and no two have one answer. */
function clozeCards(sentences: Sentence[], counts: Map<string, number>): Draft['flashcards'] {
  const answered = new Set<string>();
  return sentences.flatMap(({ text }) => {
    const within = stemCounts(text);
    const candidates = termsOf(text).filter(
      ({ word, stem }) => within.get(stem) === 1 && !answered.has(stem) && !TOO_EASY.test(word),
    );
    const answer = maxBy(
      candidates,
      ({ word, stem }) => Math.log(1 + counts.get(stem)!) * Math.min(word.length, 8),
    );
    if (!answer) return [];
    answered.add(answer.stem);
    const blanked = text.replace(new RegExp(`(?<!\\p{L})${answer.word}(?![\\p{L}'’])`, 'u'), '_____');
    return { quote: text, front: `Fill in the blank: ${quoted(blanked)}`, back: answer.word };
  });
}

/** The source's own questions to its hearer, or else one about its chief sentence. */
function promptsFrom(sentences: Sentence[], chief: Sentence | undefined): string[] {
  const questions = sentences.filter(
    ({ text, stems }) => /^[^"“”]*\b(you|your|we|our)\b[^"“”]*\?$/i.test(text) && stems.length >= 2,
  );
  if (questions.length > 0) return bestThroughout(questions, 3).map(({ text }) => text);
  return chief ? [`${quoted(chief.text)} Where does this meet your life this week?`] : [];
}

/** The last prayer that the source itself prays, if it has one. */
function prayerIn(sentences: Sentence[]): string {
  const start = sentences.findLastIndex(({ text }) => OPENS_A_PRAYER.test(text));
  const prayer = start < 0 ? [] : sentences.slice(start, start + 6);
  return joined(prayer.slice(0, prayer.findIndex(({ text }) => /\bamen\b/i.test(text)) + 1 || 1));
}

function notesOn(text: string): Draft {
  const texts = sentencesOf(text);
  const heading = HEADING.exec(text)?.[1];
  const sentences = scoreSentences(texts).slice(sentencesOf(heading ?? '').length);
  const points = (most: number): number => clamp(Math.ceil(countWords(text) / WORDS_PER_POINT), 1, most);

  const strongest = sortBy(bestThroughout(sentences, points(12)), [({ score }) => -score]);
  const summary = sortBy(strongest.slice(0, points(4)), ['place']);
  const others = bestThroughout(sentences, points(6), summary);
  const takeaways = others.length > 0 ? others : summary;
  const refrains = refrainsOf(texts).slice(0, 3);
  const counted = refrains.map(({ phrase, count }) => `${quoted(phrase)} (${count} times)`);

  return {
    ...EMPTY_DRAFT,
    title: titleCase(heading ?? refrains[0]?.phrase ?? ''),
    summary: joined(summary),
    takeaways: takeaways.map((sentence) => ({ quote: sentence.text, text: sentence.text })),
    insights: counted.length > 0 ? [`It keeps returning to ${list.format(counted)}.`] : [],
    prompts: promptsFrom(sentences, strongest[0]),
    prayer: prayerIn(sentences),
    flashcards: clozeCards(sortBy([...summary, ...others], ['place']), stemCounts(text)),
  };
}

function studyOf(ref: PassageRef, text: string): Draft {
  const { book, chapter } = ref;
  const notes = notesOn(tidySpaces(text));
  const setting =
    `${formatRef(ref)} is in the ${capitalize(testamentOf(book))} Testament, in chapter ${chapter} of ${chapterCount(book)} ` +
    `in ${bookName(book)}. That chapter has ${lastVerse(book, chapter)} verses.`;
  const related = versesAbout(distinctWords(text), 60).filter((verse) => !refsOverlap(verse.ref, ref));
  return {
    ...notes,
    title: '',
    insights: [setting, ...notes.insights],
    references: related.slice(0, 3).map((verse) => verse.ref),
  };
}

function answerTo(question: string): Draft {
  // Verses that merely share a word such as "die" could do harm.
  if (soundsLikeCrisis(question)) return EMPTY_DRAFT;

  const words = distinctWords(question);
  const verses = versesAbout(words, 5);
  const finding =
    verses.length > 0
      ? `The closest to your question’s words are ${list.format(verses.map(({ ref }) => formatRef(ref)))}.`
      : 'None uses the words of your question, so try other words.';
  return {
    ...EMPTY_DRAFT,
    summary: `This server has no language model, so it looks up verses instead of answering. ${finding}`,
    takeaways: verses
      .slice(0, 3)
      .map(({ ref, text }) => ({ quote: '', text: `${text} (${formatRef(ref)}, WEB)` })),
    references: verses.map(({ ref }) => ref),
    flashcards: verses.slice(0, 3).map(({ ref, text }) => ({
      quote: '',
      front: `Where is this written? ${quoted(text)}`,
      back: formatRef(ref),
    })),
  };
}

export function extract(task: WritingTask): Draft {
  if (task.kind === 'passage') return studyOf(task.ref, task.text);
  return task.kind === 'question' ? answerTo(task.text) : notesOn(task.text);
}
