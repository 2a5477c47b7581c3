import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { layout } from '../../styles';
import { ElapsedTime } from './elapsedTime';
import { LevelMeter } from './levelMeter';
import { RecordingStatus } from './recordingStatus';

export const RecordingHead = (): ReactElement => (
  <View style={[layout.gutter, styles.head]}>
    <View style={[layout.row, styles.line]}>
      <ElapsedTime variant="figure" role="timer" maxFontSizeMultiplier={1.2} />
      <RecordingStatus />
    </View>
    <LevelMeter />
  </View>
);

const styles = StyleSheet.create({
  head: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  line: { justifyContent: 'space-between' },
});
