import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { Appearance, Platform } from 'react-native';
import { createFileStore } from '../../app/adapters/fileStore';
import { withWriter } from '../../app/ports/withWriter';
import * as queries from '../../app/store/queries';
import * as workflows from '../../app/workflows/services';
import bundled from '../../generated/bundled.json';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => {} }));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  cancelScheduledNotificationAsync: async () => {},
  getLastNotificationResponse: () => null,
}));

// expo-sqlite's statement API, over real SQLite.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const databases = jest.requireActual('../../dev/node/databases').createNodeDatabases();
    const connection = await (name === 'library.db' ? databases.openLibrary() : databases.openBundled());
    const prepareAsync = async (sql) => ({
      async executeForRawResultAsync(params) {
        const rows = await connection.query(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    });
    return { execAsync: connection.exec, prepareAsync };
  },
}));

const opening = jest.spyOn(workflows, 'openServices');
const creating = jest.spyOn(queries, 'createQueryClient');
const theming = jest.spyOn(Appearance, 'setColorScheme');
jest.requireActual('../../index');

test('the phone’s entry, with no Firebase settings, replaces an older Bible and opens every tab', async () => {
  const asset = {
    localUri: 'file:///mock/document/asset.db',
    downloaded: true,
    downloadAsync: async () => asset,
  };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  const files = createFileStore();
  for (const path of ['asset.db', 'SQLite/bundled-older.db', 'SQLite/library.db']) {
    await withWriter(files, path, (writer) => writer.write(Uint8Array.of(1)));
  }

  const [[Root]] = registerRootComponent.mock.calls;
  const { unmount } = render(<Root />);

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  expect(await screen.findByText(/^Genesis 1/)).toBeOnTheScreen();
  expect((await files.list('SQLite')).sort()).toEqual([
    `SQLite/bundled-${bundled.version}.db`,
    'SQLite/library.db',
  ]);
  expect(await files.size('asset.db')).toBe(Platform.OS === 'android' ? null : 1);
  for (const name of ['Bible', 'Saved', 'Library']) {
    fireEvent.press(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }

  const services = await opening.mock.results[0].value;
  expect(services.notices.store.getState().current).toBeNull();
  unmount();
  await services.preferences.change({ theme: 'dark' });
  expect(theming.mock.calls).toEqual([['unspecified'], ['dark']]);
  creating.mock.results[0].value.clear();
  await services.shutDown();
});
