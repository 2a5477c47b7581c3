import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRef, type PassageRef } from '../../../core/scripture/passageRef';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { SPACE } from '../../constants/layout';
import { usePassageText } from '../../store/bible';
import { layout } from '../../styles';
import { useRouter } from '../common/routes';
import { PassageQuote } from './passageQuote';

interface Props {
  passage: PassageRef;
  caption?: string;
  /** Further actions. */
  children?: ReactNode;
}

/** A reference with its text from the bundled Bible; opens the reader. */
export function PassageCard({ passage, caption, children }: Props): ReactElement {
  const router = useRouter();
  const quoted = usePassageText(passage).data;
  return (
    <Card>
      <Touchable
        label={`Read ${formatRef(passage)}`}
        accessibilityHint={[caption, quoted?.text].filter(Boolean).join('. ')}
        onPress={() => router.navigate('Reader', { passage })}
        style={styles.passage}
      >
        <View style={layout.wrap}>
          <Text variant="serifLabel" style={layout.lead}>
            {formatRef(passage)}
          </Text>
          <View style={layout.row}>
            <Text variant="meta" tone="hint">
              {quoted?.translation}
            </Text>
            <Icon name="chevron-forward" size="inline" tone="inactive" />
          </View>
        </View>
        {caption ? (
          <Text variant="meta" tone="hint">
            {caption}
          </Text>
        ) : null}
        <PassageQuote passage={passage} numberOfLines={6} />
      </Touchable>
      {children ? <View style={layout.wrap}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ passage: { gap: SPACE.xs } });
