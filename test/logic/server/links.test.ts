import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { serveOnLoopback } from '../../../dev/node/loopbackServer';
import { isClosedSite } from '../../../functions/src/links/closedSites';
import { readLink } from '../../../functions/src/links/readLink';
import { sermonSentences } from '../../support/sermonText';
import { toneAndSilence } from '../../support/wav';

const AUDIO = toneAndSilence(1);
const folder = mkdtempSync(join(tmpdir(), 'sundayleaf-test-'));

let site, pages, visited;

beforeAll(async () => {
  site = await serveOnLoopback(({ url }) => {
    const { pathname } = new URL(url);
    visited.push(pathname);
    return pages[pathname] ?? new Response('', { status: 404 });
  });
});

afterAll(async () => {
  await site.close();
  rmSync(folder, { recursive: true });
});

const served = (body, type, headers) => new Response(body, { headers: { 'Content-Type': type, ...headers } });
const redirect = (location) => new Response('', { status: 302, headers: { location } });
const paragraphs = (count) => `<p>${sermonSentences(count).join('</p><p>')}</p>`;
const html = (body, head = '') =>
  `<!doctype html><html><head><title>Mornings</title>${head}</head><body><nav><a href="/give">Give online</a></nav><article>${body}</article></body></html>`;
const page = (body, head) => served(html(body, head), 'text/html');

function read(first, others, { link = `${site.url}/`, ...options } = {}) {
  [pages, visited] = [{ '/': first, '/new.mp3': served(AUDIO, 'audio/mpeg'), ...others }, []];
  const { signal } = new AbortController();
  return readLink(link, {
    file: join(folder, 'download'),
    allowedPrivateAddresses: ['127.0.0.1'],
    signal,
    ...options,
  });
}

const isTheAudio = ({ audioFiles }) => readFileSync(audioFiles[0]).equals(AUDIO);

describe('text', () => {
  test('an article comes as its paragraphs, without the site around it', async () => {
    expect(await read(page(`${paragraphs(12)}<script>track()</script>`))).toEqual({
      title: 'Mornings',
      text: sermonSentences(12).join('\n'),
    });
  });

  test('a whole manuscript is preferred to its recording', async () => {
    expect(await read(page(`<audio src="/new.mp3"></audio>${paragraphs(70)}`))).toHaveProperty('text');
  });

  test.each([
    [
      'declared Windows-1252',
      (text) => Buffer.from(text.replace('’', '\x92'), 'latin1'),
      '; charset=iso-8859-1',
    ],
    ['undeclared Windows-1252', (text) => Buffer.from(text.replace('’', '\x92'), 'latin1'), ''],
    ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'), ''],
    ['UTF-8 with a mark', (text) => `\uFEFF${text}`, ''],
  ])('a page in %s keeps its letters', async (_, encode, charset) => {
    const { text } = await read(
      served(encode(html(`<p>God’s grâce is enough for you.</p>${paragraphs(12)}`)), `text/html${charset}`),
    );
    expect(text).toContain('God’s grâce');
  });

  test('plain text is unwrapped', async () => {
    const sentences = sermonSentences(12);
    const { text } = await read(
      served(sentences.map((line) => line.replace(' gave ', '\r\ngave ')).join('\r\n\r\n'), 'text/plain'),
    );
    expect(text).toBe(sentences.join('\n'));
  });
});

describe('audio', () => {
  test.each(['audio/mpeg', 'application/octet-stream', 'text/plain'])(
    'is known when served as %s',
    async (type) => {
      expect(isTheAudio(await read(redirect('/file'), { '/file': served(AUDIO, type) }))).toBe(true);
    },
  );

  test.each([
    ['a player', () => page(`<audio><source src="new.mp3"></audio>${paragraphs(15)}`)],
    ['its metadata', () => page('', '<meta property="og:audio" content="/new.mp3">')],
    ['a download link', () => page('<a href="/new.mp3?from=web&amp;x=1">Download</a>')],
    ['a script', () => page(`<script>play({"url":"${site.url.replaceAll('/', '\\/')}\\/new.mp3"})</script>`)],
  ])('is found on an episode’s page in %s', async (_, episode) => {
    expect(isTheAudio(await read(episode()))).toBe(true);
  });

  const item = (title, date, url) =>
    `<item><title>${title}</title><pubDate>${date}</pubDate><enclosure url="${url}" type="audio/mpeg"/></item>`;

  test.each([
    [
      'RSS',
      `<rss version="2.0"><channel><title>Sermons</title>${item('Old', '6 Dec 2026', '/old.mp3')}${item('New', '3 Jan 2027', '/new.mp3')}</channel></rss>`,
    ],
    [
      'Atom',
      '<feed xmlns="http://www.w3.org/2005/Atom"><title>Sermons</title><entry><title>New</title><link rel="enclosure" type="audio/mpeg" href="/new.mp3"/></entry></feed>',
    ],
    [
      'JSON',
      JSON.stringify({
        version: 'https://jsonfeed.org/version/1.1',
        title: 'Sermons',
        items: [{ id: '1', title: 'New', attachments: [{ url: '/new.mp3', mime_type: 'audio/mpeg' }] }],
      }),
    ],
    [
      'a blog’s',
      '<rss version="2.0"><channel><title>Blog</title><item><title>New</title><link>/post</link></item></channel></rss>',
    ],
  ])('of the newest episode is taken from %s feed', async (_, feed) => {
    const found = await read(served(feed, 'application/xml'), {
      '/post': page('<audio src="/new.mp3"></audio>'),
    });
    expect([found.title, isTheAudio(found)]).toEqual(['New', true]);
  });
});

