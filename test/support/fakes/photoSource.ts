/** Gives one small real file a pick. `makePhoto` makes one for `mockResolvedValueOnce`. */
export function fakePhotoSource(files) {
  let taken = 0;

  async function makePhoto() {
    const location = `cache/photo-${++taken}.jpg`;
    const writer = await files.openWriter(location);
    await writer.write(Uint8Array.of(0xff, 0xd8, taken, 0xff, 0xd9));
    await writer.close();
    return location;
  }

  return { makePhoto, pick: jest.fn(async () => [await makePhoto()]), takePending: jest.fn(async () => []) };
}
