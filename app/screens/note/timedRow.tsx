import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { formatAudioTime } from '../../../core/audioTime';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { OPACITY, SPACE, TARGET } from '../../constants/layout';
import { TYPE } from '../../constants/type';
import { layout } from '../../styles';

/** Absent when the note has no audio. */
export type PlayFrom = (positionSec: number) => void;

interface TimestampProps {
  atSec: number;
  /** Without it, the time is only shown. */
  onPress?: () => void;
  /** What a screen reader says before the time. */
  action?: string;
}

export function Timestamp({ atSec, onPress, action = 'Play from' }: TimestampProps): ReactElement {
  const time = (
    <Text variant="smallLabel" tone={onPress ? 'accent' : 'hint'} style={styles.time}>
      {formatAudioTime(atSec)}
    </Text>
  );
  return onPress ? (
    <Touchable label={`${action} ${formatAudioTime(atSec)}`} onPress={onPress}>
      {time}
    </Touchable>
  ) : (
    time
  );
}

interface Props extends Omit<TimestampProps, 'atSec'> {
  atSec: number | null;
  /** A control at the row's end. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Content with its time in the margin. A thumb may land anywhere on it; a screen reader gets the time as the button. */
export function TimedRow({ atSec, accessory, style, children, ...timestamp }: Props): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={timestamp.onPress}
      style={({ pressed }) => [styles.row, style, pressed && timestamp.onPress && styles.pressed]}
    >
      {atSec !== null && <Timestamp atSec={atSec} {...timestamp} />}
      <View style={[layout.fill, styles.content]}>{children}</View>
      {accessory}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  pressed: { opacity: OPACITY.pressed },
  time: {
    minWidth: TARGET,
    paddingTop: SPACE.md,
    lineHeight: TYPE.body.lineHeight,
    fontVariant: ['tabular-nums'],
  },
  content: { paddingVertical: SPACE.md },
});
