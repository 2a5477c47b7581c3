import type { ComponentProps, ReactElement } from 'react';
import { formatAudioTime } from '../../../core/audioTime';
import { Text } from '../../components/text';
import { useRecording } from '../../store/recording';

/** The running time, in a component of its own so that each second redraws nothing else. */
export function ElapsedTime(props: Omit<ComponentProps<typeof Text>, 'children' | 'style'>): ReactElement {
  const elapsedSec = useRecording((state) => state.elapsedSec);
  return (
    <Text {...props} style={{ fontVariant: ['tabular-nums'] }}>
      {formatAudioTime(elapsedSec)}
    </Text>
  );
}
