import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import got, { HTTPError, MaxRedirectsError, RequestError, type Response } from 'got';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { MAX_AUDIO_BYTES } from '../../../core/limits';
import { JobFailure, unusableLink } from '../failure';
import { refuseClosedSite } from './closedSites';
import { decodeText, type Format, formatOf } from './format';

/** A podcast's feed lists years of episodes. */
const MAX_TEXT_BYTES = 20 * 2 ** 20;

/** Podcast audio passes through a chain of download counters. */
const MAX_REDIRECTS = 10;

export interface DownloadOptions {
  /** Where the body is saved. */
  file: string;
  allowedPrivateAddresses: string[];
  signal: AbortSignal;
}

interface Download {
  /** After redirects. */
  url: string;
  format: Format;
  /** Empty for audio. */
  text: string;
}

const badLink = (message: string, cause?: unknown): JobFailure =>
  new JobFailure('invalid', message, { cause });

function explain(cause: RequestError): JobFailure {
  if (cause.cause instanceof JobFailure) return cause.cause;
  if (cause instanceof MaxRedirectsError) return badLink('That link redirects too many times.');
  if (cause.message.includes('is not allowed'))
    return badLink('That link leads to a private address. Use a link that anyone can open.');
  if (!(cause instanceof HTTPError))
    return badLink('That site couldn’t be reached. Check the link and try again.', cause);

  const { statusCode } = cause.response;
  if ([401, 402, 403].includes(statusCode))
    return unusableLink('That page needs a sign-in, or doesn’t let apps read it.');
  if ([404, 410].includes(statusCode))
    return badLink('There’s no page at that link. Check it and try again.');
  return badLink(`That site answered with an error (${statusCode}). Please try again later.`);
}

async function save(
  link: string,
  { file, allowedPrivateAddresses, signal }: DownloadOptions,
): Promise<Download> {
  // The agents check the address of each connection as it is made, so DNS and redirects can't get around them.
  const filter = { allowIPAddressList: allowedPrivateAddresses };
  const body = got.stream(link, {
    agent: { http: new RequestFilteringHttpAgent(filter), https: new RequestFilteringHttpsAgent(filter) },
    headers: { 'user-agent': 'Mozilla/5.0 (compatible; Sundayleaf)' },
    hooks: { beforeRequest: [({ url }) => refuseClosedSite(new URL(url!))] },
    maxRedirects: MAX_REDIRECTS,
    signal,
  });
  const [{ url, headers }] = (await once(body, 'response')) as [Response];
  const contentType = headers['content-type'] ?? '';

  let format: Format | undefined;
  async function* withinLimit(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let received = 0;
    for await (const chunk of chunks) {
      format ??= formatOf(contentType, chunk);
      received += chunk.length;
      const size = Math.max(received, Number(headers['content-length'] ?? 0));
      if (format !== 'audio' && size > MAX_TEXT_BYTES) throw unusableLink('That page is too large to read.');
      if (size > MAX_AUDIO_BYTES) throw badLink('The audio at that link is over 200 MB.');
      yield chunk;
    }
  }
  await pipeline(withinLimit(body), createWriteStream(file));

  const text = format === 'audio' ? '' : decodeText(await readFile(file), contentType);
  return { url, format: format ?? 'text', text };
}

/** Fetches a public address into a file, or says why it can't be done. */
export async function download(link: string, options: DownloadOptions): Promise<Download> {
  try {
    return await save(link, options);
  } catch (error) {
    if (options.signal.aborted) throw badLink('That site took too long to answer. Please try again later.');
    throw error instanceof RequestError ? explain(error) : error;
  }
}
