import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../ports/filePicker';

export const createFilePicker = (): FilePicker => ({
  async pick(type) {
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: true, base64: false });
    const [picked] = assets ?? [];
    return picked ? { location: picked.uri, name: picked.name } : null;
  },
});
