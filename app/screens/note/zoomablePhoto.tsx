import { Image } from 'expo-image';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import { EmptyState } from '../../components/states';
import type { Attachment } from '../../db/schema';
import { useMediaUrl } from '../../store/noteParts';

interface Props {
  photo: Attachment;
  zoomRef: Ref<ResumableZoomRefType>;
  onSwipe: (direction: SwipeDirection) => void;
}

export function ZoomablePhoto({ photo, zoomRef, onSwipe }: Props): ReactElement {
  const url = useMediaUrl(photo.imageUri);
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [aspect, setAspect] = useState<number | null>(null);
  const [broken, setBroken] = useState(false);

  if (broken || url.isError) {
    return (
      <EmptyState
        icon="image-outline"
        title="This photo can’t be shown"
        hint="Its file is missing or damaged."
      />
    );
  }
  return (
    <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.frame}>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        onSwipe={(direction) => {
          'worklet';
          // The library calls this on the UI thread.
          scheduleOnRN(onSwipe, direction);
        }}
      >
        <Image
          source={url.data}
          // A copy on disk would outlive the photo.
          cachePolicy="memory"
          accessible
          accessibilityLabel={photo.text || 'Photo'}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => setAspect(source.width / source.height)}
          onError={() => setBroken(true)}
          style={fitContainer(aspect ?? frame.width / frame.height, frame)}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
