import { once } from 'es-toolkit/function';
import type { JobResult } from '../../../core/jobs/result';
import { isQuotedFrom, markUnverified, quotationsIn, recites, wording } from '../../../core/notes/quotations';
import { findReferences } from '../../../core/scripture/findReferences';
import type { PassageRef } from '../../../core/scripture/passageRef';
import { otherTranslation } from '../../../core/scripture/translations';
import { readPassageText } from '../../db/bible';
import type { JobRequest } from '../../db/schema';
import type { Context } from '../context';
import { textOf } from './outgoing';

type Bible = Pick<Context, 'bundled' | 'preferences'>;
type Card = JobResult['flashcards'][number];

const passagesIn = (text: string): PassageRef[] => findReferences(text).map(({ ref }) => ref);

/** Each passage in each translation, the user's own first. */
function readEach({ bundled, preferences }: Bible, refs: PassageRef[]): Promise<string[]> {
  const own = preferences.store.getState().translation;
  return Promise.all(
    [own, otherTranslation(own)].flatMap((translation) =>
      refs.map(async (ref) => (await readPassageText(bundled, translation, ref)).text),
    ),
  );
}

/** A card is learned by heart, so one that recites the passage it asks for gets the Bible's own words. */
async function trueAnswer(bible: Bible, { front, back }: Card): Promise<string> {
  const texts = await readEach(bible, passagesIn(front).slice(0, 1));
  const misquotes = texts.some((text) => recites(back, text)) && !isQuotedFrom(texts.map(wording), back);
  return misquotes ? texts[0]! : back;
}

/**
 * Keeps a model's memory from passing for Scripture. A quotation is marked unless it is in the source, or in a
 * passage named beside it; where none is named, any of the note's will do. The server has no Bible to check against.
 */
export async function checkQuotations(
  bible: Bible,
  result: JobResult,
  request: JobRequest,
): Promise<JobResult> {
  const source = once(() =>
    wording([textOf(request), ...result.transcript.map(({ text }) => text)].join(' ')),
  );

  async function checked(text: string, setting = text): Promise<string> {
    const quotations = quotationsIn(text);
    if (quotations.length === 0) return text;
    const named = passagesIn(setting);
    // People ask about sayings that are not in the Bible, so a question cannot vouch for a passage's words.
    const vouching = request.kind === 'question' && named.length > 0 ? [] : [source()];
    const strays = quotations.filter((quotation) => !isQuotedFrom(vouching, quotation));
    if (strays.length === 0) return text;
    const passages = (await readEach(bible, named.length > 0 ? named : result.references)).map(wording);
    return markUnverified(
      text,
      strays.filter((quotation) => !isQuotedFrom(passages, quotation)),
    );
  }

  async function checkedCard(card: Card): Promise<Card> {
    const both = `${card.front}\n\n${card.back}`;
    const back = await checked(await trueAnswer(bible, card), both);
    return { ...card, front: await checked(card.front, both), back };
  }

  const eachChecked = (texts: string[]): Promise<string[]> => Promise.all(texts.map((text) => checked(text)));
  return {
    ...result,
    summary: result.summary && (await checked(result.summary)),
    takeaways: await eachChecked(result.takeaways),
    insights: await eachChecked(result.insights),
    prompts: await eachChecked(result.prompts),
    prayer: result.prayer && (await checked(result.prayer)),
    flashcards: await Promise.all(result.flashcards.map(checkedCard)),
  };
}
