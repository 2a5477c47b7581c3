import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  tone: Tone;
  /** Undefined while it is not known. */
  value: number | undefined;
  label: string;
}

/** A big number under its icon. Several share a row equally. */
export function Figure({ icon, tone, value, label }: Props): ReactElement {
  const shown = value ?? '–';
  return (
    <View accessible role="group" aria-label={`${label}: ${shown}`} style={styles.figure}>
      <Icon name={icon} size="tile" tone={tone} />
      <Text variant="figure">{shown}</Text>
      <Text tone="hint" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1, alignSelf: 'flex-start', alignItems: 'center' } });
