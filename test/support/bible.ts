import { bundledDb } from '../../app/db/bundled';
import { createNodeDatabases } from '../../dev/node/databases';

export const bundled = bundledDb(createNodeDatabases());

export const ref = (book, chapter, verseStart, verseEnd = verseStart) => ({
  book,
  chapter,
  verseStart,
  verseEnd,
});
