import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PassageRef } from '../../../core/scripture/passageRef';
import { Card } from '../../components/card';
import { FoldedText } from '../../components/foldedText';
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

function MatchedSide({ passage }: { passage: PassageRef }): ReactElement {
  const translation = usePassageText(passage).data?.translation;
  return (
    <Side title={translation ? `Bible (${translation})` : 'Bible'}>
      <PassageQuote passage={passage} />
    </Side>
  );
}

/** The passage from the offline Bible, beside what was read from the photo. */
export function Comparison({ passage, recognized = '' }: Props): ReactElement {
  return (
    <View style={styles.sides}>
      {passage ? (
        <MatchedSide passage={passage} />
      ) : (
        <Side title="Bible">
          <Text variant="secondary" tone="hint">
            Enter a book, chapter and verse to see the passage.
          </Text>
        </Side>
      )}
      {recognized ? (
        <Side title="Recognized">
          <FoldedText>{recognized.replaceAll('\n', ' ')}</FoldedText>
        </Side>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  side: { flex: 1, padding: SPACE.md },
});
