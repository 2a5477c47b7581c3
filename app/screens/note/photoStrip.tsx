import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { leadInTo } from '../../../core/notes/timeline';
import { SPACE } from '../../constants/layout';
import { usePhotos } from '../../store/noteParts';
import { PhotoThumbnail } from './photoThumbnail';
import { type PlayFrom, Timestamp } from './timedRow';

interface Props {
  noteId: string;
  large?: boolean;
  /** Given, each photo taken during the audio has its time beneath it. */
  playFrom?: PlayFrom;
}

/** Thumbnails that open full screen; nothing when there are none. Only those near the screen are drawn. */
export const PhotoStrip = memo(function PhotoStrip({ noteId, large, playFrom }: Props) {
  const photos = usePhotos(noteId).data;
  if (!photos?.length) return null;
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={7}
      windowSize={3}
      data={photos}
      renderItem={({ item: { atSec, ...photo }, index }) => (
        <View>
          <PhotoThumbnail photo={photo} label={`Photo ${index + 1} of ${photos.length}`} large={large} />
          {playFrom && atSec !== null && (
            <View style={styles.time}>
              <Timestamp action="Play photo at" atSec={atSec} onPress={() => playFrom(leadInTo(atSec))} />
            </View>
          )}
        </View>
      )}
      style={styles.strip}
      contentContainerStyle={styles.photos}
    />
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  photos: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
  time: { marginVertical: -SPACE.sm },
});
