import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { ICON_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { themedSheet } from '../../styles';
import { usePalette } from '../../theme';

const TILE_WIDTH = 88;

export interface Capture {
  label: string;
  icon: IconName;
  run: () => unknown;
  busy?: boolean;
}

/** The ways to start a note. The first leads. */
export function CaptureActions({ actions }: { actions: Capture[] }): ReactElement {
  const styles = useSheet();
  const palette = usePalette();
  const flexBasis = TILE_WIDTH * Math.min(1.5, Math.max(1, useWindowDimensions().fontScale));
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, run, busy }, position) => {
        const leads = position === 0;
        return (
          <Touchable
            key={label}
            label={label}
            disabled={busy}
            onPress={() => run()}
            style={[styles.tile, { flexBasis }, leads && styles.leading]}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />
            ) : (
              <Icon name={icon} size="action" tone={leads ? 'onAccent' : 'accent'} />
            )}
            <Text variant="smallLabel" tone={leads ? 'onAccent' : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.feature,
    backgroundColor: palette.card,
  },
  leading: { backgroundColor: palette.accent },
  spinner: { height: ICON_SIZE.action },
}));
