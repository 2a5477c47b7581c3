import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function Fact({ icon, title, detail, children }: Props): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size="action" tone="accent" />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="secondary" tone="hint">
          {detail}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.xs },
});
