import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatAudioTime } from '../../../core/audioTime';
import type { Citation } from '../../../core/jobs/result';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { SPACE } from '../../constants/layout';
import { FONT } from '../../constants/type';
import { useHasAudio } from '../../store/playback';
import { useServices } from '../../store/services';
import { layout, themedSheet } from '../../styles';

interface Props {
  noteId: string;
  citation: Citation;
  /** Set where a player is on the screen. Elsewhere the sound stops when this leaves it. */
  besidePlayer?: boolean;
}

/** For this long after the cited words, the button is the way to stop them. */
const OFFERS_STOP_SEC = 30;

function HearButton({
  noteId,
  atSec,
  besidePlayer,
}: Omit<Props, 'citation'> & { atSec: number }): ReactElement {
  const styles = useSheet();
  const { playback } = useServices();
  const [pressed, setPressed] = useState(false);
  const sounding = useStore(
    playback.store,
    (state) =>
      pressed &&
      state.playing &&
      state.noteId === noteId &&
      state.cuedSec === atSec &&
      (!besidePlayer || (state.positionSec >= atSec - 1 && state.positionSec < atSec + OFFERS_STOP_SEC)),
  );

  useEffect(() => {
    if (pressed && !besidePlayer) return () => void playback.pause(noteId);
  }, [pressed, besidePlayer, playback, noteId]);

  const label = sounding ? 'Stop listening' : 'Hear it';
  return (
    <Touchable
      label={label}
      accessibilityHint={`At ${formatAudioTime(atSec)}`}
      onPress={() => {
        setPressed(true);
        void (sounding ? playback.pause(noteId) : playback.play(noteId, atSec));
      }}
      style={[layout.row, styles.button]}
    >
      <Icon name={sounding ? 'pause-circle' : 'play-circle-outline'} size="action" tone="accent" />
      <Text variant="smallLabel" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

/** The source's own support for a claim: its moment in the audio, or else its words. */
export function HearIt({ citation: { quote, atSec }, ...rest }: Props): ReactElement | null {
  const styles = useSheet();
  const hasAudio = useHasAudio(rest.noteId);
  if (atSec !== undefined && hasAudio !== false) {
    return <HearButton key={`${rest.noteId} ${atSec}`} atSec={atSec} {...rest} />;
  }
  return quote ? (
    <View style={styles.quotation}>
      <Text variant="secondary" tone="hint" selectable style={styles.words}>
        “{quote}”
      </Text>
    </View>
  ) : null;
}

const useSheet = themedSheet((palette) => ({
  button: { alignSelf: 'flex-start' },
  quotation: {
    marginVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    borderLeftWidth: 2,
    borderLeftColor: palette.line,
  },
  words: { fontFamily: FONT.serifItalic },
}));
