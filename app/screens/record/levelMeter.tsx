import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SPACE } from '../../constants/layout';
import { useServices } from '../../store/services';
import { themedSheet } from '../../styles';

const BARS = 24;

export function LevelMeter(): ReactElement {
  const styles = useSheet();
  const lit = useStore(useServices().recording.meter, ({ level }) => Math.round(level * BARS));
  return (
    <View
      accessible
      role="meter"
      aria-label="Input level"
      aria-valuemin={0}
      aria-valuemax={BARS}
      aria-valuenow={lit}
      style={styles.meter}
    >
      {Array.from({ length: BARS }, (_, bar) => (
        <View key={bar} style={[styles.bar, bar < lit && styles.lit]} />
      ))}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  meter: { flexDirection: 'row', gap: SPACE.xs, height: SPACE.sm },
  bar: { flex: 1, borderRadius: RADIUS.mark, backgroundColor: palette.line },
  lit: { backgroundColor: palette.live },
}));
