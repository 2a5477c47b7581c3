import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_RESULTS, type CardProgress, type CardResult } from '../../../core/cards/card';
import { progressAfter } from '../../../core/cards/schedule';
import { whenDue } from '../../../core/cards/whenDue';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLocalTime } from '../../store/localTime';
import { useServices } from '../../store/services';
import { layout, themedSheet } from '../../styles';

interface Props {
  card: CardProgress;
  disabled: boolean;
  onAnswer: (result: CardResult) => void;
}

export function AnswerTiles({ card, disabled, onAnswer }: Props): ReactElement {
  const styles = useSheet();
  const { clock } = useServices();
  const dueIfGood = whenDue(progressAfter(card, 'good', clock.now()).dueAt, useLocalTime().today);
  const tiles = {
    again: { label: 'Again', icon: 'refresh', ink: 'text', outcome: 'Stays due' },
    good: { label: 'Good', icon: 'checkmark', ink: 'onAccent', outcome: `Due ${dueIfGood}` },
  } as const;

  return (
    <View style={styles.tiles}>
      {CARD_RESULTS.map((result) => {
        const { label, icon, ink, outcome } = tiles[result];
        return (
          <Touchable
            key={result}
            label={label}
            accessibilityHint={outcome}
            disabled={disabled}
            onPress={() => onAnswer(result)}
            style={[styles.tile, styles[result]]}
          >
            <View style={layout.row}>
              <Icon name={icon} tone={ink} />
              <Text variant="label" tone={ink}>
                {label}
              </Text>
            </View>
            <Text variant="meta" tone={ink} centered>
              {outcome}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  tiles: { flexDirection: 'row', gap: SPACE.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.feature,
    borderWidth: 1,
  },
  again: { borderColor: palette.outline },
  good: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
