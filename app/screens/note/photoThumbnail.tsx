import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { RADIUS } from '../../constants/layout';
import type { Attachment } from '../../db/schema';
import { useMediaUrl } from '../../store/noteParts';
import { themedSheet } from '../../styles';
import { useRouter } from '../common/routes';

interface Props {
  photo: Pick<Attachment, 'id' | 'noteId' | 'imageUri'>;
  label: string;
  large?: boolean;
}

export function PhotoThumbnail({ photo: { id, noteId, imageUri }, label, large }: Props): ReactElement {
  const styles = useSheet();
  const router = useRouter();
  const url = useMediaUrl(imageUri).data;
  return (
    <Touchable
      label={label}
      onPress={() => router.navigate('Photo', { noteId, photoId: id })}
      style={[styles.frame, large && styles.large]}
    >
      <Icon name="image-outline" tone="inactive" />
      {url ? (
        <Image
          source={url}
          recyclingKey={id}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Touchable>
  );
}

const useSheet = themedSheet((palette) => ({
  frame: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  large: { width: 128, height: 96 },
}));
