import { throttle } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { packRef, type PassageRef } from '../../../../core/scripture/passageRef';
import { verseRef } from '../../../../core/scripture/verse';
import { useServices } from '../../../store/services';
import type { Context } from '../../../workflows/context';

export interface ReadingPlace {
  topVerse: () => number;
  moveTo: (verse: number) => void;
  storeNow: () => void;
}

const STORE_EVERY_MS = 500;

function createReadingPlace(
  { preferences, notices }: Context,
  { book, chapter, verseStart }: PassageRef,
): ReadingPlace {
  let top = verseStart;
  const store = throttle(() => {
    preferences.change({ readerPlace: packRef(verseRef(book, chapter, top)) }).catch(notices.showFailure);
  }, STORE_EVERY_MS);
  return {
    topVerse: () => top,
    moveTo(verse) {
      top = verse;
      store();
    },
    storeNow() {
      store.flush();
      store.cancel();
    },
  };
}

/** The verse at the top of the page. It outlasts a change of translation or size, and a restart. */
export function useReadingPlace(opening: PassageRef): ReadingPlace {
  const services = useServices();
  const [place] = useState(() => createReadingPlace(services, opening));
  useEffect(() => {
    place.moveTo(place.topVerse());
    return place.storeNow;
  }, [place]);
  return place;
}
