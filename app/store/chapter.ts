import type { UseQueryResult } from '@tanstack/react-query';
import type { PassageRef } from '../../core/scripture/passageRef';
import { type ChapterVerse, readChapter } from '../db/bible';
import { type ChapterMarks, marksInChapter } from '../db/bibleMarks';
import { type SermonMention, sermonsInChapter } from '../db/noteReferences';
import { useBundledQuery, useLibraryQuery } from './queries';
import { usePreference } from './services';

/** All that the user's library has on one chapter. */
export interface Marginalia extends ChapterMarks {
  mentions: SermonMention[];
}

const NO_MARGINALIA: Marginalia = { passages: [], highlights: [], notes: [], mentions: [] };

export function useChapterText({ book, chapter }: PassageRef): UseQueryResult<ChapterVerse[]> {
  const [translation] = usePreference('translation');
  return useBundledQuery(['chapter', translation, book, chapter], (db) =>
    readChapter(db, translation, book, chapter),
  );
}

/** Empty until it is read, so that the text never waits for a busy library. */
export function useMarginalia({ book, chapter }: PassageRef): Marginalia {
  const { data } = useLibraryQuery(
    ['marginalia', book, chapter],
    async (db) => ({
      ...(await marksInChapter(db, book, chapter)),
      mentions: await sermonsInChapter(db, book, chapter),
    }),
    { throwOnError: true },
  );
  return data ?? NO_MARGINALIA;
}
