import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAudioTime } from '../../../core/audioTime';
import { leadInTo } from '../../../core/notes/timeline';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { SPACE } from '../../constants/layout';
import { addAudioMark, removeAudioMark } from '../../db/audioMarks';
import type { AudioMark } from '../../db/schema';
import { useAudioMarks } from '../../store/noteParts';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import type { PlayFrom } from './timedRow';

interface Props {
  noteId: string;
  playFrom: PlayFrom;
  /** A tap then removes the mark, where it would play it. */
  editing: boolean;
}

export function MarkChips({ noteId, playFrom, editing }: Props): ReactElement | null {
  const { library, notices } = useServices();
  const marks = useAudioMarks(noteId).data;
  const remove = useAction(async ({ id, atSec }: AudioMark) => {
    await removeAudioMark(library.db, id);
    notices.show('Mark removed', { label: 'Undo', run: () => addAudioMark(library.db, noteId, atSec) });
  });
  if (!marks?.length) return null;

  return (
    <View style={styles.marks}>
      {marks.map((mark) => (
        <Touchable
          key={mark.id}
          label={`${editing ? 'Remove' : 'Play'} mark at ${formatAudioTime(mark.atSec)}`}
          onPress={() => (editing ? remove.run(mark) : playFrom(leadInTo(mark.atSec)))}
          style={styles.mark}
        >
          <Icon name="flag" size="meta" tone="accent" />
          <Text variant="smallLabel" tone="accent">
            {formatAudioTime(mark.atSec)}
          </Text>
          {editing && <Icon name="close-circle" size="inline" tone="inactive" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gutter },
  mark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
