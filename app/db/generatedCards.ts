import type { JobResult } from '../../core/jobs/result';
import type { Db } from './db';

/** Puts a result’s cards in place of the note’s earlier generated ones, keeping the history of those that stay. */
export async function replaceGeneratedCards(
  tx: Db,
  noteId: string,
  cards: JobResult['flashcards'],
  now: Date,
): Promise<void> {} // SCAFFOLD
