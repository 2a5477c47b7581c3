import { range } from 'es-toolkit';
import type { Db } from '../../app/db/db';
import { addFolder } from '../../app/db/folders';
import type { Library } from '../../app/db/library';
import { aiResults, notes } from '../../app/db/schema';
import { indexStaleNotes } from '../../app/workflows/noteIndex/noteIndexer';
import { seededRandom } from '../../bench/measure';
import { formatRef } from '../../core/scripture/passageRef';
import { sermonWriter } from './generatedSermon';

const TEN_YEARS_MS = 3652 * 24 * 60 * 60 * 1000;
const FOLDERS = ['Sunday mornings', 'Evening services', 'Small group', 'Conferences'];
const SPEAKERS = ['Senior pastor', 'Associate pastor', 'Youth pastor', 'Chaplain', 'Guest speaker'];
const SERIES = ['Advent', 'Lent', 'The Parables', 'Songs for the Road', 'Letters to a Young Church', null];
const PINNED = 3;

interface Options {
  transcriptMinutes?: number;
  seed?: number;
  /** When the newest was made. */
  now?: Date;
  /** False leaves the search and Scripture indexes for the app to build. */
  indexed?: boolean;
}

/** Fills an empty library with processed sermons spread over ten years. Gives their ids, newest first. */
export async function generateNotes(
  library: Library,
  count: number,
  options: Options = {},
): Promise<string[]> {
  const { transcriptMinutes = 45, seed = 1, now = new Date(), indexed = true } = options;
  const { pick, sentences, preach } = sermonWriter(seededRandom(seed));

  async function addSermon(tx: Db, age: number, folderId: string | null): Promise<string> {
    const { transcript, references } = preach(transcriptMinutes);
    const createdAt = Math.round(now.getTime() - (age * TEN_YEARS_MS) / count);
    const typed = [formatRef(references[0]!), ...sentences(5)];
    const { id } = await tx
      .insert(notes)
      .values({
        title: sentences(1)[0]!
          .match(/[\w’]+/g)!
          .slice(0, 5)
          .join(' '),
        source: 'recording',
        status: 'ready',
        createdAt,
        updatedAt: createdAt,
        pinned: age % Math.ceil(count / PINNED) === 1,
        folderId,
        speaker: pick(SPEAKERS),
        series: pick(SERIES),
        durationSec: transcriptMinutes * 60,
        userText: typed.join('\n'),
        paragraphTimes: typed.map((_, line) => line * transcriptMinutes * 9),
      })
      .returning({ id: notes.id })
      .get();
    await tx.insert(aiResults).values({
      noteId: id,
      generatedAt: createdAt,
      hasTimestamps: true,
      summary: sentences(5).join(' '),
      takeaways: sentences(4),
      insights: sentences(3),
      prompts: sentences(3),
      prayer: sentences(3).join(' '),
      transcript,
      references,
    });
    return id;
  }

  const ids: string[] = [];
  await library.transaction(async (tx) => {
    const places: (string | null)[] = [null];
    for (const name of FOLDERS) places.push(await addFolder(tx, name));
    for (const age of range(count).reverse()) ids.push(await addSermon(tx, age, pick(places)));
  });
  if (indexed) await indexStaleNotes(library);
  return ids.reverse();
}
