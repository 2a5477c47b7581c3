import { button, expect } from './app';

/** A JPEG of a printed page. Each argument is the text of one column, with its line breaks. */
export async function printPage(page, ...columns) {
  const dataUrl = await page.evaluate((texts) => {
    const lines = texts.map((text) => text.split('\n'));
    const canvas = document.createElement('canvas');
    canvas.width = 1200;
    canvas.height = 120 + 44 * Math.max(...lines.map((column) => column.length));
    const pen = canvas.getContext('2d');
    pen.fillStyle = '#f4f0e6';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.fillStyle = '#222';
    pen.font = '30px NotoSerif-Regular';
    lines.forEach((column, across) =>
      column.forEach((line, down) => pen.fillText(line, 50 + (across * 1120) / lines.length, 80 + down * 44)),
    );
    return canvas.toDataURL('image/jpeg', 0.8);
  }, columns);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** From the Scan screen, picks a picture from the gallery and waits for the review. */
export async function scanPicture(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Confirm')).toBeVisible({ timeout: 90_000 });
}

/** From Home to the review of a page with this text. Gives the picture's bytes. */
export async function scanText(page, ...columns) {
  const picture = await printPage(page, ...columns);
  await button(page, 'Scan').click();
  await scanPicture(page, picture);
  return picture;
}
