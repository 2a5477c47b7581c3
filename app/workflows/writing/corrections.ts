import { UserError } from '../../../core/userError';
import { type AiCorrections, correctAiResult, findAiResult } from '../../db/aiResults';
import type { AiResult } from '../../db/schema';
import type { Context } from '../context';

/** Applies a correction to the result as it now stands, unless processing again has replaced the one it was meant for. */
export function saveCorrection(
  { library, clock }: Pick<Context, 'library' | 'clock'>,
  { noteId, generatedAt }: Pick<AiResult, 'noteId' | 'generatedAt'>,
  changesTo: (result: AiResult) => AiCorrections,
): Promise<void> {
  return library.transaction(async (tx) => {
    const result = await findAiResult(tx, noteId);
    if (result?.generatedAt !== generatedAt) {
      throw new UserError('This note has just been processed again, so that text is no longer in it.');
    }
    await correctAiResult(tx, noteId, changesTo(result), clock.now());
  });
}
