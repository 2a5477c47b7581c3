import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { themedSheet } from '../styles';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useSheet().card, style]} />;
}

const useSheet = themedSheet((palette) => ({
  card: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.feature, backgroundColor: palette.card },
}));
