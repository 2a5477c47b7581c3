import { dirname } from 'node:path';
import { createAudioCutter } from '../../../app/adapters/audioCutter';
import { createRecorder } from '../../../app/adapters/recorder';
import { TAKE_FOLDERS } from '../../../app/ports/recorder';
import { createNodeFileStore } from '../../../dev/node/fileStore';
import { phone } from '../../support/fakes/nativeAudio';
import { fakeRecorder } from '../../support/fakes/recorder';
import { afterTest, tempFolder } from '../../support/ports';

jest.mock('expo-audio', () => jest.requireActual('../../support/fakes/nativeAudio').expoAudio);
jest.mock('expo-keep-awake', () => jest.requireActual('../../support/fakes/nativeAudio').expoKeepAwake);
jest.mock('react-native', () => jest.requireActual('../../support/fakes/nativeAudio').phone);

const CAUSES = { stopped: 'stopFromNotification', failed: 'resetMediaServices', full: 'reachMaxFileSize' };

/** The phone's adapter, with the stand-in's controls. */
function phoneRecorder(platform, root) {
  phone.reset(platform, { root });
  return {
    ...createRecorder(),
    set reach(reach) {
      phone.allowsMicrophone = reach !== null;
    },
    capture: async (seconds) => phone.recorder.hear(seconds),
    end: (ending) => phone.recorder[CAUSES[ending]](),
  };
}

describe.each([
  ['Android’s recorder', (root) => phoneRecorder('android', root)],
  ['iOS’s recorder', (root) => phoneRecorder('ios', root)],
  ['their stand-in', (root) => fakeRecorder(createNodeFileStore(root))],
])('%s', (_, create) => {
  async function prepared() {
    const root = tempFolder();
    const recorder = create(root);
    const options = { maxBytes: 1e6, onEnded: jest.fn() };
    await recorder.setMode(await recorder.requestAccess());
    const take = await recorder.prepare(options);
    const storedSec = async () =>
      (await createAudioCutter(createNodeFileStore(root)).measure(take.path))?.durationSec ?? 0;
    return { recorder, take, options, storedSec };
  }

  test('gives no access when the microphone is refused', async () => {
    const recorder = create(tempFolder());
    expect(await recorder.requestAccess()).toBe('background');
    recorder.reach = null;
    expect(await recorder.requestAccess()).toBeNull();
  });

  test('hears nothing before the start, and then stores sound as it comes', async () => {
    const { recorder, take, storedSec } = await prepared();
    afterTest(take.close);
    await recorder.capture(5);
    expect([take.read(), await storedSec()]).toMatchObject([{ isRecording: false, elapsedSec: 0 }, 0]);

    take.start();
    await recorder.capture(2);
    expect(take.read()).toEqual({ isRecording: true, elapsedSec: expect.closeTo(2, 1), levelDb: -20 });
    expect(await storedSec()).toBeCloseTo(2, 1);
  });

  test('closes a take without calling it ended, and gives the next its own file where recovery looks', async () => {
    const { recorder, take, options } = await prepared();
    take.start();
    await take.close();
    const next = await recorder.prepare(options);
    afterTest(next.close);

    expect(options.onEnded).not.toHaveBeenCalled();
    expect(next.path).not.toBe(take.path);
    expect(TAKE_FOLDERS).toContain(dirname(next.path));
  });

  test.each(Object.keys(CAUSES))('tells of a take that ended as %s, and keeps its sound', async (ending) => {
    const { recorder, take, options, storedSec } = await prepared();
    take.start();
    await recorder.capture(2);
    recorder.end(ending);
    await recorder.capture(3);
    await take.close();

    expect(options.onEnded.mock.calls).toEqual([[ending]]);
    expect(await storedSec()).toBeCloseTo(2, 1);
  });
});
