import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { leadInTo } from '../../../core/notes/timeline';
import { Button, IconButton } from '../../components/button';
import { ConfirmDialog } from '../../components/dialog';
import { Sheet } from '../../components/sheet';
import { EmptyState } from '../../components/states';
import { Text } from '../../components/text';
import type { Attachment } from '../../db/schema';
import { usePhotos } from '../../store/noteParts';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import type { ScreenProps } from '../common/routes';
import { HearIt } from './hearIt';
import { ZoomablePhoto } from './zoomablePhoto';

const CLOSE_UP = 2.5;

function PhotoText({ text }: { text: string }): ReactElement {
  const { device, notices } = useServices();
  const [open, setOpen] = useState(false);
  const copy = useAction(async () => {
    await device.copyText(text);
    setOpen(false);
    notices.show('Copied');
  });
  return (
    <>
      <IconButton label="Text in this photo" icon="document-text-outline" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Text in this photo" onDismiss={() => setOpen(false)}>
        <Text selectable>{text}</Text>
        <Text variant="meta" tone="hint">
          Read on this phone, so that search can find it. It may have mistakes.
        </Text>
        <Button kind="outlined" label="Copy" icon="copy-outline" onPress={copy.run} />
      </Sheet>
    </>
  );
}

function RemovePhoto({ photo, onRemoved }: { photo: Attachment; onRemoved: () => void }): ReactElement {
  const { photos } = useServices();
  const [asking, setAsking] = useState(false);
  const remove = useAction(async () => {
    setAsking(false);
    await photos.remove(photo);
    onRemoved();
  });
  return (
    <>
      <IconButton label="Remove photo" icon="trash-outline" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title="Remove this photo?"
        message="It is deleted from this note for good."
        confirmLabel="Remove"
        destructive
        onConfirm={remove.run}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

export function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>): ReactElement {
  const { noteId, photoId } = route.params;
  const query = usePhotos(noteId);
  const photos = query.data ?? [];
  const zoom = useRef<ResumableZoomRefType>(null);
  const [turnedTo, setTurnedTo] = useState<number | null>(null);
  const opened = photos.findIndex(({ id }) => id === photoId);
  if (turnedTo === null && opened >= 0) setTurnedTo(opened);

  const index = Math.min(turnedTo ?? opened, photos.length - 1);
  const photo = photos[index];
  if (!photo) {
    return (
      <Page title="Photo">
        <Loaded query={query}>
          {() => <EmptyState icon="image-outline" title="This photo was removed" />}
        </Loaded>
      </Page>
    );
  }

  const turn = (step: number): void => setTurnedTo(photos[index + step] ? index + step : index);
  const toggleZoom = (): void => zoom.current?.zoom(zoom.current.getState().scale > 1 ? 1 : CLOSE_UP);
  return (
    <Page
      title={`Photo ${index + 1} of ${photos.length}`}
      scroll={false}
      actions={
        <>
          {photo.text ? <PhotoText text={photo.text} /> : null}
          <IconButton label="Zoom in or out" icon="expand-outline" onPress={toggleZoom} />
          <RemovePhoto photo={photo} onRemoved={() => photos.length === 1 && navigation.goBack()} />
        </>
      }
      footer={
        <View style={[layout.row, styles.controls]}>
          <IconButton
            label="Previous photo"
            repeats
            icon="chevron-back"
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          {photo.atSec !== null && (
            <HearIt noteId={noteId} citation={{ quote: '', atSec: leadInTo(photo.atSec) }} />
          )}
          <IconButton
            label="Next photo"
            repeats
            icon="chevron-forward"
            disabled={!photos[index + 1]}
            onPress={() => turn(1)}
          />
        </View>
      }
    >
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        zoomRef={zoom}
        onSwipe={(direction) => turn({ left: 1, right: -1, up: 0, down: 0 }[direction])}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ controls: { justifyContent: 'space-between' } });
