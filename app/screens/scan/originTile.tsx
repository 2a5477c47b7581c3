import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedSheet } from '../../styles';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function OriginTile({ label, icon, onPress }: Props): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} style={useSheet().tile}>
      <Icon name={icon} size="tile" tone="accent" />
      <Text variant="label" centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useSheet = themedSheet((palette) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    minHeight: 164,
    padding: SPACE.sm,
    borderRadius: RADIUS.feature,
    backgroundColor: palette.card,
  },
}));
