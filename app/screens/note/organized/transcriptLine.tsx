import { memo } from 'react';
import { View } from 'react-native';
import { formatAudioTime } from '../../../../core/audioTime';
import { leadInTo, type TranscriptRow } from '../../../../core/notes/timeline';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { layout, themedSheet } from '../../../styles';
import { PhotoThumbnail } from '../photoThumbnail';
import { type PlayFrom, TimedRow } from '../timedRow';
import { CorrectButton } from './corrections';

const MOMENTS = {
  paragraph: { icon: 'create-outline', name: 'Your note' },
  photo: { icon: 'camera-outline', name: 'Your photo' },
  mark: { icon: 'flag', name: 'Your mark' },
} as const;

interface Props {
  noteId: string;
  row: TranscriptRow;
  /** These are the words being played. */
  current: boolean;
  playFrom?: PlayFrom;
}

export const TranscriptLine = memo(function TranscriptLine({ noteId, row, current, playFrom }: Props) {
  const styles = useSheet();

  if (row.kind === 'segment') {
    const { atSec, index, text } = row;
    return (
      <TimedRow
        atSec={atSec}
        onPress={playFrom && atSec !== null ? () => playFrom(atSec) : undefined}
        accessory={<CorrectButton place={{ part: 'transcript', index }} text={text} />}
        style={[styles.row, current && styles.current]}
      >
        <Text tone={current ? 'text' : 'scripture'} selectable={!playFrom}>
          {text}
        </Text>
      </TimedRow>
    );
  }

  const { icon, name } = MOMENTS[row.kind];
  return (
    <TimedRow
      atSec={row.atSec}
      action={`Play ${name.toLowerCase()} from`}
      onPress={playFrom && (() => playFrom(leadInTo(row.atSec)))}
      style={[styles.row, styles.moment]}
    >
      <View style={[layout.row, styles.caption]}>
        <Icon name={icon} size="meta" tone="hint" />
        <Text variant="meta" tone="hint">
          {name}
        </Text>
      </View>
      {row.kind === 'paragraph' && <Text>{row.text}</Text>}
      {row.kind === 'photo' && (
        <PhotoThumbnail
          large
          photo={{ ...row, noteId }}
          label={`Photo taken at ${formatAudioTime(row.atSec)}`}
        />
      )}
    </TimedRow>
  );
});

const useSheet = themedSheet((palette) => ({
  row: {
    marginHorizontal: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { borderColor: palette.accent, backgroundColor: palette.accentWash },
  moment: { marginVertical: SPACE.xs, backgroundColor: palette.card },
  caption: { minHeight: SPACE.xl },
}));
