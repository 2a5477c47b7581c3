import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { themedSheet } from '../styles';

interface Props {
  label: string;
  /** With one step it is a plain progress bar. */
  steps: number;
  /** How many steps are filled; a fraction fills part of one. */
  reached: number;
}

export function StepBar({ label, steps, reached }: Props): ReactElement {
  const styles = useSheet();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * reached) / steps)}
      style={styles.bar}
    >
      {Array.from({ length: steps }, (_, step) => (
        <View key={step} style={styles.track}>
          <View style={[styles.filled, { width: `${100 * Math.min(1, Math.max(0, reached - step))}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  bar: { flexDirection: 'row', gap: SPACE.xs },
  track: { flex: 1, height: 5, overflow: 'hidden', borderRadius: RADIUS.mark, backgroundColor: palette.line },
  filled: { height: '100%', backgroundColor: palette.accent },
}));
