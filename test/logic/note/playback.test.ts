import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { changeNote } from '../../../app/db/notes';
import { notes } from '../../../app/db/schema';
import { createPlaybackService } from '../../../app/workflows/playback/playbackService';
import { afterTest, testContext } from '../../support/ports';
import { addSermonNote } from '../../support/sermonNote';

const IN_PARTS = {
  audioUri: 'a.aac',
  audioParts: [
    { uri: 'a.aac', durationSec: 100.1 },
    { uri: 'b.m4a', durationSec: 199.9 },
    { uri: 'c.aac', durationSec: 300 },
  ],
};

async function setUp(fields?) {
  const context = await testContext();
  const recording = { store: createStore(() => ({ noteId: null })) };
  async function launch() {
    const playback = createPlaybackService(context, recording);
    afterTest(() => playback.shutDown());
    await playback.launch();
    return playback;
  }
  const { id } = await addSermonNote(context, fields);
  const notice = () => context.notices.store.getState().current?.message;
  return { ...context, recording, launch, playback: await launch(), id, notice };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('it plays at the chosen speed, names itself for the lock screen, and obeys a pause from there', async () => {
  const { playback, player, preferences, id } = await setUp({ speaker: 'Guest speaker' });
  await preferences.change({ playbackSpeed: 1.5 });
  await playback.play(id, 40);
  expect(player.track).toMatchObject({
    state: 'playing',
    positionSec: 40,
    speed: 1.5,
    title: 'Through the valley',
    speaker: 'Guest speaker',
  });

  await preferences.change({ playbackSpeed: 2 });
  player.track.report('paused', 43);
  expect(player.track.speed).toBe(2);
  expect(playback.store.getState()).toEqual({ noteId: id, positionSec: 43, playing: false, cuedSec: 40 });
});

test('quick skips add up, stay within the audio and make no sound', async () => {
  const { playback, player, id } = await setUp();
  await Promise.all([-15, 15, 15, 15].map((by) => playback.skip(id, by)));
  expect(playback.store.getState()).toMatchObject({ positionSec: 45, playing: false });
  expect(player.open).not.toHaveBeenCalled();
});

test('each note resumes where it stopped, after another note and after a kill', async () => {
  const { playback, player, launch, library, id } = await setUp();
  const other = await addSermonNote({ library });
  await playback.play(id);
  player.track.report('playing', 3);
  await playback.play(other.id);
  player.track.report('playing', 77);

  const relaunched = await launch();
  await relaunched.play(other.id);
  expect(player.track.positionSec).toBe(77);
  await relaunched.play(id);
  expect(player.track.positionSec).toBe(3);
});

test('audio in several parts plays as one, and starts again after its end', async () => {
  const { playback, player, id } = await setUp(IN_PARTS);
  await playback.play(id, 110.1);
  expect(player.track).toMatchObject({ url: expect.stringContaining('b.m4a'), positionSec: 10 });

  player.track.report('ended');
  player.track.report('ended');
  await settle();
  expect(player.track).toMatchObject({
    url: expect.stringContaining('c.aac'),
    state: 'playing',
    positionSec: 0,
  });
  player.track.report('playing', 12);
  expect(playback.store.getState().positionSec).toBe(312);

  player.track.report('ended');
  await settle();
  expect(playback.store.getState()).toMatchObject({ positionSec: 600, playing: false });
  await playback.play(id);
  expect(player.track).toMatchObject({
    url: expect.stringContaining('a.aac'),
    state: 'playing',
    positionSec: 0,
  });
});

test('a recording closes the player, and nothing plays until it is saved', async () => {
  const { playback, player, recording, notice, id } = await setUp();
  await playback.play(id, 30);
  recording.store.setState({ noteId: 'live' });
  await playback.play(id);
  expect(player.track.state).toBe('closed');
  expect(notice()).toMatch('while you’re recording');

  recording.store.setState({ noteId: null });
  await playback.play(id);
  expect(player.track).toMatchObject({ state: 'playing', positionSec: 30 });
});

test.each([
  ['the note is deleted', 'closed', (db) => db.delete(notes)],
  ['its audio is removed', 'closed', (db, id) => changeNote(db, id, { audioUri: null }, new Date())],
  ['it is only renamed', 'playing', (db, id) => changeNote(db, id, { title: 'Psalm 23' }, new Date())],
])('when %s, the track is %s', async (_, state, change) => {
  const { playback, player, library, notice, id } = await setUp();
  await playback.play(id);
  await change(library.db, id);
  await settle();
  expect(player.track.state).toBe(state);
  expect(playback.store.getState().playing).toBe(state === 'playing');
  expect(notice()).toBeUndefined();
});

test('a file that will not open, or fails midway, is reported and can be tried again', async () => {
  const { playback, player, notices, notice, id } = await setUp();
  player.open.mockRejectedValueOnce(new Error('Source error'));
  await playback.play(id, 20);
  expect(notice()).toMatch('couldn’t be played');
  expect(playback.store.getState().playing).toBe(false);

  notices.dismiss();
  await playback.play(id);
  player.track.report('failed');
  await settle();
  expect(notice()).toMatch('couldn’t be played');
  expect(player.track).toMatchObject({ state: 'closed', positionSec: 20 });
});

test('after any flurry of taps, at most one track is open and it agrees with the screen', async () => {
  const { playback, player, library, id } = await setUp(IN_PARTS);
  const other = await addSermonNote({ library });
  const tap = fc.tuple(
    fc.constantFrom('play', 'pause', 'seek', 'skip'),
    fc.constantFrom(id, other.id),
    fc.integer({ min: -50, max: 650 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(tap), async (taps) => {
      await Promise.all(taps.map(([command, noteId, seconds]) => playback[command](noteId, seconds)));
      const tracks = await Promise.all(player.open.mock.results.map(({ value }) => value));
      const [track, ...others] = tracks.filter(({ state }) => state !== 'closed');
      const { playing, positionSec } = playback.store.getState();
      const startSec = { 'b.m4a': 100.1, 'c.aac': 300 }[track?.url.slice(-5)] ?? 0;

      expect(others).toEqual([]);
      expect(track?.state === 'playing').toBe(playing);
      if (track) expect(startSec + track.positionSec).toBeCloseTo(positionSec);
    }),
    { seed: 23, numRuns: 60 },
  );
});
