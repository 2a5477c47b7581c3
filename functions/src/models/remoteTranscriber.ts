import { APIError, toFile } from 'openai';
import { z } from 'zod';
import type { TranscriptSegment } from '../../../core/jobs/result';
import { sentencesOf } from '../checks/words';
import type { Settings } from '../settings';
import { clientFor, rethrowForPipeline } from './client';

/** Whisper's own rule for a window without speech. */
const NO_SPEECH_ABOVE = 0.6;
const UNSURE_BELOW = -1;

const optionalNumber = z.number().optional().catch(undefined);

const replySchema = z.object({
  text: z.string(),
  segments: z
    .array(
      z.object({
        text: z.string(),
        start: optionalNumber,
        end: optionalNumber,
        no_speech_prob: z.number().catch(0),
        avg_logprob: z.number().catch(0),
      }),
    )
    .catch([]),
});

const mayRefuseTimes = (error: unknown): boolean =>
  error instanceof APIError && ([400, 422].includes(error.status) || error.message.includes('verbose_json'));

export async function transcribeAt(
  address: NonNullable<Settings['transcriber']>,
  wav: Buffer,
  signal: AbortSignal,
): Promise<TranscriptSegment[]> {
  const { url, model, language } = address;
  const file = await toFile(wav, 'audio.wav', { type: 'audio/wav' });
  // whisper.cpp serves the same call at a path of its own.
  const options = { signal, ...(url.endsWith('/inference') && { path: url }) };
  const ask = (response_format: 'verbose_json' | 'json'): Promise<unknown> =>
    clientFor(address).audio.transcriptions.create({ file, model, language, response_format }, options);

  const reply = await ask('verbose_json')
    .catch((error) => (mayRefuseTimes(error) ? ask('json') : Promise.reject(error)))
    .catch(rethrowForPipeline);

  const { text, segments } = replySchema.parse(reply);
  if (segments.length === 0) return sentencesOf(text).map((sentence) => ({ text: sentence }));
  return segments
    .filter((segment) => segment.no_speech_prob <= NO_SPEECH_ABOVE || segment.avg_logprob >= UNSURE_BELOW)
    .map((segment) => ({ text: segment.text, startSec: segment.start, endSec: segment.end }));
}
