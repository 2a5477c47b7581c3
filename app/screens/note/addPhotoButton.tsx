import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '../../components/button';
import { MenuSheet } from '../../components/menuSheet';
import { CameraRefused, type PhotoOrigin } from '../../ports/photoSource';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';

interface Props {
  noteId: string;
  /** The place in the audio, with which the photo is stamped as the camera opens. */
  audioSec?: () => number | null;
  /** An icon alone, where there is no room for the words. */
  compact?: boolean;
}

export function AddPhotoButton({ noteId, audioSec, compact }: Props): ReactElement {
  const { photos, notices, device } = useServices();
  const [choosing, setChoosing] = useState(false);
  const add = useAction(async (origin: PhotoOrigin) => {
    try {
      await photos.add(noteId, origin, audioSec?.() ?? null);
    } catch (error) {
      if (!(error instanceof CameraRefused)) throw error;
      notices.show(error.message, { label: 'Open settings', run: device.openSettings });
    }
  });

  const button = { label: 'Add photo', icon: 'camera-outline', onPress: () => setChoosing(true) } as const;
  return (
    <>
      {compact ? (
        <IconButton {...button} disabled={add.busy} />
      ) : (
        <Button {...button} kind="outlined" busy={add.busy} />
      )}
      <MenuSheet
        visible={choosing}
        title="Add a photo"
        onDismiss={() => setChoosing(false)}
        items={[
          { label: 'Take a photo', icon: 'camera-outline', onPress: () => add.run('camera') },
          { label: 'Choose from gallery', icon: 'images-outline', onPress: () => add.run('gallery') },
        ]}
      />
    </>
  );
}
