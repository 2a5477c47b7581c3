import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { whenDue } from '../../../core/cards/whenDue';
import { plural } from '../../../core/plural';
import { IconButton } from '../../components/button';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import type { Flashcard } from '../../db/schema';
import { layout } from '../../styles';
import { useRouter } from '../common/routes';
import { CardSource } from './cardSource';

export function CardRow({ card, today }: { card: Flashcard; today: string }): ReactElement {
  const router = useRouter();
  const { id, front, back, reviewCount, dueAt } = card;
  return (
    <Card>
      <View style={layout.row}>
        <View style={styles.text}>
          <Text variant="serifLabel">{front}</Text>
          <Text tone="scripture" numberOfLines={4}>
            {back}
          </Text>
          <Text variant="meta" tone="hint">
            {reviewCount === 0 ? 'New' : `Due ${whenDue(dueAt, today)} · ${plural(reviewCount, 'review')}`}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          tone="hint"
          label={`Edit card: ${front}`}
          onPress={() => router.navigate('CardEditor', { cardId: id })}
          style={styles.edit}
        />
      </View>
      <CardSource card={card} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: SPACE.xs },
  edit: { alignSelf: 'flex-start', marginTop: -SPACE.md, marginRight: -SPACE.md },
});
