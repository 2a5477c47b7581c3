import type { BookCode } from '../../../core/scripture/books';
import type { PassageRef } from '../../../core/scripture/passageRef';
import type { ScreenTable } from '../common/routes';
import { ChaptersScreen } from './chaptersScreen';
import { BookNotesScreen } from './map/bookNotesScreen';
import { SermonMapScreen } from './map/sermonMapScreen';
import { ReaderScreen } from './readerScreen';

export type BibleRoutes = {
  Chapters: { book: BookCode };
  /** `resume` opens at the passage without pointing it out. */
  Reader: { passage: PassageRef; resume?: boolean };
  SermonMap: undefined;
  BookNotes: { book: BookCode };
};

export const bibleScreens: ScreenTable<BibleRoutes> = {
  Chapters: () => ChaptersScreen,
  Reader: () => ReaderScreen,
  SermonMap: () => SermonMapScreen,
  BookNotes: () => BookNotesScreen,
};
