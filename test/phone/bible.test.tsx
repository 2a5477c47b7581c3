import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listMarks } from '../../app/db/bibleMarks';
import { flashcards } from '../../app/db/schema';
import { testPorts } from '../support/ports';
import { renderApp } from '../support/renderApp';
import { launchServices } from '../support/services';

async function press(name) {
  const target = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(target));
}

const sheetClosed = () => waitFor(() => expect(screen.queryAllByLabelText('Compare').length).toBe(0));

test('Home opens without the Bible, and a verse is then read, marked, shared and learned', async () => {
  const ports = testPorts();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const databases = { ...ports.databases, openBundled: () => held.then(ports.databases.openBundled) };
  const { library, device } = await renderApp(await launchServices({ ...ports, databases }));
  release();

  await press('Bible');
  fireEvent.changeText(await screen.findByLabelText('Search words or a reference'), 'ps 117');
  await press('Read Psalm 117');

  fireEvent(await screen.findByLabelText(/^Verse 1\./), 'longPress');
  expect(device.haptic).toHaveBeenCalledTimes(1);
  await press('Highlight green');
  await sheetClosed();
  expect(await listMarks(library.db)).toMatchObject([{ color: 'green', ref: { chapter: 117, verseEnd: 1 } }]);

  await press(/^Verse 1\..*Highlighted green/);
  await press('Share');
  await sheetClosed();
  expect(device.shareText).toHaveBeenCalledWith(
    'Praise Yahweh, all you nations! Extol him, all you peoples!\n— Psalm 117:1 (WEB)',
  );

  await press(/^Verse 2\./);
  await press('Make flashcard');
  await sheetClosed();
  expect(await library.db.select().from(flashcards)).toMatchObject([
    { back: expect.stringContaining('his loving kindness is great') },
  ]);
});
