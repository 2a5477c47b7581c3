import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useHasAudio } from '../../store/playback';
import { useServices } from '../../store/services';
import type { ScreenProps } from '../common/routes';

/** What happens as a note is opened and left. */
export function useNoteVisit({ route, navigation }: ScreenProps<'Note'>): void {
  const { playback, recording, writtenNotes, notices } = useServices();
  const { noteId, atSec, play } = route.params;
  const hasAudio = useHasAudio(noteId);

  useFocusEffect(
    useCallback(() => {
      if (recording.store.getState().noteId === noteId) navigation.popTo('Record');
    }, [recording, navigation, noteId]),
  );

  useEffect(() => {
    if (!hasAudio) return;
    if (play) void playback.play(noteId, atSec);
    else if (atSec !== undefined) void playback.seek(noteId, atSec);
  }, [playback, hasAudio, noteId, atSec, play]);

  // Not on unmounting: Android may drop every screen while the camera is open or the phone is locked.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const openBeneath = navigation
          .getState()
          .routes.some(
            ({ key, name, params }) =>
              key !== route.key && name === 'Note' && (params as typeof route.params).noteId === noteId,
          );
        if (openBeneath) return;
        void playback.pause(noteId);
        writtenNotes.leave(noteId).catch(notices.showFailure);
      }),
    [navigation, route, playback, writtenNotes, notices, noteId],
  );
}
