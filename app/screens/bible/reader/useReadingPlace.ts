import { useCallback, useEffect, useRef } from 'react';
import { packRef, type PassageRef } from '../../../../core/scripture/passageRef';
import { verseRef } from '../../../../core/scripture/verse';
import { useServices } from '../../../store/services';

export interface ReadingPlace {
  topVerse: () => number;
  moveTo: (verse: number) => void;
}

/** The verse at the top of the page. It outlasts a change of translation or size, and a restart. */
export function useReadingPlace({ book, chapter, verseStart }: PassageRef): ReadingPlace {
  const { preferences, notices } = useServices();
  const top = useRef(verseStart);

  const moveTo = useCallback(
    (verse: number) => {
      top.current = verse;
      preferences.change({ readerPlace: packRef(verseRef(book, chapter, verse)) }).catch(notices.showFailure);
    },
    [book, chapter, preferences, notices],
  );
  useEffect(() => moveTo(verseStart), [moveTo, verseStart]);

  return { topVerse: () => top.current, moveTo };
}
