/** Stands still until a test moves its `track`, which is the one opened last. */
export function fakePlayer() {
  const player = {
    track: null,
    open: jest.fn(async (source, onStatus) => {
      const track = {
        ...source,
        state: 'paused',
        positionSec: 0,
        speed: 1,
        /** What the native player would tell: time passing, the lock screen, the end or a fault. */
        report(state, positionSec = track.positionSec) {
          if (track.state === 'closed') throw new Error('The track was used after it was closed.');
          Object.assign(track, { state, positionSec });
          onStatus({ state, positionSec });
        },
        play: () => track.report('playing'),
        pause: () => track.report('paused'),
        seek: async (positionSec) => track.report(track.state, positionSec),
        setSpeed: (speed) => void (track.speed = speed),
        close: () => void (track.state = 'closed'),
      };
      return (player.track = track);
    }),
  };
  return player;
}
