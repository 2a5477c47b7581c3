import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { newId } from '../../core/ids';
import { UserError } from '../../core/userError';
import type { FilePicker } from '../ports/filePicker';
import { type FileStore, TEMP_FOLDER } from '../ports/fileStore';

const NOT_COPIED =
  'That file couldn’t be opened. Download it first if it is stored online, and check that the phone has free space.';

export function createFilePicker(files: Pick<FileStore, 'copy' | 'remove'>): FilePicker {
  async function copyIn(uri: string): Promise<string> {
    const path = `${TEMP_FOLDER}/${newId()}`;
    try {
      await files.copy(uri, path);
      return path;
    } catch (cause) {
      await files.remove(path);
      throw new UserError(NOT_COPIED, { cause });
    }
  }

  return {
    async pick(type) {
      // Android's picker copies on the main thread, where a backup of gigabytes would freeze the app.
      const copyToCacheDirectory = Platform.OS !== 'android';
      const { assets } = await getDocumentAsync({ type, copyToCacheDirectory, base64: false });
      const [picked] = assets ?? [];
      if (!picked) return null;
      return { location: copyToCacheDirectory ? picked.uri : await copyIn(picked.uri), name: picked.name };
    },
  };
}
