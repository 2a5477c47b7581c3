import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import type { Player, TrackStatus } from '../ports/player';

const STATUS_INTERVAL_MS = 250;
const PATIENCE_MS = 15_000;

function stateOf({ error, didJustFinish, playing }: AudioStatus): TrackStatus['state'] {
  if (error) return 'failed';
  if (didJustFinish) return 'ended';
  return playing ? 'playing' : 'paused';
}

/** Loading and seeking both end in a report that the player is ready, or in one of an error. */
function whenReady(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => settle('The player did not answer.'), PATIENCE_MS);
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (isLoaded || error) settle(error);
    });

    function settle(error: string | null): void {
      clearTimeout(timer);
      subscription.remove();
      if (error) reject(new Error(error));
      else resolve();
    }
  });
}

export const createPlayer = (): Player => ({
  async open({ url, title, speaker }, onStatus) {
    // Left to itself, a paused player on iOS shuts the audio session that a recording may be about to use.
    const player = createAudioPlayer(url, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });

    function release(): void {
      player.remove();
      player.release();
    }

    try {
      if (!player.isLoaded) await whenReady(player);
      player.setActiveForLockScreen(
        true,
        { title, artist: speaker ?? 'Sundayleaf' },
        { showSeekBackward: true, showSeekForward: true },
      );
    } catch (error) {
      release();
      throw error;
    }

    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({ state: stateOf(status), positionSec: status.currentTime }),
    );
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      async seek(positionSec) {
        if (player.currentTime === positionSec) return;
        // Without the two tolerances, iOS lands wherever is quickest.
        await Promise.all([whenReady(player), player.seekTo(positionSec, 0, 0)]);
      },
      setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
      close() {
        subscription.remove();
        player.pause();
        player.setActiveForLockScreen(false);
        release();
      },
    };
  },
});
