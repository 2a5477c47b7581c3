import { withReader } from '../../app/ports/withReader';
import { withWriter } from '../../app/ports/withWriter';

/** Gives what it saw and asserts nothing, so that it also runs inside a browser. */
export async function exerciseFileStore(files) {
  const write = (path, ...runs) =>
    withWriter(files, path, async (writer) => {
      for (const run of runs) await writer.write(Uint8Array.from(run));
    });
  const read = (location, offset = 0) =>
    withReader(files, location, async (reader) => [...(await reader.read(offset, 10))]);

  await write('a/b/one', [9, 9, 9, 9, 9, 9]);
  await write('a/b/one', [1, 2], [3, 4]);
  const seen = {
    rewritten: await read('a/b/one'),
    tail: await read('a/b/one', 3),
    pastEnd: await read('a/b/one', 4),
  };

  await write('c/two', [7]);
  await files.copy(await files.urlOf('a/b/one'), 'c/copy');
  await files.move('a/b/one', 'c/two');
  await files.remove('c/never');
  return {
    ...seen,
    movedOver: await read('c/two'),
    sizes: [await files.size('c/copy'), await files.size('a/b/one')],
    lists: [(await files.list('c')).sort(), await files.list('a'), await files.list('nowhere')],
  };
}

export const FILE_STORE_BEHAVIOR = {
  rewritten: [1, 2, 3, 4],
  tail: [4],
  pastEnd: [],
  movedOver: [1, 2, 3, 4],
  sizes: [4, null],
  lists: [['c/copy', 'c/two'], [], []],
};
