import Slider from '@react-native-community/slider';
import { memo, type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { formatAudioTime } from '../../../../core/audioTime';
import { Text } from '../../../components/text';
import { RADIUS, SPACE, TARGET } from '../../../constants/layout';
import { useAudioMarks } from '../../../store/noteParts';
import { usePlaybackPosition } from '../../../store/playback';
import { useServices } from '../../../store/services';
import { layout, themedSheet } from '../../../styles';
import { usePalette } from '../../../theme';

interface Props {
  noteId: string;
  durationSec: number;
}

/** How many swipes of a screen reader cross the whole audio. */
const SPOKEN_STEPS = 20;
const THUMB_RADIUS = 10;

const MarkTicks = memo(function MarkTicks({ noteId, durationSec }: Props) {
  const styles = useSheet();
  return (
    <View style={styles.ticks}>
      {useAudioMarks(noteId).data?.map(({ id, atSec }) => (
        <View key={id} style={[styles.tick, { left: `${100 * Math.min(1, atSec / durationSec)}%` }]} />
      ))}
    </View>
  );
});

export function SeekBar({ noteId, durationSec }: Props): ReactElement {
  const styles = useSheet();
  const palette = usePalette();
  const { playback } = useServices();
  const positionSec = usePlaybackPosition(noteId);
  const dragging = useRef(false);
  const [draggedTo, setDraggedTo] = useState<number | null>(null);
  const shownSec = draggedTo ?? positionSec;

  async function release(toSec: number): Promise<void> {
    dragging.current = false;
    await playback.seek(noteId, toSec);
    setDraggedTo(null);
  }

  const time = (seconds: number): ReactElement => (
    <Text variant="meta" tone="hint" maxFontSizeMultiplier={1.5} aria-hidden style={styles.time}>
      {formatAudioTime(seconds)}
    </Text>
  );

  // The native slider speaks a percentage and, moved by a screen reader, never says that it was let go.
  return (
    <View style={layout.row}>
      {time(shownSec)}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Place in the audio"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={`${formatAudioTime(shownSec)} of ${formatAudioTime(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          playback.skip(
            noteId,
            (nativeEvent.actionName === 'increment' ? durationSec : -durationSec) / SPOKEN_STEPS,
          )
        }
        style={layout.fill}
      >
        <MarkTicks noteId={noteId} durationSec={durationSec} />
        <View aria-hidden>
          <Slider
            tapToSeek
            maximumValue={durationSec}
            value={shownSec}
            onSlidingStart={() => void (dragging.current = true)}
            onValueChange={(toSec) => dragging.current && setDraggedTo(toSec)}
            onSlidingComplete={release}
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.outline}
            thumbTintColor={palette.accent}
            style={styles.slider}
          />
        </View>
      </View>
      {time(durationSec)}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  time: { minWidth: 38, textAlign: 'center', fontVariant: ['tabular-nums'] },
  slider: { height: TARGET },
  ticks: { position: 'absolute', top: SPACE.md, left: THUMB_RADIUS, right: THUMB_RADIUS },
  tick: {
    position: 'absolute',
    width: 3,
    height: 7,
    marginLeft: -1.5,
    borderRadius: RADIUS.mark,
    backgroundColor: palette.accent,
  },
}));
