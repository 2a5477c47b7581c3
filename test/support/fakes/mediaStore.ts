/** Remembers each source in a map. Set `diskFull` and `save` fails. */
export function memoryMediaStore({ diskFull = false } = {}) {
  const saved = new Map();
  let count = 0;
  const store = {
    diskFull,
    async save(kind, sourceUri) {
      if (store.diskFull) throw new Error('ENOSPC: no space left on device');
      const uri = `media/${kind}/${++count}`;
      saved.set(uri, sourceUri);
      return uri;
    },
    remove: async (uri) => void saved.delete(uri),
    exists: async (uri) => saved.has(uri),
  };
  return store;
}
