import type { UseQueryResult } from '@tanstack/react-query';
import { packRef, type PassageRef } from '../../core/scripture/passageRef';
import type { Translation } from '../../core/scripture/translations';
import { type PassageText, readPassageText } from '../db/bible';
import { useBundledQuery } from './queries';
import { usePreference } from './services';

/** A passage in the translation that the user reads, unless another is wanted. */
export function usePassageText(ref: PassageRef, wanted?: Translation): UseQueryResult<PassageText> {
  const [preferred] = usePreference('translation');
  const translation = wanted ?? preferred;
  return useBundledQuery(['passageText', translation, packRef(ref)], (db) =>
    readPassageText(db, translation, ref),
  );
}
