import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../core/plural';
import { Text } from '../../components/text';
import { SPACE, TARGET } from '../../constants/layout';
import { layout } from '../../styles';

interface Props {
  title: string;
  count: number;
  /** A control at the end of the line. */
  children?: ReactNode;
}

export const ListHeading = ({ title, count, children }: Props): ReactElement => (
  <View style={[layout.wrap, styles.line]}>
    <Text variant="subtitle" role="heading">
      {title}
      {count > 0 && <Text tone="hint">{`  ${formatCount(count)}`}</Text>}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  line: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: TARGET,
    marginRight: -SPACE.md,
  },
});
