import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { launchPhoneBrowser } from '../../../dev/scripts/phoneBrowser';

export { expect };

/** Each test is a fresh install. `microphone` is a WAV file that Chromium plays into the microphone, looping. */
export const test = base.extend({
  microphone: [undefined, { option: true }],
  context: async ({ microphone }, provide) => {
    const profile = mkdtempSync(join(tmpdir(), 'sundayleaf-'));
    const context = await launchPhoneBrowser(profile, { microphone });
    const uncaught = [];
    context.on('weberror', (event) => uncaught.push(event.error()));
    await provide(context);
    await context.close();
    rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
    expect(uncaught).toEqual([]);
  },
  page: ({ context }, provide) => provide(context.pages()[0]),
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const tab = (scope, name) => scope.getByRole('tab', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Text on the screen in front; those behind it are still in the page. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

/** Starts or restarts the app, and waits until all that a phone would have installed is loaded. */
export async function openApp(page) {
  await page.goto('/');
  await expect(tab(page, 'Home')).toBeVisible({ timeout: 60_000 });
  await expect(page.locator('html[data-bundled-loaded]')).toBeAttached();
}

/** Two taps on one spot, the second once `between` holds. The page's clock stands still, so they count as quick. */
export async function doubleTap(control, between) {
  const page = control.page();
  await control.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  for (const then of [between, () => page.clock.resume()]) {
    await page.mouse.down();
    await page.mouse.up();
    await then();
  }
}

const CONTROLS =
  'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';

const smallTargets = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
        .map(({ ariaLabel }) => ariaLabel),
    );

/** Every target is 48 points, and there is no WCAG AA violation on the screen as it stands, in either theme. */
export async function expectAccessible(page) {
  await expect.poll(() => smallTargets(page)).toEqual([]);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
    }).toPass({ timeout: 20_000 });
  }
}
