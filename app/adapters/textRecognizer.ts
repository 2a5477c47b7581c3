import TextRecognition, { type TextElement } from '@react-native-ml-kit/text-recognition';
import { Image, Platform } from 'react-native';
import type { PlacedText } from '../../core/scripture/scan/readingOrder';
import type { TextRecognizer } from '../ports/textRecognizer';

/** Android may leave a frame out. Such a word is placed by its turn, so it keeps ML Kit's own order. */
function place({ text, frame }: TextElement, row: number, column: number): PlacedText {
  const { left, top, width, height } = frame ?? { left: column, top: row, width: 1, height: 1 };
  return { text, left, top, right: left + width, bottom: top + height };
}

export const createTextRecognizer = (): TextRecognizer => ({
  async recognize(url) {
    // On iOS, ML Kit crashes the app when given a missing or damaged picture, and each launch would try it again.
    if (Platform.OS === 'ios' && !(await Image.getSize(url)).width) throw new Error('This is not a picture.');
    const { blocks } = await TextRecognition.recognize(url);
    return blocks
      .flatMap(({ lines }) => lines)
      .map(({ elements }, row) => elements.map((word, column) => place(word, row, column)));
  },
});
