import { countWords, tidySpaces } from '../checks/words';
import { noSermon, unusableLink } from '../failure';
import { download, type DownloadOptions } from './download';
import { newestInFeed } from './feed';
import { readPage } from './page';

/** The length of a short devotional. */
const FEWEST_WORDS = 120;

/** Well over two hours of speech. */
const MAX_CHARACTERS = 200_000;

/** A feed may lead to an episode's page, and that to its audio. */
const MAX_HOPS = 3;

/** For all the hops together. It leaves the step time to decode what arrives. */
const TIME_LIMIT_MS = 240_000;

type Linked = { title?: string } & ({ text: string } | { audioFiles: string[] });

/** Plain text is often wrapped at a fixed width, with an empty line between paragraphs. */
const unwrap = (text: string): string =>
  text
    .split(/\n\s*\n/)
    .map(tidySpaces)
    .join('\n');

function requireSermonLength(text: string): string {
  if (text.length > MAX_CHARACTERS) throw unusableLink('That page is much longer than a sermon.');
  if (countWords(text) < FEWEST_WORDS) throw noSermon();
  return text;
}

async function follow(
  link: string,
  options: DownloadOptions,
  hop: number,
  knownTitle?: string,
): Promise<Linked> {
  const { url, format, text } = await download(link, options);
  if (format === 'audio') return { title: knownTitle, audioFiles: [options.file] };

  const found =
    format === 'text'
      ? { title: undefined, text: unwrap(text) }
      : (newestInFeed(text) ?? readPage(text, url));
  const title = knownTitle || found.title;
  if ('text' in found) return { title, text: requireSermonLength(found.text) };

  const next = found.link ? URL.parse(found.link, url) : null;
  if (!next || !/^https?:$/.test(next.protocol) || hop === MAX_HOPS) throw noSermon();
  return follow(next.href, options, hop + 1, title);
}

/** The sermon behind a link to an article, an audio file, a podcast episode or a feed. */
export async function readLink(
  link: string,
  { timeLimitMs = TIME_LIMIT_MS, ...options }: DownloadOptions & { timeLimitMs?: number },
): Promise<Linked> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), timeLimitMs);
  try {
    return await follow(link, { ...options, signal: AbortSignal.any([options.signal, limit.signal]) }, 1);
  } finally {
    clearTimeout(timer);
  }
}
