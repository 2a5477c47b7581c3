import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  message: string;
  kind?: 'info' | 'problem';
  icon?: IconName;
  /** Buttons, shown under the message. */
  children?: ReactNode;
}

/** A standing notice. */
export function Banner({ message, kind = 'info', icon, children }: Props): ReactElement {
  const styles = useSheet();
  const problem = kind === 'problem';
  return (
    <View role={problem ? 'alert' : undefined} style={[styles.banner, problem && styles.problem]}>
      <View style={styles.line}>
        <Icon
          name={icon ?? (problem ? 'alert-circle-outline' : 'information-circle-outline')}
          tone={problem ? 'danger' : 'hint'}
        />
        <Text variant="secondary" tone={problem ? 'text' : 'hint'} style={layout.fill}>
          {message}
        </Text>
      </View>
      {children ? <View style={[layout.wrap, styles.actions]}>{children}</View> : null}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  banner: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: palette.card },
  problem: { backgroundColor: palette.accentWash },
  line: { flexDirection: 'row', gap: SPACE.sm },
  actions: { justifyContent: 'flex-end', rowGap: 0 },
}));
