import { eq } from 'drizzle-orm';
import { maxBy } from 'es-toolkit/array';
import { FROM_BACKUP, keepBoth, OR } from '../../../core/backup/keepBoth';
import { nameKey } from '../../../core/library/names';
import { REFLECTION_STEPS } from '../../../core/reflection/steps';
import { repaint } from '../../../core/scripture/highlights';
import { findSavedPassage, marksInChapter } from '../bibleMarks';
import type { Db } from '../db';
import {
  type Folder,
  folders,
  type Highlight,
  highlights,
  type ReflectionDay,
  reflectionDays,
  type SavedPassage,
  savedPassages,
  type VerseNote,
  verseNotes,
} from '../schema';
import { mergeCards } from './mergeCards';
import type { LibraryRecord } from './records';

/** A folder of the same name, or the same folder since renamed, is one folder. New ones follow ours. */
async function mergeFolders(tx: Db, incoming: Folder[]): Promise<Map<string, string>> {
  const ours = await tx.select().from(folders);
  const offset = Math.max(-1, ...ours.map(({ sortOrder }) => sortOrder)) + 1;
  const ids = new Map<string, string>();
  for (const theirs of incoming) {
    const key = nameKey(theirs.name);
    const same = ours.find((folder) => folder.nameKey === key) ?? ours.find(({ id }) => id === theirs.id);
    if (!same)
      await tx.insert(folders).values({ ...theirs, nameKey: key, sortOrder: offset + theirs.sortOrder });
    ids.set(theirs.id, (same ?? theirs).id);
  }
  return ids;
}

/** A verse has one color, so theirs covers only the verses that have none. */
async function mergeHighlight(tx: Db, theirs: Highlight): Promise<void> {
  let pieces: (Omit<Highlight, 'id'> & { id?: string })[] = [theirs];
  for (const ours of (await marksInChapter(tx, theirs.ref.book, theirs.ref.chapter)).highlights) {
    const { removed, added } = repaint(pieces, { ...ours, color: null });
    pieces = [...pieces.filter((piece) => !removed.includes(piece)), ...added];
  }
  for (const piece of pieces) await tx.insert(highlights).values(piece).onConflictDoNothing();
}

async function mergeVerseNote(tx: Db, theirs: VerseNote): Promise<void> {
  const [ours = theirs] = await tx.select().from(verseNotes).where(eq(verseNotes.id, theirs.id));
  const set = {
    text: keepBoth(ours.text, theirs.text, FROM_BACKUP),
    updatedAt: Math.max(ours.updatedAt, theirs.updatedAt),
  };
  await tx.insert(verseNotes).values(ours).onConflictDoUpdate({ target: verseNotes.id, set });
}

async function mergeSavedPassage(tx: Db, theirs: SavedPassage): Promise<void> {
  const ours = (await findSavedPassage(tx, theirs.ref)) ?? theirs;
  const set = { label: keepBoth(ours.label, theirs.label, OR) };
  await tx.insert(savedPassages).values(ours).onConflictDoUpdate({ target: savedPassages.id, set });
}

const progressOf = (day: ReflectionDay): number =>
  day.completedAt === null ? REFLECTION_STEPS.indexOf(day.step) : REFLECTION_STEPS.length;

async function mergeDay(tx: Db, theirs: ReflectionDay): Promise<void> {
  const [ours = theirs] = await tx.select().from(reflectionDays).where(eq(reflectionDays.date, theirs.date));
  const set = {
    ...maxBy([ours, theirs], progressOf),
    journal: keepBoth(ours.journal, theirs.journal, FROM_BACKUP),
  };
  await tx.insert(reflectionDays).values(ours).onConflictDoUpdate({ target: reflectionDays.date, set });
}

/** Gives, for each of the backup's folders, the folder that its notes now belong in. */
export async function mergeLibraryRecord(tx: Db, record: LibraryRecord): Promise<Map<string, string>> {
  for (const row of record.highlights) await mergeHighlight(tx, row);
  for (const row of record.verseNotes) await mergeVerseNote(tx, row);
  for (const row of record.savedPassages) await mergeSavedPassage(tx, row);
  for (const row of record.reflectionDays) await mergeDay(tx, row);
  await mergeCards(tx, null, record.flashcards);
  return mergeFolders(tx, record.folders);
}
