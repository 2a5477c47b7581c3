import { newId } from '../../core/ids';
import type { FileStore } from '../ports/fileStore';
import type { MediaStore } from '../ports/mediaStore';

/** Media in the document folder, under names made from ids: a picked file's own name may not be a safe path. */
export function createMediaStore(files: FileStore): MediaStore {
  return {
    async save(kind, sourceUri) {
      const extension = /\.[a-z\d]{1,5}$/.exec(sourceUri.toLowerCase())?.[0] ?? '';
      const uri = `media/${kind}/${newId()}${extension}`;
      await files.move(sourceUri, uri);
      return uri;
    },
    remove: (uri) => files.remove(uri),
    exists: async (uri) => (await files.size(uri)) !== null,
  };
}
