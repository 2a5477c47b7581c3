import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import type { Tone } from '../../constants/colors';
import { useRecording } from '../../store/recording';
import { layout } from '../../styles';

interface Status {
  label: string;
  icon: IconName;
  tone: Tone;
}

const STATUSES = {
  idle: { label: 'Starting', icon: 'ellipse-outline', tone: 'hint' },
  recording: { label: 'Recording', icon: 'ellipse', tone: 'live' },
  silent: { label: 'No sound', icon: 'mic-off', tone: 'danger' },
  paused: { label: 'Paused', icon: 'pause', tone: 'hint' },
  interrupted: { label: 'Paused', icon: 'alert-circle', tone: 'danger' },
  saving: { label: 'Saving', icon: 'ellipse-outline', tone: 'hint' },
} satisfies Record<string, Status>;

export const useRecordingStatus = (): Status =>
  useRecording(({ phase, interruption, isSilent }) => {
    if (interruption) return STATUSES.interrupted;
    return isSilent ? STATUSES.silent : STATUSES[phase];
  });

export function RecordingStatus(): ReactElement {
  const { label, icon, tone } = useRecordingStatus();
  return (
    <View style={[layout.row, layout.shrink]}>
      <Icon name={icon} size="meta" tone={tone} />
      <Text variant="smallLabel" tone={tone} aria-live="polite" style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}
