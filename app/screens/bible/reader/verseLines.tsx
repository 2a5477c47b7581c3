import { compact } from 'es-toolkit/array';
import { Fragment, type ReactElement } from 'react';
import { Text as Span, StyleSheet, View } from 'react-native';
import { typeset } from '../../../../core/scripture/typeset';
import { Icon, type IconName } from '../../../components/icon';
import { Text } from '../../../components/text';
import { READER_SIZES, type ReaderSize } from '../../../constants/reader';
import { FONT } from '../../../constants/type';
import { layout } from '../../../styles';
import type { ChapterRow } from './chapterRows';

export const MISSING_VERSE = 'Not printed here.';

const MISSING_LINES = typeset(MISSING_VERSE, { italics: [[0, MISSING_VERSE.length]] });

function Signs({ row }: { row: ChapterRow }): ReactElement[] {
  const signs = compact<IconName | false>([
    row.hasNote && 'document-text-outline',
    row.endsSavedPassage && 'bookmark-outline',
    row.sermons > 0 && 'mic-outline',
  ]);
  return signs.map((name) => (
    <Fragment key={name}>
      {'\u00A0'}
      <Icon name={name} size="meta" tone="accent" />
    </Fragment>
  ));
}

interface Props {
  row: ChapterRow;
  size: ReaderSize;
  underlined: boolean;
}

export function VerseLines({ row, size, underlined }: Props): ReactElement {
  const { fontSize, lineHeight } = READER_SIZES[size];
  const lines = row.verse ? typeset(row.verse.text, row.verse.layout) : MISSING_LINES;
  return (
    <View style={layout.fill}>
      {lines.map(({ kind, runs }, position) => (
        <Text
          key={position}
          variant="scripture"
          tone={row.verse ? 'scripture' : 'hint'}
          style={{ fontSize, lineHeight, marginLeft: kind === 'follow' ? fontSize : 0 }}
        >
          {runs.map(({ text, italic }, run) => (
            <Span key={run} style={[italic && styles.italic, underlined && styles.underlined]}>
              {text}
            </Span>
          ))}
          {position === lines.length - 1 && <Signs row={row} />}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  italic: { fontFamily: FONT.serifItalic },
  underlined: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
