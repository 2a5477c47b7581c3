import { memo, type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { formatAudioTime } from '../../../../core/audioTime';
import { IconButton } from '../../../components/button';
import { Icon } from '../../../components/icon';
import { MenuSheet } from '../../../components/menuSheet';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useKeyboardHeight } from '../../../components/useKeyboardHeight';
import { SPACE } from '../../../constants/layout';
import { addAudioMark } from '../../../db/audioMarks';
import { useAudioMarks } from '../../../store/noteParts';
import { useIsPlaying, usePlaybackPosition } from '../../../store/playback';
import { usePreference, useServices } from '../../../store/services';
import { useAction } from '../../../store/useAction';
import { themedSheet } from '../../../styles';
import { SeekBar } from './seekBar';

const SKIP_SEC = 15;
const SAME_MOMENT_SEC = 2;
const SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2];

function SpeedButton(): ReactElement {
  const styles = useSheet();
  const [speed, setSpeed] = usePreference('playbackSpeed');
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable label={`Speed, ${speed}×`} onPress={() => setChoosing(true)} style={styles.centered}>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {speed}×
        </Text>
      </Touchable>
      <MenuSheet
        visible={choosing}
        title="Speed"
        onDismiss={() => setChoosing(false)}
        items={SPEEDS.map((choice) => ({
          label: `${choice}×`,
          icon: 'speedometer-outline',
          checked: choice === speed,
          onPress: () => setSpeed(choice),
        }))}
      />
    </>
  );
}

function SkipButton({ noteId, back }: { noteId: string; back?: boolean }): ReactElement {
  const styles = useSheet();
  const { playback } = useServices();
  return (
    <Touchable
      label={`${back ? 'Rewind' : 'Forward'} ${SKIP_SEC} seconds`}
      repeats
      onPress={() => playback.skip(noteId, back ? -SKIP_SEC : SKIP_SEC)}
      style={styles.centered}
    >
      <Icon name={back ? 'play-back-outline' : 'play-forward-outline'} />
      <Text variant="meta" tone="hint" maxFontSizeMultiplier={1.3}>
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

function MarkButton({ noteId }: { noteId: string }): ReactElement {
  const { library, device } = useServices();
  const positionSec = usePlaybackPosition(noteId);
  const mark = useAction(async () => {
    await addAudioMark(library.db, noteId, positionSec);
    device.haptic('tap');
    AccessibilityInfo.announceForAccessibility(`Marked at ${formatAudioTime(positionSec)}`);
  });
  const marked = useAudioMarks(noteId).data?.some(
    ({ atSec }) => Math.abs(positionSec - atSec) < SAME_MOMENT_SEC,
  );
  return (
    <IconButton
      label={marked ? 'This moment is marked' : 'Mark this moment'}
      icon={marked ? 'flag' : 'flag-outline'}
      tone={marked ? 'accent' : 'text'}
      onPress={() => !marked && mark.run()}
    />
  );
}

/** Docked under the note, within reach of a thumb wherever it is scrolled to. */
export const PlayerBar = memo(function PlayerBar({
  noteId,
  durationSec,
}: {
  noteId: string;
  durationSec: number;
}) {
  const styles = useSheet();
  const { playback } = useServices();
  const playing = useIsPlaying(noteId);
  const typing = useKeyboardHeight() > 0;
  return (
    <View style={[styles.bar, typing && styles.slim]}>
      {!typing && <SeekBar noteId={noteId} durationSec={durationSec} />}
      <View style={styles.controls}>
        <SpeedButton />
        <SkipButton noteId={noteId} back />
        <IconButton
          label={playing ? 'Pause' : 'Play'}
          icon={playing ? 'pause' : 'play'}
          tone="onAccent"
          onPress={() => (playing ? playback.pause(noteId) : playback.play(noteId))}
          style={styles.play}
        />
        <SkipButton noteId={noteId} />
        <MarkButton noteId={noteId} />
      </View>
    </View>
  );
});

const useSheet = themedSheet((palette) => ({
  bar: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
  },
  slim: { paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  play: { width: 80, backgroundColor: palette.accent },
}));
