import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { Icon, type IconName } from './icon';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  /** Set on each item of a menu that picks one. */
  checked?: boolean;
}

/** Choosing an item closes the menu first. */
export function MenuSheet({
  items,
  ...sheet
}: Omit<SheetProps, 'children'> & { items: MenuItem[] }): ReactElement {
  const styles = useSheet();
  return (
    <Sheet {...sheet}>
      <View>
        {items.map(({ label, icon, onPress, destructive, checked }, position) => (
          <Touchable
            key={position}
            label={label}
            role={checked === undefined ? 'button' : 'radio'}
            aria-checked={checked}
            onPress={() => {
              sheet.onDismiss();
              onPress();
            }}
            style={styles.item}
          >
            <Icon name={icon} tone={destructive ? 'danger' : 'hint'} />
            <Text tone={destructive ? 'danger' : 'text'} style={layout.fill}>
              {label}
            </Text>
            {checked && <Icon name="checkmark" tone="accent" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useSheet = themedSheet((palette) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingVertical: SPACE.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
  },
}));
