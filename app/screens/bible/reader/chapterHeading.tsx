import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../../../core/plural';
import { type BookCode, citedName } from '../../../../core/scripture/books';
import { formatChapter, wholeChapter } from '../../../../core/scripture/passageRef';
import { sermonsTouching } from '../../../../core/scripture/sermonMentions';
import { Chip } from '../../../components/chips';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { SPACE } from '../../../constants/layout';
import type { SermonMention } from '../../../db/noteReferences';
import { SermonList } from './sermonList';

interface Props {
  book: BookCode;
  chapter: number;
  mentions: SermonMention[];
}

export function ChapterHeading({ book, chapter, mentions }: Props): ReactElement {
  const [listing, setListing] = useState(false);
  const title = formatChapter(book, chapter);
  const sermons = sermonsTouching(mentions, wholeChapter(book, chapter));
  return (
    <View style={styles.heading}>
      <View accessible role="heading" aria-label={title}>
        <Text variant="serifHeading" tone="scripture" centered>
          {citedName(book)}
        </Text>
        <Text variant="serifFigure" tone="scripture" centered>
          {chapter}
        </Text>
      </View>
      {sermons.length > 0 && (
        <Chip
          icon="mic-outline"
          label={`${plural(sermons.length, 'sermon')} on this chapter`}
          onPress={() => setListing(true)}
        />
      )}
      <Sheet visible={listing} title={`Sermons on ${title}`} onDismiss={() => setListing(false)}>
        <SermonList sermons={sermons} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', paddingTop: SPACE.lg } });
