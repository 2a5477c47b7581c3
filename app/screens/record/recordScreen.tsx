import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { findNote } from '../../db/notes';
import { useLibraryQuery } from '../../store/queries';
import { useRecordingNoteId } from '../../store/recording';
import { useServices } from '../../store/services';
import { layout } from '../../styles';
import { AddPhotoButton } from '../note/addPhotoButton';
import { NoteEditor } from '../note/noteEditor';
import { PhotoStrip } from '../note/photoStrip';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { RecordControls } from './recordControls';
import { RecordingHead } from './recordingHead';
import { RecordingStart } from './recordingStart';
import { RecordingWarning } from './recordingWarning';

function Notes({ noteId }: { noteId: string }): ReactElement {
  const { audioSec } = useServices().recording;
  // Read once: the editor follows the text from there, and each save would otherwise fetch all of it again.
  const query = useLibraryQuery(['recordedNote', noteId], (db) => findNote(db, noteId), {
    gcTime: 0,
    enabled: ({ state }) => !state.data,
  });
  return (
    <Loaded query={query} placeholder={null}>
      {(note) => note && <NoteEditor note={note} audioSec={audioSec} fill />}
    </Loaded>
  );
}

function OpenRecording({ noteId }: { noteId: string }): ReactElement {
  const { audioSec } = useServices().recording;
  const router = useRouter();
  const isFocused = useIsFocused();
  const hasEnded = useRecordingNoteId() !== noteId;

  // Stop is not the only ending: storage may fill.
  useEffect(() => {
    if (hasEnded && isFocused) router.replace('Note', { noteId });
  }, [hasEnded, isFocused, noteId, router]);

  return (
    <Page title={null} scroll={false} footer={<RecordControls noteId={noteId} />}>
      <RecordingHead />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        <RecordingWarning />
        <View style={styles.notes}>
          <Notes noteId={noteId} />
        </View>
        <View style={layout.wrap}>
          <AddPhotoButton noteId={noteId} audioSec={audioSec} />
          <View style={styles.photos}>
            <PhotoStrip noteId={noteId} />
          </View>
        </View>
      </ScrollView>
    </Page>
  );
}

export function RecordScreen(): ReactElement {
  const recordingNoteId = useRecordingNoteId();
  // Kept once known, or the end of one recording would start another.
  const [noteId, setNoteId] = useState(recordingNoteId);
  if (noteId === null && recordingNoteId !== null) setNoteId(recordingNoteId);
  return noteId === null ? <RecordingStart /> : <OpenRecording noteId={noteId} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  notes: { flex: 1, minHeight: 160 },
  photos: {
    flex: 1,
    minWidth: 96,
    marginRight: -SPACE.gutter,
    paddingRight: SPACE.gutter,
    overflow: 'hidden',
  },
});
