import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { useRecording, useRecordingNoteId } from '../../store/recording';
import { layout, themedSheet } from '../../styles';
import { ElapsedTime } from './elapsedTime';
import { RecordingStatus, useRecordingStatus } from './recordingStatus';
import { useOpenRecord } from './useOpenRecord';

function OpenBar(): ReactElement {
  const styles = useSheet();
  const { label } = useRecordingStatus();
  const isInterrupted = useRecording(({ interruption }) => interruption !== null);
  const isInView = useIsFocused();
  return (
    <Touchable label={`${label}. Back to the recording`} onPress={useOpenRecord()} style={styles.bar}>
      <View style={layout.fill}>
        <RecordingStatus />
        {isInterrupted && (
          <Text variant="meta" tone="hint">
            Recording was interrupted
          </Text>
        )}
      </View>
      {isInView && <ElapsedTime variant="smallLabel" />}
      <Icon name="chevron-forward" size="inline" tone="hint" />
    </Touchable>
  );
}

/** Atop every page but Record while a recording is open; leads back to it. */
export function RecordingBar(): ReactElement | null {
  const isOpen = useRecordingNoteId() !== null;
  const { name } = useRoute();
  return isOpen && name !== 'Record' ? <OpenBar /> : null;
}

const useSheet = themedSheet((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentWash,
  },
}));
