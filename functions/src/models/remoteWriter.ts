import { sumBy } from 'es-toolkit';
import { APIError, type OpenAI } from 'openai';
import { JobFailure } from '../failure';
import type { Settings } from '../settings';
import { clientFor, rethrowForPipeline } from './client';
import { askedSchema, type Draft, receivedSchema } from './draft';
import { OverflowError, type WritingTask } from './models';
import { messagesFor, REPLY_SCHEMA, replyTokensFor } from './prompts';

const OVERFLOW = /context[ _](length|size|window)|too many tokens|(prompt|input) is too (long|large)/i;
const FILTERED = /content[ _](filter|policy|management)/i;
const UNSUPPORTED_SAMPLING = /unsupported (parameter|value)\W+(max_tokens|temperature)/i;
const SPOKEN_REFUSAL =
  /^(I['’]m sorry|I am sorry|Sorry|I can['’]t|I cannot|I won['’]t|I['’]m (not |un)able)\b[^{]*$/i;

const declined = (): JobFailure => new JobFailure('refused', 'The AI model declined to work on this.');

/** Ollama drops what does not fit and says nothing. Its count of tokens then falls far short of what was sent. */
const wasCutShort = (sentLength: number, readTokens = 0): boolean =>
  readTokens >= 2000 && sentLength / readTokens > 6;

/** Reasoning models take no temperature, and know the reply's limit only by its newer name. */
const refusesSampling = (error: unknown): boolean =>
  error instanceof APIError && error.status === 400 && UNSUPPORTED_SAMPLING.test(error.message);

function rethrowWritingError(cause: unknown): never {
  if (cause instanceof APIError && cause.status !== 429) {
    if (cause.status === 413 || OVERFLOW.test(cause.message))
      throw new OverflowError('The task is too long', { cause });
    if (FILTERED.test(`${cause.code} ${cause.message}`)) throw declined();
  }
  rethrowForPipeline(cause);
}

/** Servers that ignore the schema let a model think aloud first, or put its JSON in a fence. */
function parseDraft(content: string): Draft {
  const answer = content.replace(/^(?!\s*\{)[^]*?<\/think>/, '').trim();
  if (SPOKEN_REFUSAL.test(answer)) throw declined();
  const reply = JSON.parse(answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1));
  if (!Object.keys(askedSchema.shape).some((part) => part in reply))
    throw new SyntaxError('The reply is not a note');
  return receivedSchema.parse(reply);
}

export async function writeAt(
  address: NonNullable<Settings['writer']>,
  task: WritingTask,
  signal: AbortSignal,
): Promise<Draft> {
  const messages = messagesFor(task);
  const tokens = replyTokensFor(address.contextTokens);
  const ask = (
    sampling: Partial<OpenAI.ChatCompletionCreateParamsNonStreaming>,
  ): Promise<OpenAI.ChatCompletion> =>
    clientFor(address).chat.completions.create(
      {
        ...sampling,
        model: address.model,
        messages,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'note', strict: true, schema: REPLY_SCHEMA },
        },
      },
      { signal },
    );

  const { choices, usage } = await ask({ temperature: 0.2, max_tokens: tokens })
    .catch((error) =>
      refusesSampling(error) ? ask({ max_completion_tokens: tokens }) : Promise.reject(error),
    )
    .catch(rethrowWritingError);

  const { message, finish_reason: ending } = choices[0]!;
  if (message.refusal) throw new JobFailure('refused', message.refusal);
  if (ending === 'content_filter') throw declined();
  const sentLength = sumBy(messages, ({ content }) => content.length);
  if (ending === 'length' || wasCutShort(sentLength, usage?.prompt_tokens))
    throw new OverflowError('The task was cut short');
  return parseDraft(message.content ?? '');
}
