import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AudioRange } from '../../../core/audio/audioRange';
import { formatAudioTime } from '../../../core/audioTime';
import { moveEdge } from '../../../core/notes/chosenRange';
import { IconButton } from '../../components/button';
import { SwitchRow } from '../../components/rows';
import { Text } from '../../components/text';
import { TARGET } from '../../constants/layout';
import { layout } from '../../styles';
import { usePalette } from '../../theme';
import { HearIt } from '../note/hearIt';

const NUDGE_SEC = 5;

interface EdgeProps {
  label: string;
  noteId: string;
  atSec: number;
  durationSec: number;
  onMove: (toSec: number) => void;
}

function Edge({ label, noteId, atSec, durationSec, onMove }: EdgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View>
      <View style={layout.row}>
        <Text variant="label" style={layout.fill}>
          {label} at {formatAudioTime(atSec)}
        </Text>
        <HearIt noteId={noteId} citation={{ quote: '', atSec }} />
      </View>
      <View style={layout.row}>
        <IconButton
          label={`${label} ${NUDGE_SEC} seconds earlier`}
          icon="remove-circle-outline"
          onPress={() => onMove(atSec - NUDGE_SEC)}
        />
        <Slider
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(durationSec)}
          aria-valuenow={Math.floor(atSec)}
          aria-valuetext={formatAudioTime(atSec)}
          value={atSec}
          step={1}
          maximumValue={Math.ceil(durationSec)}
          onValueChange={onMove}
          thumbTintColor={palette.accent}
          minimumTrackTintColor={palette.outline}
          maximumTrackTintColor={palette.outline}
          style={styles.slider}
        />
        <IconButton
          label={`${label} ${NUDGE_SEC} seconds later`}
          icon="add-circle-outline"
          onPress={() => onMove(atSec + NUDGE_SEC)}
        />
      </View>
    </View>
  );
}

interface Props {
  noteId: string;
  durationSec: number;
  /** Null for all of it. */
  range: AudioRange | null;
  onChange: (range: AudioRange | null) => void;
}

export function PartChooser({ range, onChange, ...audio }: Props): ReactElement {
  const { durationSec } = audio;
  return (
    <>
      <SwitchRow
        icon="cut-outline"
        label="Send only a part"
        detail="Leave out music or prayer requests"
        value={range !== null}
        onChange={(on) => onChange(on ? { startSec: 0, endSec: durationSec } : null)}
      />
      {range && (
        <>
          <Edge
            {...audio}
            label="Start"
            atSec={range.startSec}
            onMove={(to) => onChange(moveEdge(range, 'startSec', to, durationSec))}
          />
          <Edge
            {...audio}
            label="End"
            atSec={range.endSec}
            onMove={(to) => onChange(moveEdge(range, 'endSec', to, durationSec))}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TARGET } });
