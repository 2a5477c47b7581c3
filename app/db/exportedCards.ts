import { pick } from 'es-toolkit/object';
import type { AnkiCard } from '../../core/share/anki';
import type { Db } from './db';
import { flashcards } from './schema';

/** Those of every note, and those made from verses. */
export const listAllCards = (db: Db): Promise<AnkiCard[]> =>
  db.select(pick(flashcards, ['id', 'front', 'back', 'generated'] as const)).from(flashcards);
