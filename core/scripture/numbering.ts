import { formatRef, type PassageRef, refsOverlap } from './passageRef';
import { type Translation, TRANSLATION_NAMES } from './translations';
import { verseRef } from './verse';

/** A place where one translation lacks verses that the other has, or numbers them differently. */
export interface NumberingRemark {
  ref: PassageRef;
  message: string;
  /** Where this translation prints the same words. */
  movedTo?: PassageRef;
}

const { WEB, KJV } = TRANSLATION_NAMES;

const DOXOLOGY_IN_WEB: PassageRef = { book: 'ROM', chapter: 14, verseStart: 24, verseEnd: 26 };
const DOXOLOGY_IN_KJV: PassageRef = { book: 'ROM', chapter: 16, verseStart: 25, verseEnd: 27 };

const moved = (name: string, ref: PassageRef, movedTo: PassageRef): NumberingRemark => ({
  ref,
  movedTo,
  message: `The ${name} prints verses ${ref.verseStart}–${ref.verseEnd} at ${formatRef(movedTo)}.`,
});

const swappedIn = (name: string): NumberingRemark => ({
  ref: { book: 'MAT', chapter: 23, verseStart: 13, verseEnd: 14 },
  message: `The ${name} has verses 13 and 14 in the opposite order.`,
});

const leftOutOfWeb = (ref: PassageRef): NumberingRemark => ({
  ref,
  message: `The ${WEB} follows manuscripts that lack verse ${ref.verseStart}. The ${KJV} has it.`,
});

const REMARKS: Record<Translation, NumberingRemark[]> = {
  WEB: [
    swappedIn(KJV),
    leftOutOfWeb(verseRef('LUK', 17, 36)),
    leftOutOfWeb(verseRef('ACT', 8, 37)),
    leftOutOfWeb(verseRef('ACT', 15, 34)),
    leftOutOfWeb(verseRef('ACT', 24, 7)),
    moved(WEB, DOXOLOGY_IN_KJV, DOXOLOGY_IN_WEB),
  ],
  KJV: [swappedIn(WEB), moved(KJV, DOXOLOGY_IN_WEB, DOXOLOGY_IN_KJV)],
};

/** No chapter has more than one. */
export const numberingRemark = (translation: Translation, ref: PassageRef): NumberingRemark | null =>
  REMARKS[translation].find((remark) => refsOverlap(remark.ref, ref)) ?? null;
