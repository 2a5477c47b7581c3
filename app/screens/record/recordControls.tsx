import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { formatAudioTime } from '../../../core/audioTime';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { addAudioMark } from '../../db/audioMarks';
import { useRecording } from '../../store/recording';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout, themedSheet } from '../../styles';
import { usePalette } from '../../theme';

const CONTROL_SIZE = 76;
/** Three controls share one line, also on a small phone with large text. */
const LARGEST_TEXT_SCALE = 1.3;

interface ControlProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  filled?: boolean;
  disabled: boolean;
  busy?: boolean;
}

function Control({ label, icon, onPress, filled, disabled, busy }: ControlProps): ReactElement {
  const styles = useSheet();
  const palette = usePalette();
  const ink = filled ? 'onAccent' : 'text';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.control, filled && styles.filled]}
    >
      {busy ? (
        <ActivityIndicator color={palette[ink]} aria-hidden />
      ) : (
        <Icon name={icon} size="action" tone={ink} />
      )}
      <Text variant="smallLabel" tone={ink} maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

function MarkButton({ noteId, disabled }: { noteId: string; disabled: boolean }): ReactElement {
  const styles = useSheet();
  const { recording, library, device } = useServices();
  const [markedSec, setMarkedSec] = useState<number | null>(null);
  const mark = useAction(async () => {
    const atSec = recording.audioSec();
    const isRepeat = atSec !== null && markedSec !== null && Math.abs(atSec - markedSec) < 1;
    if (atSec === null || isRepeat) return;
    await addAudioMark(library.db, noteId, atSec);
    setMarkedSec(atSec);
    device.haptic('tap');
  });

  return (
    <Touchable
      label="Mark"
      onPress={() => mark.run()}
      disabled={disabled}
      style={[styles.control, styles.mark]}
    >
      <View style={layout.row}>
        <Icon name="flag" />
        <Text variant="subtitle" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
          Mark
        </Text>
      </View>
      <Text variant="meta" tone="hint" centered aria-live="polite" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {markedSec === null ? 'this moment' : `Marked ${formatAudioTime(markedSec)}`}
      </Text>
    </Touchable>
  );
}

/** One line, so that it fits above the keyboard. Mark is the widest, to be found without looking. */
export function RecordControls({ noteId }: { noteId: string }): ReactElement {
  const styles = useSheet();
  const { recording } = useServices();
  const phase = useRecording((state) => state.phase);
  const isPaused = phase === 'paused';
  const hasStopped = phase === 'saving' || phase === 'idle';
  const toggle = useAction(isPaused ? recording.resume : recording.pause);
  const stop = useAction(recording.stop);

  return (
    <View style={styles.controls}>
      <Control
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'mic' : 'pause'}
        onPress={toggle.run}
        disabled={hasStopped}
      />
      <MarkButton noteId={noteId} disabled={hasStopped} />
      <Control label="Stop" icon="stop" onPress={stop.run} disabled={hasStopped} busy={hasStopped} filled />
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  controls: { flexDirection: 'row', gap: SPACE.md },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: CONTROL_SIZE,
    minHeight: CONTROL_SIZE,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
  mark: { flex: 1, gap: 0, borderWidth: 1, borderColor: palette.outline },
  // Not the accent, which in the dark theme is a white that would light up a dim room.
  filled: { backgroundColor: palette.live },
}));
