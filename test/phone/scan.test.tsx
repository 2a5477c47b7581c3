import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createTextRecognizer } from '../../app/adapters/textRecognizer';
import { notes } from '../../app/db/schema';
import { CameraRefused } from '../../app/ports/photoSource';
import { textInReadingOrder } from '../../core/scripture/scan/readingOrder';
import { typeset } from '../support/fakes/textRecognizer';
import { testPorts } from '../support/ports';
import { renderApp } from '../support/renderApp';
import { launchServices } from '../support/services';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 2048, height: 1536 });

async function press(name) {
  const control = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(control));
}

function mlKitSees(text, { framed = true } = {}) {
  const lines = typeset(text).map((line) => ({
    elements: line.map(({ text, left, top, right, bottom }) => ({
      text,
      frame: framed ? { left, top, width: right - left, height: bottom - top } : undefined,
    })),
  }));
  TextRecognition.recognize.mockResolvedValue({ blocks: lines.map((line) => ({ lines: [line] })) });
}

test('the adapter gives ML Kit’s words with their places, or in its order when it has no frames', async () => {
  const text = 'Be still\nand know';
  mlKitSees(text);
  expect(await createTextRecognizer().recognize('file:///a.jpg')).toEqual(typeset(text));
  mlKitSees(text, { framed: false });
  expect(textInReadingOrder(await createTextRecognizer().recognize('file:///a.jpg'))).toBe(text);
});

test('a refused camera leads to settings, and a photo then becomes a scan note', async () => {
  const services = await renderApp(
    await launchServices(testPorts({ textRecognizer: createTextRecognizer() })),
  );
  services.photoSource.pick.mockRejectedValueOnce(new CameraRefused());
  await press('Scan');
  await press('Camera');
  await press('Open settings');
  expect(services.device.openSettings).toHaveBeenCalled();

  mlKitSees('The LORD is my shepherd;\nI shall not want.');
  await press('Camera');
  await press('Confirm');
  await press('Request study');
  await screen.findByText('What will be sent');
  expect(await services.library.db.select().from(notes)).toMatchObject([
    {
      source: 'scan',
      status: 'draft',
      title: 'Psalm 23:1',
      scanRef: { book: 'PSA', chapter: 23, verseStart: 1, verseEnd: 1 },
    },
  ]);
});
