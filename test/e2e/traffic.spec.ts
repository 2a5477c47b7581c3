import { once } from 'node:events';
import { createServer } from 'node:http';
import { APP_URL, EMULATORS } from '../../dev/addresses';
import { expectResult, signUp } from './support/account';
import { button, expect, expectAccessible, field, openApp, shown, tab, test } from './support/app';
import { printPage, scanText } from './support/scan';

const PRIVATE = 'quillwort';
const QUESTION = 'What does Romans 8:28 promise?';
const VERSE =
  'John 3:16 For God so loved the world, that he gave his one and only Son,\nthat whoever believes in him should not perish, but have eternal life.';

const ARTICLE = `<title>Be still</title><article><h1>Be still</h1>
  <p>Psalm 46:10 was not written for a quiet afternoon. The mountains are falling into the sea, the nations are in
  uproar, and it is there that God tells his people to be still. Stillness is not the absence of trouble. It is the
  decision to stop fighting a battle that belongs to someone stronger than we are.</p>
  <p>Most of us fill every silence, because silence shows us how little we control. We check the news before we have
  said a prayer, and we carry tomorrow before we have finished today. God does not scold us for this. He invites us to
  put our hands down, and to remember who has kept us through every year that came before this one.</p>
  <p>When Jesus stood up in the boat in Mark 4:39, he spoke to the storm with the same authority. The disciples had
  rowed until their arms gave out, and a few words did what all their effort could not. Faith begins when we notice who
  is in the boat with us, and it grows each time we wake him instead of rowing harder.</p>
  <p>So take five minutes each morning this week. Leave the phone in another room, name the thing that you fear, and
  hand it over. You may feel nothing at first, but trust is learned by practice, as a child learns to float by lying
  back on the water. The Lord of hosts is with us, and the God of Jacob is our refuge.</p></article>`;

const AUTH_CALLS =
  /^\/(identitytoolkit|securetoken)\.googleapis\.com\/v1\/(accounts:(signUp|lookup|sendOobCode)|token)$/;
const KNOWN_CALLS = {
  [EMULATORS.auth.port]: AUTH_CALLS,
  [EMULATORS.firestore.port]: /documents:(batchGet|commit)$/,
  [EMULATORS.functions.port]: /\/(uploadAudio|startJob|getJob)$/,
};

/** Every request but those for the app's own files, which a phone has installed. */
function recordTraffic(context) {
  const traffic = [];
  context.on('request', (request) => {
    const url = new URL(request.url());
    const isOwnFile = url.protocol === 'data:' || (url.origin === APP_URL && request.method() === 'GET');
    if (!isOwnFile)
      traffic.push({ url, headers: request.headers(), body: request.postDataBuffer() ?? Buffer.of() });
  });
  return traffic;
}

async function goHome(page) {
  while (!(await tab(page, 'Home').isVisible())) {
    const back = await button(page, 'Back').elementHandle();
    await back.click();
    await back.waitForElementState('hidden');
  }
  await tab(page, 'Home').click();
}

async function sendAndReadResult(page) {
  await button(page, 'Send').click();
  await expectResult(page);
  await goHome(page);
}

