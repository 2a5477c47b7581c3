import { entryProblem, formatRef, type PassageRef } from '../../../core/scripture/passageRef';
import { UserError } from '../../../core/userError';
import { readPassageText } from '../../db/bible';
import { hasVerseCard, insertCard } from '../../db/cards';
import type { Context } from '../context';

/** The reference on the front and its words on the back, in the translation that the user reads. Says what it did. */
export async function addCardForVerse(
  context: Pick<Context, 'library' | 'bundled' | 'preferences' | 'notices' | 'clock'>,
  passage: PassageRef,
): Promise<void> {
  const { library, bundled, preferences, notices, clock } = context;
  const problem = entryProblem(passage);
  if (problem) throw new UserError(problem.message);

  const name = formatRef(passage);
  const { text, translation } = await readPassageText(
    bundled,
    preferences.store.getState().translation,
    passage,
  );
  const card = { verseRef: passage, front: `${name} (${translation})`, back: text };
  const added = await library.transaction(async (tx) => {
    if (await hasVerseCard(tx, card.front)) return false;
    await insertCard(tx, card, clock.now());
    return true;
  });
  notices.show(
    added ? `Flashcard made for ${name}. Review it from Home.` : `${name} already has a flashcard.`,
  );
}
