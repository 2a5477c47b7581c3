import { between, type SQL } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { BookCode } from '../../core/scripture/books';
import { numberingRemark } from '../../core/scripture/numbering';
import { type PassageRef, wholeChapter } from '../../core/scripture/passageRef';
import { otherTranslation, type Translation, TRANSLATIONS } from '../../core/scripture/translations';
import type { VerseLayout } from '../../core/scripture/typeset';
import { type Verse, verseId, versePlace } from '../../core/scripture/verse';
import type { Db } from './db';

/** In the bundled database. A verse that a translation lacks has no row. */
const verses = sqliteTable('verses', {
  id: integer().primaryKey(),
  translation: text({ enum: TRANSLATIONS }).notNull(),
  book: text().$type<BookCode>().notNull(),
  chapter: integer().notNull(),
  verse: integer().notNull(),
  text: text().notNull(),
  layout: text({ mode: 'json' }).$type<VerseLayout>().notNull(),
  /** A Psalm's title or a Hebrew letter, printed above the verse. */
  heading: text(),
  opensParagraph: integer({ mode: 'boolean' }).notNull(),
});

export type ChapterVerse = typeof verses.$inferSelect;

export interface PassageText {
  text: string;
  /** The one asked for, unless it lacks the whole passage. */
  translation: Translation;
  /** Explains verses that the translation asked for lacks or numbers differently. */
  remark: string | null;
}

function within(translation: Translation, { book, chapter, verseStart, verseEnd }: PassageRef): SQL {
  const idOf = (verse: number): number => verseId(translation, versePlace(book, chapter, verse));
  return between(verses.id, idOf(verseStart), idOf(verseEnd));
}

const readVerses = (db: Db, translation: Translation, ref: PassageRef): Promise<ChapterVerse[]> =>
  db.select().from(verses).where(within(translation, ref)).orderBy(verses.id);

/** The verses of the passage that this translation has, in order. */
export const readPassage: (db: Db, translation: Translation, ref: PassageRef) => Promise<Verse[]> =
  readVerses;

export const readChapter = (
  db: Db,
  translation: Translation,
  book: BookCode,
  chapter: number,
): Promise<ChapterVerse[]> => readVerses(db, translation, wholeChapter(book, chapter));

/** A passage as one run of text. Every passage that exists has some, in one translation or the other. */
export async function readPassageText(db: Db, wanted: Translation, ref: PassageRef): Promise<PassageText> {
  const own = await readPassage(db, wanted, ref);
  const translation = own.length > 0 ? wanted : otherTranslation(wanted);
  const found = own.length > 0 ? own : await readPassage(db, translation, ref);
  return {
    text: found.map((verse) => verse.text).join(' '),
    translation,
    remark: numberingRemark(wanted, ref)?.message ?? null,
  };
}
