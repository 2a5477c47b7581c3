import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { momentsOf, rowSpokenAt, type TranscriptRow, transcriptRows } from '../../../../core/notes/timeline';
import { Button } from '../../../components/button';
import { SPACE } from '../../../constants/layout';
import type { AiResult, Note } from '../../../db/schema';
import { useAudioMarks, usePhotos } from '../../../store/noteParts';
import { useIsPlaying } from '../../../store/playback';
import { useServices } from '../../../store/services';
import { layout } from '../../../styles';
import type { PlayFrom } from '../timedRow';
import { TranscriptLine } from './transcriptLine';
import { type PlaceRef, useFollowing } from './useFollowing';

export interface TranscriptProps {
  note: Note;
  result: AiResult;
  playFrom?: PlayFrom;
  /** The moment that the note was opened at, shown even when its audio is gone. */
  openedAtSec?: number;
  /** Where the reader was, kept while another tab is shown. */
  placeRef: PlaceRef;
  /** The reader is scrolling further into it. */
  onReadOn: () => void;
}

/** Scrolls by itself, drawing only the lines near the screen. */
export function TranscriptTab(
  props: TranscriptProps & { header: ReactElement; footer: ReactElement },
): ReactElement {
  const { note, result, playFrom, openedAtSec, placeRef, onReadOn, header, footer } = props;
  const { playback } = useServices();
  const photos = usePhotos(note.id).data;
  const marks = useAudioMarks(note.id).data;
  const rows = useMemo(
    () => transcriptRows(result, momentsOf(note, photos ?? [], marks ?? [])),
    [result, note, photos, marks],
  );
  const current = useStore(playback.store, ({ noteId, positionSec }) =>
    rowSpokenAt(rows, noteId === note.id ? positionSec : (openedAtSec ?? -Infinity)),
  );
  const playing = useIsPlaying(note.id);
  const list = useRef<FlashListRef<TranscriptRow>>(null);
  const { listEvents, strayed, rejoin } = useFollowing(list, current, placeRef);

  return (
    <View style={layout.fill}>
      <FlashList
        {...listEvents}
        ref={list}
        tabIndex={0}
        nestedScrollEnabled
        data={rows}
        getItemType={({ kind }) => kind}
        renderItem={({ item, index }) => (
          <TranscriptLine noteId={note.id} row={item} current={index === current} playFrom={playFrom} />
        )}
        onScrollEndDrag={(event) => {
          listEvents.onScrollEndDrag?.(event);
          if (event.nativeEvent.contentOffset.y > 0) onReadOn();
        }}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
      {playing && strayed && (
        <Button label="Follow the audio" icon="locate-outline" onPress={rejoin} style={styles.follow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
  footer: { padding: SPACE.gutter, paddingBottom: 2 * SPACE.section + SPACE.md },
  follow: { position: 'absolute', bottom: SPACE.md, alignSelf: 'center' },
});
