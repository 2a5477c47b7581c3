import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/button';
import { SPACE } from '../../constants/layout';
import { layout } from '../../styles';
import { useRouter } from '../common/routes';
import { ElapsedTime } from './elapsedTime';
import { LevelMeter } from './levelMeter';
import { RecordingStatus } from './recordingStatus';

/** The timer stands where a title would, which leaves room to type above a small phone's keyboard. */
export function RecordingHead(): ReactElement {
  const router = useRouter();
  return (
    <View style={[layout.gutter, styles.head]}>
      <View style={layout.wrap}>
        <IconButton label="Back" icon="chevron-back" onPress={() => router.goBack()} style={styles.back} />
        <View style={styles.timer}>
          <ElapsedTime variant="figure" role="timer" maxFontSizeMultiplier={1.1} />
        </View>
        <RecordingStatus />
      </View>
      <LevelMeter />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  back: { marginLeft: -SPACE.lg, marginRight: -SPACE.sm },
  timer: { flexGrow: 1 },
});
