import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { UserError } from '../../core/userError';
import type { FileStore } from '../ports/fileStore';
import { CameraRefused, type PhotoSource } from '../ports/photoSource';

/** Enough to read a page of small print. */
const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.8;

/** Only the pixels are written again, which leaves every tag behind. The picker's `exif: false` merely hides them. */
async function redraw(uri: string): Promise<string> {
  const drawing = ImageManipulator.manipulate(uri);
  try {
    let image = await drawing.renderAsync();
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      drawing.resize(image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
      image.release();
      image = await drawing.renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return saved.uri;
  } catch (cause) {
    throw new UserError(
      'That picture couldn’t be read. Try another, or check that the phone has free space.',
      {
        cause,
      },
    );
  } finally {
    drawing.release();
  }
}

export function createPhotoSource(files: Pick<FileStore, 'remove'>): PhotoSource {
  /** One at a time, as each is tens of megabytes once decoded. The picker's copies still hold their tags. */
  async function prepare({ assets }: ImagePickerResult): Promise<string[]> {
    const photos: string[] = [];
    try {
      for (const { uri } of assets ?? []) photos.push(await redraw(uri));
      return photos;
    } finally {
      await Promise.allSettled((assets ?? []).map(({ uri }) => files.remove(uri)));
    }
  }

  return {
    async pick(origin, limit = 1) {
      if (origin === 'gallery') {
        return prepare(
          await launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }),
        );
      }
      if (!(await requestCameraPermissionsAsync()).granted) throw new CameraRefused();
      return prepare(await launchCameraAsync());
    },
    async takePending() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? prepare(result) : [];
    },
  };
}
