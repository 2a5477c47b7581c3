import type { ReactElement } from 'react';
import { Text as Span } from 'react-native';
import { snippetParts } from '../../core/search/snippet';
import { FONT } from '../constants/type';
import { themedSheet } from '../styles';
import { Text } from './text';

interface Props {
  /** With each match between `MATCH_START` and `MATCH_END`. */
  snippet: string;
  variant?: 'secondary' | 'body' | 'scripture';
  numberOfLines?: number;
}

/** A search result's text, its matched words marked by weight as well as color. */
export function SnippetText({ snippet, variant = 'secondary', numberOfLines }: Props): ReactElement {
  const styles = useSheet();
  const serif = variant === 'scripture';
  return (
    <Text variant={variant} tone={serif ? 'scripture' : 'hint'} numberOfLines={numberOfLines}>
      {snippetParts(snippet).map(({ text, matched }, position) =>
        matched ? (
          <Span key={position} testID="match" style={[styles.match, serif && styles.serif]}>
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useSheet = themedSheet((palette) => ({
  match: { fontFamily: FONT.sansStrong, color: palette.text, backgroundColor: palette.accentWash },
  serif: { fontFamily: FONT.serifStrong },
}));
