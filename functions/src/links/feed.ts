import { attempt, maxBy } from 'es-toolkit';
import { parseFeed } from 'feedsmith';

interface Entry {
  title?: string;
  date?: string;
  page?: string;
  media: { url?: string; type?: string }[];
}

function entriesOf({ format, feed }: ReturnType<typeof parseFeed<string>>): Entry[] | undefined {
  switch (format) {
    case 'rss':
      return feed.items?.map(({ title, pubDate, link, enclosures = [] }) => ({
        title,
        date: pubDate,
        page: link,
        media: enclosures,
      }));
    case 'rdf':
      return feed.items?.map(({ title, link }) => ({ title, page: link, media: [] }));
    case 'atom':
      return feed.entries?.map(({ title, published, updated, links = [] }) => ({
        title: title?.value,
        date: published ?? updated,
        page: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
        media: links.filter(({ rel }) => rel === 'enclosure').map(({ href, type }) => ({ url: href, type })),
      }));
    case 'json':
      return feed.items?.map(({ title, date_published, url, attachments = [] }) => ({
        title,
        date: date_published,
        page: url,
        media: attachments.map((file) => ({ url: file.url, type: file.mime_type })),
      }));
  }
}

const recordingOf = ({ media }: Entry): string | undefined =>
  (
    media.find(({ type }) => type?.startsWith('audio')) ??
    media.find(({ type = '' }) => !/image|pdf|text/.test(type))
  )?.url;

/** Where a feed's newest recording is, or its newest article if it has no recordings. Null if the text is no feed. */
export function newestInFeed(text: string): { title?: string; link?: string } | null {
  const [, feed] = attempt(() => parseFeed(text));
  if (!feed) return null;

  const entries = entriesOf(feed) ?? [];
  const episodes = entries.filter(recordingOf);
  const newest = maxBy(episodes.length > 0 ? episodes : entries, ({ date = '' }) => Date.parse(date) || 0);
  return newest ? { title: newest.title, link: recordingOf(newest) ?? newest.page } : {};
}