async function tourWithoutAi(page) {
  await button(page, 'Record a sermon').click();
  await button(page, 'Start recording').click();
  await field(page, 'Your notes').fill(`Pray for ${PRIVATE}. John 3:16`);
  const buffer = await printPage(page, `Slide about ${PRIVATE}`);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await button(page, 'Choose from gallery').click();
  await (await chooser).setFiles({ name: 'slide.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  await expect(shown(page, /^0:(0[3-9]|[1-5]\d)$/).first()).toBeVisible();
  await button(page, 'Stop').click();
  await button(page, 'Process with AI').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await goHome(page);

  await page.getByRole('button', { name: /^Today’s reflection/ }).click();
  await button(page, 'Next').click();
  await expect(button(page, 'Previous step')).toBeVisible();
  await button(page, 'Next').click();
  await field(page, 'Journal (optional)').fill(`Thankful for ${PRIVATE}`);
  await page.getByRole('button', { name: /^Complete day/ }).click();
  await button(page, 'Done').click();

  await tab(page, 'Bible').click();
  await page.getByLabel('Search words or a reference').fill('the Lord is my shepherd');
  await page
    .getByRole('button', { name: /^Psalm 23:1/ })
    .first()
    .click();
  await expect(button(page, 'Back')).toBeVisible();
  await goHome(page);
  for (const name of ['Saved', 'Library', 'Home']) await tab(page, name).click();
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Sent to AI/ }).click();
  await expect(shown(page, 'Nothing has been sent')).toBeVisible();
  await goHome(page);
}

test('a tour of the app sends nothing while signed out, and then only what was chosen', async ({
  page,
  context,
}) => {
  test.slow();
  const site = createServer((_, response) => response.setHeader('Content-Type', 'text/html').end(ARTICLE));
  await once(site.listen(0, '127.0.0.1').unref(), 'listening');
  const link = `http://127.0.0.1:${site.address().port}/be-still`;
  const traffic = recordTraffic(context);
  const bodiesOf = (call) => traffic.filter(({ url }) => url.pathname.endsWith(call)).map(({ body }) => body);

  await openApp(page);
  await tourWithoutAi(page);
  await scanText(page, VERSE);
  await button(page, 'Confirm').click();
  await button(page, 'Request study').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(traffic.map(({ url }) => url.href)).toEqual([]);

  await signUp(page);
  await sendAndReadResult(page);
  for (const [screen, label, text] of [
    ['Ask', 'Your question', QUESTION],
    ['Link', 'Link', link],
  ]) {
    await button(page, screen).click();
    await field(page, label).fill(text);
    await expectAccessible(page);
    await button(page, 'Continue').click();
    await sendAndReadResult(page);
  }
  site.close();

  await page.getByRole('button', { name: /, Draft/ }).click();
  await button(page, 'Process with AI').click();
  const started = page.waitForResponse((response) => response.url().endsWith('/startJob') && response.ok());
  await button(page, 'Send').click();
  expect((await started).headers()['cache-control']).toBe('no-store');
  await expect(button(page, 'Send')).toBeHidden();
  await goHome(page);
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Sent to AI/ }).click();
  await expect(shown(page, /(Held by|Removed from) the service/)).toHaveCount(4);
  await expectAccessible(page);

  for (const { url, headers, body } of traffic) {
    expect([url.hostname, url.pathname]).toEqual(['127.0.0.1', expect.stringMatching(KNOWN_CALLS[url.port])]);
    // The last two are how a JPEG begins, as bytes and in base64.
    for (const trace of [PRIVATE, 'JFIF\0', '/9j/4AAQ']) {
      expect(`${url}${JSON.stringify(headers)}${body.toString('latin1')}`.includes(trace), trace).toBe(false);
    }
  }
  const requestId = expect.any(String);
  const ref = { book: 'JHN', chapter: 3, verseStart: 16, verseEnd: 16 };
  expect([...new Set(bodiesOf('/startJob').map(String))].map((body) => JSON.parse(body))).toEqual([
    { kind: 'passage', requestId, ref, text: expect.stringMatching(/^For God so loved.{1,150}life\.$/) },
    { kind: 'question', requestId, question: QUESTION },
    { kind: 'link', requestId, link },
    { kind: 'audio', requestId, uploadRef: requestId, offsetSec: 0 },
  ]);
  expect(bodiesOf('/uploadAudio')[0].subarray(0, 64).includes('webm')).toBe(true);
  const writes = bodiesOf(':commit').flatMap((body) => JSON.parse(body).writes);
  expect(new Set(writes.flatMap(Object.keys))).toEqual(new Set(['delete']));
});
