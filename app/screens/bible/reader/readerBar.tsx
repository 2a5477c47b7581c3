import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shortName } from '../../../../core/scripture/divisions';
import { formatChapter, type PassageRef } from '../../../../core/scripture/passageRef';
import { IconButton } from '../../../components/button';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { SPACE } from '../../../constants/layout';
import { layout } from '../../../styles';
import { useRouter } from '../../common/routes';
import { TranslationButton } from '../translationButton';
import { AppearanceSheet } from './appearanceSheet';
import { ChapterChooser } from './chapterChooser';

interface Props {
  passage: PassageRef;
  onGoTo: (passage: PassageRef) => void;
}

const MOST_TITLE_SCALE = 1.5;
/** Estimates, to tell when a book's full name would push the chapter's number out of sight. */
const WIDTHS = { letter: 9.5, otherControls: 215 };

export function ReaderBar({ passage, onGoTo }: Props): ReactElement {
  const router = useRouter();
  const [sheet, setSheet] = useState<'chapter' | 'appearance' | null>(null);
  const close = (): void => setSheet(null);
  const title = formatChapter(passage.book, passage.chapter);
  const { width, fontScale } = useWindowDimensions();
  const fits =
    title.length * WIDTHS.letter * Math.min(fontScale, MOST_TITLE_SCALE) <= width - WIDTHS.otherControls;
  return (
    <View style={styles.bar}>
      <IconButton label="Back" icon="chevron-back" onPress={() => router.goBack()} />
      <Touchable
        label={`${title}, choose a chapter`}
        onPress={() => setSheet('chapter')}
        style={[layout.row, styles.title]}
      >
        <Text
          variant="serifLabel"
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_TITLE_SCALE}
          style={layout.shrink}
        >
          {fits ? title : `${shortName(passage.book)} ${passage.chapter}`}
        </Text>
        <Icon name="chevron-down" size="meta" tone="hint" />
      </Touchable>
      <TranslationButton />
      <IconButton label="Text size and paper" icon="text-outline" onPress={() => setSheet('appearance')} />
      {sheet === 'chapter' && <ChapterChooser current={passage} onPick={onGoTo} onDismiss={close} />}
      <AppearanceSheet visible={sheet === 'appearance'} onDismiss={close} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingRight: SPACE.sm },
  title: { flex: 1, gap: SPACE.xs },
});
