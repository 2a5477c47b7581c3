import type { ReactElement } from 'react';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { useRecording } from '../../store/recording';
import { themedSheet } from '../../styles';
import { ElapsedTime } from './elapsedTime';
import { useOpenRecord } from './useOpenRecord';

const DIAMETER = 62;

/** The middle of the tab bar. While a recording is open it shows the running time. */
export function RecordDisc(): ReactElement {
  const styles = useSheet();
  const phase = useRecording((state) => state.phase);
  const isOpen = phase !== 'idle';
  return (
    <Touchable
      label={isOpen ? 'Open the recording' : 'Record a sermon'}
      onPress={useOpenRecord()}
      style={[styles.disc, isOpen && styles.live]}
    >
      <Icon name={phase === 'paused' ? 'pause' : 'mic'} size={isOpen ? 'inline' : 'large'} tone="onAccent" />
      {isOpen && <ElapsedTime variant="meta" tone="onAccent" allowFontScaling={false} />}
    </Touchable>
  );
}

const useSheet = themedSheet((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    backgroundColor: palette.accent,
  },
  live: { backgroundColor: palette.live },
}));
