import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AudioRange } from '../../../core/audio/audioRange';
import { formatAudioTime } from '../../../core/audioTime';
import { moveEdge } from '../../../core/notes/chosenRange';
import { leadInTo } from '../../../core/notes/timeline';
import { IconButton } from '../../components/button';
import { SwitchRow } from '../../components/rows';
import { Text } from '../../components/text';
import { TARGET } from '../../constants/layout';
import { layout } from '../../styles';
import { usePalette } from '../../theme';
import { HearIt } from '../note/hearIt';

const NUDGE_SEC = 5;

interface Props {
  noteId: string;
  durationSec: number;
  /** Null for all of it. */
  range: AudioRange | null;
  onChange: (range: AudioRange | null) => void;
}

interface EdgeProps extends Props {
  range: AudioRange;
  edge: keyof AudioRange;
  label: string;
}

function Edge({ label, edge, range, noteId, durationSec, onChange }: EdgeProps): ReactElement {
  const palette = usePalette();
  const atSec = range[edge];
  const movedTo = (toSec: number): AudioRange => moveEdge(range, edge, toSec, durationSec);
  const onMove = (toSec: number): void => onChange(movedTo(toSec));
  const [before, after] =
    edge === 'startSec' ? [palette.line, palette.accent] : [palette.accent, palette.line];

  return (
    <View>
      <View style={layout.row}>
        <Text variant="label" style={layout.fill}>
          {label} at {formatAudioTime(atSec)}
        </Text>
        <HearIt
          noteId={noteId}
          citation={{ quote: '', atSec: edge === 'endSec' ? leadInTo(atSec) : atSec }}
        />
      </View>
      <View style={layout.row}>
        <IconButton
          label={`${label} ${NUDGE_SEC} seconds earlier`}
          repeats
          icon="remove-circle-outline"
          onPress={() => onMove(atSec - NUDGE_SEC)}
        />
        <Slider
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(durationSec)}
          aria-valuenow={Math.floor(atSec)}
          aria-valuetext={formatAudioTime(atSec)}
          value={Math.ceil(atSec)}
          lowerLimit={movedTo(0)[edge]}
          upperLimit={Math.ceil(movedTo(durationSec)[edge])}
          tapToSeek
          step={1}
          maximumValue={Math.ceil(durationSec)}
          onValueChange={onMove}
          thumbTintColor={palette.accent}
          minimumTrackTintColor={before}
          maximumTrackTintColor={after}
          style={styles.slider}
        />
        <IconButton
          label={`${label} ${NUDGE_SEC} seconds later`}
          repeats
          icon="add-circle-outline"
          onPress={() => onMove(atSec + NUDGE_SEC)}
        />
      </View>
    </View>
  );
}

export function PartChooser(props: Props): ReactElement {
  const { durationSec, range, onChange } = props;
  return (
    <>
      <SwitchRow
        icon="cut-outline"
        label="Send only a part"
        detail="Skip music or prayer requests"
        value={range !== null}
        onChange={(on) => onChange(on ? { startSec: 0, endSec: durationSec } : null)}
      />
      {range && <Edge {...props} range={range} edge="startSec" label="Start" />}
      {range && <Edge {...props} range={range} edge="endSec" label="End" />}
    </>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TARGET } });
