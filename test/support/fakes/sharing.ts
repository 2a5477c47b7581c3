import { fileURLToPath } from 'node:url';

/** `shared` lists what reached the share sheet: a file with its `path` on disk, or a page with its `html`. */
export function fakeSharing() {
  const shared = [];
  return {
    shared,
    shareFile: jest.fn(async (file) => void shared.push({ ...file, path: fileURLToPath(file.url) })),
    sharePdf: jest.fn(async (page) => void shared.push(page)),
  };
}
