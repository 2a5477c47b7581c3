import { Readability } from '@mozilla/readability';
import { sumBy, uniq } from 'es-toolkit';
import { parseHTML } from 'linkedom';
import { countWords, linesOf, tidySpaces } from '../checks/words';
import { noSermon, unusableLink } from '../failure';
import { isClosedSite } from './closedSites';

/** Text this long is the sermon itself. Anything shorter beside a player or a sign-in form only describes it. */
const MANUSCRIPT_WORDS = 800;

const MAX_ELEMENTS = 50_000;
const BLOCKS = 'p,div,br,li,tr,td,dd,dt,blockquote,pre,section,h1,h2,h3,h4,h5,h6';
const AUDIO_PATH = /\.(mp3|m4a|aac|wav|ogg|opus|flac)([?#]|$)/i;
const PARAGRAPH_BREAK = '\u0001';

type Page = { title?: string } & ({ text: string } | { link: string });

/** linkedom adds none of the tags that HTML lets a page leave out. */
const parsePage = (html: string): Document =>
  parseHTML(/<html[\s>]/i.test(html) && /<body[\s>]/i.test(html) ? html : `<html><body>${html}</body></html>`)
    .document;

const valuesOf = (page: Document, selector: string, attribute: string): string[] =>
  [...page.querySelectorAll(selector)].flatMap((element) => element.getAttribute(attribute) || []);

/** Players built by a script keep the address in its data. It counts only if there is no other that it could be. */
function audioInScripts(page: Document): string | undefined {
  const strings = [...page.querySelectorAll('script')].flatMap(({ textContent }) =>
    textContent
      .replace(/\\\/|\\u002f/gi, '/')
      .replaceAll('\\u0026', '&')
      .split(/\\?["']/),
  );
  const links = uniq(strings.filter((value) => /^https?:\/\/\S+$/.test(value) && AUDIO_PATH.test(value)));
  return links.length === 1 ? links[0] : undefined;
}

const audioOn = (page: Document): string | undefined =>
  valuesOf(page, 'meta[property="og:audio"], meta[property="og:audio:secure_url"]', 'content')[0] ??
  valuesOf(page, 'audio, audio source', 'src')[0] ??
  valuesOf(page, 'a', 'href').find((href) => AUDIO_PATH.test(href)) ??
  audioInScripts(page);

const hasVideo = (page: Document, url: string): boolean =>
  page.querySelector(
    'video:not([muted]), meta[property="og:video"], meta[property="og:type"][content^="video"]',
  ) !== null ||
  valuesOf(page, 'iframe', 'src').some((src) => URL.canParse(src, url) && isClosedSite(new URL(src, url)));

/** The page's main text, a paragraph to a line. A list of links has none. */
function articleOf(page: Document): { title?: string; text: string } {
  const { title, content } = new Readability(page, { serializer: (node) => node as Element }).parse() ?? {};
  if (!content) return { title: page.title, text: '' };

  for (const block of content.querySelectorAll(BLOCKS)) {
    block.before(PARAGRAPH_BREAK);
    block.after(PARAGRAPH_BREAK);
  }
  const text = linesOf(tidySpaces(content.textContent).replaceAll(PARAGRAPH_BREAK, '\n')).join('\n');
  const linked = sumBy(
    [...content.querySelectorAll('a[href]')],
    ({ textContent }) => tidySpaces(textContent).length,
  );
  return { title: title ?? undefined, text: linked > text.length / 2 ? '' : text };
}

/** The sermon on a page: its text, or the link to its audio. */
export function readPage(html: string, url: string): Page {
  if ((html.match(/<[a-z]/gi)?.length ?? 0) > MAX_ELEMENTS)
    throw unusableLink('That page is too large to read.');
  if (!html.includes('<') || /^\s*[{[]/.test(html)) throw noSermon();

  // Readability takes the page apart, so it goes last.
  const page = parsePage(html);
  const [link, isVideo] = [audioOn(page), hasVideo(page, url)];
  const isWalled =
    page.querySelector('input[type="password"]') !== null || /"isAccessibleForFree":\s*"?false/i.test(html);
  const { title, text } = articleOf(page);

  const words = countWords(text);
  if (words >= MANUSCRIPT_WORDS) return { title, text };
  if (link) return { title, link };
  if (isVideo) throw unusableLink('That page has a video, but not the sermon’s text or audio.');
  if (isWalled) throw unusableLink('That page needs a sign-in.');
  return { title, text };
}
