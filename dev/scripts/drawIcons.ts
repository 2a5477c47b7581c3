import { readFileSync } from 'node:fs';
import { LIGHT } from '../../app/constants/colors';
import { launchPhoneBrowser } from './phoneBrowser';

/** `share` is how much of the width the mark takes; Android crops an adaptive icon to its middle. */
const ICONS = [
  { name: 'icon', size: 1024, share: 0.62, background: LIGHT.accent },
  { name: 'adaptiveIcon', size: 1024, share: 0.46 },
  { name: 'notificationIcon', size: 96, share: 0.9 },
];

async function drawIcons(): Promise<void> {
  const browser = await launchPhoneBrowser('');
  const page = await browser.newPage();
  for (const { name, size, share, background = 'transparent' } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <div style="width: ${share * size}px; display: grid">${readFileSync('assets/mark.svg', 'utf8')}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
