import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../styles';
import { Text } from './text';

interface Props {
  title: string;
  /** A control at the end of the heading's line. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Text variant="subtitle" role="heading" style={layout.fill}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
