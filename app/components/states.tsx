import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { messageFor } from '../../core/userError';
import { RADIUS, SPACE } from '../constants/layout';
import { themedSheet } from '../styles';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyProps): ReactElement {
  const styles = useSheet();
  return (
    <View style={styles.empty}>
      <Icon name={icon} size="empty" tone="outline" />
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      {hint ? (
        <Text tone="hint" centered>
          {hint}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This couldn’t be opened"
      hint={messageFor(error, 'Everything you saved is still on this phone.')}
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const PULSE = {
  animationName: { from: { opacity: 0.4 }, to: { opacity: 1 } },
  animationDuration: 1000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function LoadingState({ rows = 3 }: { rows?: number }): ReactElement {
  const styles = useSheet();
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.loading, !still && PULSE]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.placeholder} />
      ))}
    </Animated.View>
  );
}

const useSheet = themedSheet((palette) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.md,
    marginTop: SPACE.md,
    maxWidth: '100%',
  },
  loading: { gap: SPACE.md },
  placeholder: { height: 72, borderRadius: RADIUS.card, backgroundColor: palette.card },
}));