test.each([
  ['only a title', () => page('<h1>The Prodigal Son</h1>'), 'No sermon was found'],
  ['nothing', () => served('', 'text/html'), 'No sermon was found'],
  [
    'a list of links',
    () =>
      page(
        sermonSentences(30)
          .map((line) => `<p><a href="/x">${line}</a></p>`)
          .join(''),
      ),
    'No sermon was found',
  ],
  [
    'a video',
    () => page(`<iframe src="https://player.vimeo.com/video/1"></iframe>${paragraphs(15)}`),
    'has a video',
  ],
  ['a login wall', () => page(`${paragraphs(15)}<form><input type="password"></form>`), 'needs a sign-in'],
  ['a refusal', () => new Response('', { status: 403 }), 'needs a sign-in'],
  ['a PDF', () => served('%PDF-1.7', 'application/pdf'), 'is a document'],
  [
    'audio that is not on the web',
    () => page(`<audio src="file://${folder}/download"></audio>`),
    'No sermon was found',
  ],
  [
    'a small file that unpacks to a huge one',
    () => served(gzipSync(Buffer.alloc(21 * 2 ** 20, '<p>')), 'text/html', { 'Content-Encoding': 'gzip' }),
    'too large',
  ],
])('a link to %s fails with what to do instead', async (_, response, reason) => {
  await expect(read(response())).rejects.toMatchObject({
    code: 'invalid',
    message: expect.stringMatching(`${reason}.* use Import`),
  });
});

test('video sites are known by their host alone', () => {
  const links = [
    'https://youtu.be/a',
    'https://m.youtube.com/a',
    'https://notyoutube.com/',
    'https://example.com/youtube.com',
  ];
  expect(links.map((link) => isClosedSite(new URL(link)))).toEqual([true, true, false, false]);
});

describe('guards', () => {
  test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'the private address %s is never reached',
    async (host) => {
      const link = site.url.replace('127.0.0.1', host);
      await expect(read(page(paragraphs(12)), {}, { link, allowedPrivateAddresses: [] })).rejects.toThrow(
        'private address',
      );
      expect(visited).toEqual([]);
    },
  );

  test.each([
    ['a redirect', redirect],
    ['a page’s player', (link) => page(`<audio src="${link}"></audio>`)],
  ])('%s cannot lead to a private address', async (_, leadTo) => {
    // The same server, under an address that is not allowed.
    const link = `${site.url.replace('127.0.0.1', '[::ffff:127.0.0.1]')}/new.mp3`;
    await expect(read(leadTo(link))).rejects.toThrow('private address');
    expect(visited).toEqual(['/']);
  });

  test('audio over the limit is refused at its first bytes', async () => {
    const endless = new ReadableStream({ start: (stream) => stream.enqueue(AUDIO) });
    await expect(read(served(endless, 'audio/mpeg', { 'Content-Length': '250000000' }))).rejects.toThrow(
      'over 200 MB',
    );
  });

  test('a site that stalls is given up when time runs out', async () => {
    const stalled = new ReadableStream({ start: (stream) => stream.enqueue(AUDIO) });
    await expect(read(served(stalled, 'audio/mpeg'), {}, { timeLimitMs: 100 })).rejects.toThrow(
      'took too long',
    );
  });

  test('endless redirects and missing pages are named', async () => {
    const chain = Object.fromEntries(
      Array.from({ length: 20 }, (_, hop) => [`/${hop}`, redirect(`/${hop + 1}`)]),
    );
    await expect(read(redirect('/0'), chain)).rejects.toThrow('redirects too many times');
    await expect(read(undefined)).rejects.toThrow('no page at that link');
  });
});
