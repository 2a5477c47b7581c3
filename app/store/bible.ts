import type { UseQueryResult } from '@tanstack/react-query';
import { packRef, type PassageRef } from '../../core/scripture/passageRef';
import { type PassageText, readPassageText } from '../db/bible';
import { useBundledQuery } from './queries';
import { usePreference } from './services';

/** A passage in the translation that the user reads. */
export function usePassageText(ref: PassageRef): UseQueryResult<PassageText> {
  const [translation] = usePreference('translation');
  return useBundledQuery(['passageText', translation, packRef(ref)], (db) =>
    readPassageText(db, translation, ref),
  );
}
