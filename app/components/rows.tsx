import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowContent {
  label: string;
  icon?: IconName;
  detail?: string;
}

const nameOf = ({ label, detail }: RowContent): string => (detail ? `${label}, ${detail}` : label);

function RowText({ label, icon, detail }: RowContent): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} tone="accent" />}
      <View style={layout.fill}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="secondary" tone="hint">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export function LinkRow({ onPress, ...content }: RowContent & { onPress: () => void }): ReactElement {
  return (
    <Touchable label={nameOf(content)} onPress={() => onPress()} style={useSheet().row}>
      <RowText {...content} />
      <Icon name="chevron-forward" size="inline" tone="inactive" />
    </Touchable>
  );
}

interface SwitchProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the one at its end is only drawn. */
export function SwitchRow({ value, onChange, ...content }: SwitchProps): ReactElement {
  const styles = useSheet();
  return (
    <Touchable
      label={nameOf(content)}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useSheet = themedSheet((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  track: { width: 48, padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: palette.page },
}));
