import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAudioTime } from '../../../core/audioTime';
import { snippetParts } from '../../../core/search/snippet';
import { SnippetText } from '../../components/snippetText';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import type { Excerpt } from '../../db/noteSearch';
import { themedSheet } from '../../styles';

const PLACES: Record<Excerpt['place'], string> = {
  heading: 'Title and details',
  typed: 'Your notes',
  ai: 'AI notes',
  slides: 'Slide',
  cards: 'Flashcards',
  transcript: 'Transcript',
  slide: 'Slide',
  heard: 'Heard',
  scanned: 'Scanned',
};

const placeOf = ({ place, atSec }: Excerpt): string =>
  atSec === null ? PLACES[place] : `${PLACES[place]} at ${formatAudioTime(atSec)}`;

export function describeExcerpt(excerpt: Excerpt): string {
  const words = snippetParts(excerpt.snippet).map(({ text }) => text);
  return `${placeOf(excerpt)}: ${words.join('')}`;
}

export function NoteExcerpt({ excerpt }: { excerpt: Excerpt }): ReactElement {
  return (
    <View style={useSheet().excerpt}>
      <Text variant="smallLabel" tone={excerpt.atSec === null ? 'hint' : 'accent'}>
        {placeOf(excerpt)}
      </Text>
      <SnippetText snippet={excerpt.snippet} />
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  excerpt: {
    marginTop: SPACE.xs,
    // It lies below the menu button, so it takes back the room kept for that.
    marginRight: -SPACE.section,
    paddingTop: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
  },
}));
