import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Paragraph, paragraphsOf } from '../../../core/notes/paragraphTimes';
import { leadInTo } from '../../../core/notes/timeline';
import { Button, IconButton } from '../../components/button';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { SPACE } from '../../constants/layout';
import type { Note } from '../../db/schema';
import { useAudioMarks, usePhotos } from '../../store/noteParts';
import { useServices } from '../../store/services';
import { layout } from '../../styles';
import { AddPhotoButton } from './addPhotoButton';
import { MarkChips } from './markChips';
import { NoteEditor } from './noteEditor';
import { PhotoStrip } from './photoStrip';
import { ReferenceChips } from './referenceChips';
import { type PlayFrom, TimedRow } from './timedRow';

const FOLDED_PARAGRAPHS = 2;
const WRITING_ROOM = 264;

interface ParagraphsProps {
  paragraphs: Paragraph[];
  folded: boolean;
  playFrom?: PlayFrom;
}

function Paragraphs({ paragraphs, folded, playFrom }: ParagraphsProps): ReactElement | null {
  if (paragraphs.length === 0) return null;
  return (
    <Card style={styles.paragraphs}>
      {paragraphs.slice(0, folded ? FOLDED_PARAGRAPHS : undefined).map(({ text, atSec }, index) => {
        const play = playFrom && atSec !== null ? () => playFrom(leadInTo(atSec)) : undefined;
        return (
          <TimedRow key={index} atSec={play ? atSec : null} onPress={play}>
            <Text numberOfLines={folded ? 1 : undefined}>{text}</Text>
          </TimedRow>
        );
      })}
    </Card>
  );
}

interface Props {
  note: Note;
  /** Beside an organized note they start folded to a few lines, which keeps it on the first screen. */
  foldable: boolean;
  playFrom?: PlayFrom;
}

/** What the user typed, marked and photographed. */
export function OwnNotes({ note, foldable, playFrom }: Props): ReactElement {
  const { playback, drafts } = useServices();
  const [editing, setEditing] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const [blankPage] = useState(
    note.source === 'written' && note.updatedAt === note.createdAt && !note.userText,
  );
  const photos = usePhotos(note.id).data ?? [];
  const storedMarks = useAudioMarks(note.id).data;
  const marks = (playFrom && storedMarks) ?? [];

  const paragraphs = paragraphsOf(note).filter(({ text }) => text.trim());
  // With nothing to fold or to play, the field itself is the best way to read them.
  const readable =
    foldable || (playFrom !== undefined && [...paragraphs, ...marks].some(({ atSec }) => atSec !== null));
  const folded = foldable && !unfolded && !editing;
  const isEmpty = paragraphs.length + photos.length + marks.length === 0;

  function audioSec(): number | null {
    const { noteId, playing, positionSec } = playback.store.getState();
    return noteId === note.id && playing ? positionSec : null;
  }

  if (foldable && isEmpty && !editing) {
    return (
      <View style={styles.heading}>
        <Touchable label="Add your own notes" onPress={() => setEditing(true)} style={layout.fill}>
          <Card style={[layout.row, styles.invitation]}>
            <Icon name="create-outline" tone="hint" />
            <Text tone="hint" style={layout.shrink}>
              Add your own notes
            </Text>
          </Card>
        </Touchable>
        <AddPhotoButton noteId={note.id} audioSec={audioSec} compact />
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <View style={[styles.heading, styles.wrapping]}>
        <Text variant="subtitle" role="heading">
          Your notes
        </Text>
        <View style={styles.controls}>
          {foldable && !editing && (
            <Button
              kind="text"
              label={folded ? 'Show all' : 'Show less'}
              onPress={() => setUnfolded(folded)}
            />
          )}
          <AddPhotoButton noteId={note.id} audioSec={audioSec} compact />
          {readable && !editing && (
            <IconButton label="Edit notes" icon="create-outline" onPress={() => setEditing(true)} />
          )}
          {readable && editing && (
            <Button kind="text" label="Done" onPress={async () => setEditing(!(await drafts.flush()))} />
          )}
        </View>
      </View>
      {editing || !readable ? (
        <NoteEditor
          note={note}
          audioSec={audioSec}
          minHeight={note.source === 'written' ? WRITING_ROOM : undefined}
          autoFocus={editing || blankPage}
          onFocus={() => setEditing(true)}
        />
      ) : (
        <View>
          <Paragraphs paragraphs={paragraphs} folded={folded} playFrom={playFrom} />
          {!folded && <ReferenceChips noteId={note.id} text={note.userText} />}
        </View>
      )}
      {playFrom && !folded && <MarkChips noteId={note.id} playFrom={playFrom} editing={editing} />}
      <PhotoStrip noteId={note.id} large={!folded} playFrom={folded ? undefined : playFrom} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md, marginBottom: -SPACE.xs },
  wrapping: { flexWrap: 'wrap' },
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  invitation: { marginRight: SPACE.xs, paddingVertical: SPACE.md },
  paragraphs: { gap: 0, paddingVertical: 0 },
});
