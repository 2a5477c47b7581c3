import { EventEmitter } from 'node:events';
import { createAudioPlayer } from 'expo-audio';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { createPhotoSource } from '../../app/adapters/photoSource';
import { createPlayer } from '../../app/adapters/player';
import { CameraRefused } from '../../app/ports/photoSource';
import { fakePlayer } from '../support/fakes/player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const SOURCE = { url: 'file:///sermon.m4a', title: 'Hope', speaker: 'Guest speaker' };

function nativePlayer(firstStatus = {}) {
  const events = new EventEmitter();
  const native = {
    isLoaded: false,
    playing: false,
    currentTime: 0,
    update: (changes) => events.emit('playbackStatusUpdate', { ...Object.assign(native, changes) }),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    play: () => native.update({ playing: true }),
    pause: () => native.update({ playing: false }),
    seekTo: jest.fn(async (currentTime) => native.update({ currentTime })),
    setActiveForLockScreen: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockImplementationOnce(() => {
    void Promise.resolve().then(() => native.update({ isLoaded: true, ...firstStatus }));
    return native;
  });
  return native;
}

test.each([
  ['the phone’s player', () => nativePlayer() && createPlayer()],
  ['its stand-in', fakePlayer],
])('%s reports each change until it is closed', async (_, makePlayer) => {
  const reports = [];
  const track = await makePlayer().open(SOURCE, ({ state, positionSec }) =>
    reports.push(`${state} ${positionSec}`),
  );
  await track.seek(42);
  track.play();
  track.pause();
  track.close();
  expect(reports).toEqual(['paused 42', 'playing 42', 'paused 42']);
});

test('the player seeks exactly, holds the lock screen while open, and leaves the audio session alone', async () => {
  const native = nativePlayer();
  const onStatus = jest.fn();
  const track = await createPlayer().open(SOURCE, onStatus);
  await track.seek(42);
  native.update({ didJustFinish: true });
  track.close();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    SOURCE.url,
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
  expect(native.seekTo).toHaveBeenCalledWith(42, 0, 0);
  expect(onStatus).toHaveBeenLastCalledWith({ state: 'ended', positionSec: 42 });
  expect(native.setActiveForLockScreen.mock.calls).toEqual([
    [true, { title: 'Hope', artist: 'Guest speaker' }, { showSeekBackward: true, showSeekForward: true }],
    [false],
  ]);
  expect(native.release).toHaveBeenCalled();
});

test('a file that the player cannot read is refused and released', async () => {
  const native = nativePlayer({ isLoaded: false, error: 'Source error' });
  await expect(createPlayer().open(SOURCE, jest.fn())).rejects.toThrow('Source error');
  expect(native.release).toHaveBeenCalled();
});

describe('photos', () => {
  const PICKED = { canceled: false, assets: [{ uri: 'file:///picked.heic' }] };

  function pictureOf(size) {
    const image = {
      ...size,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `file:///redrawn.${format}` }),
    };
    const drawing = { resize: jest.fn(), renderAsync: async () => image, release() {} };
    ImageManipulator.manipulate.mockReturnValueOnce(drawing);
    return drawing;
  }

  test.each([
    [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
    [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
    [{ width: 800, height: 600 }, []],
  ])('one of %j is redrawn, and the picker’s tagged copy removed', async (size, resizes) => {
    const files = { remove: jest.fn() };
    const drawing = pictureOf(size);
    picker.launchCameraAsync.mockResolvedValueOnce(PICKED);

    expect(await createPhotoSource(files).pick('camera')).toEqual(['file:///redrawn.jpeg']);
    expect(drawing.resize.mock.calls).toEqual(resizes);
    expect(files.remove).toHaveBeenCalledWith('file:///picked.heic');
  });

  test('backing out, a refusal and Android’s pending result each have their own outcome', async () => {
    const source = createPhotoSource({ remove: jest.fn() });
    picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await source.pick('gallery')).toEqual([]);

    picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await expect(source.pick('camera')).rejects.toBeInstanceOf(CameraRefused);

    pictureOf({ width: 1, height: 1 });
    picker.getPendingResultAsync
      .mockResolvedValueOnce(PICKED)
      .mockResolvedValueOnce({ code: 'E', message: 'Lost' });
    expect([await source.takePending(), await source.takePending()]).toEqual([['file:///redrawn.jpeg'], []]);
  });
});
