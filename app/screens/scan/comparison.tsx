import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PassageRef } from '../../../core/scripture/passageRef';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { usePassageText } from '../../store/bible';
import { PassageQuote } from '../bible/passageQuote';

interface Props {
  /** Absent while the fields hold no valid reference. */
  passage?: PassageRef;
  recognized?: string;
}

const NARROWEST_SIDE = 136;
const FOLDED_LINES = 8;
/** Up to here a text is shown whole, with nothing to unfold. */
const SHORT_TEXT = 200;

function Side({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.side, { minWidth: NARROWEST_SIDE * fontScale }]}>
      <Text variant="smallLabel" tone="hint" role="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}

function MatchedSide({ passage, lines }: { passage: PassageRef; lines?: number }): ReactElement {
  const translation = usePassageText(passage).data?.translation;
  return (
    <Side title={translation ? `Bible (${translation})` : 'Bible'}>
      <PassageQuote passage={passage} numberOfLines={lines} />
    </Side>
  );
}

/** The passage from the offline Bible, beside what was read from the photo. */
export function Comparison({ passage, recognized = '' }: Props): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const isLong =
    recognized.length > SHORT_TEXT || (passage !== undefined && passage.verseEnd - passage.verseStart > 2);
  const lines = isLong && !unfolded ? FOLDED_LINES : undefined;
  return (
    <View>
      <View style={styles.sides}>
        {passage ? (
          <MatchedSide passage={passage} lines={lines} />
        ) : (
          <Side title="Bible">
            <Text variant="secondary" tone="hint">
              Enter a book, chapter and verse to see the passage.
            </Text>
          </Side>
        )}
        {recognized ? (
          <Side title="Recognized">
            <Text numberOfLines={lines}>{recognized.replaceAll('\n', ' ')}</Text>
          </Side>
        ) : null}
      </View>
      {isLong && (
        <Button
          kind="text"
          label={unfolded ? 'Show less' : 'Show all'}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  side: { flex: 1, padding: SPACE.md },
});
