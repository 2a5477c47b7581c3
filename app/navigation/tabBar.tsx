import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/icon';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { CONTENT_WIDTH, SPACE } from '../constants/layout';
import { RecordDisc } from '../screens/record/recordDisc';
import type { TabRoutes } from '../screens/common/routes';
import { themedSheet } from '../styles';

const ICONS = { Home: 'home', Bible: 'book', Saved: 'bookmark', Library: 'albums' } as const;
const DISC_SLOT = 72;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useSheet();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.column}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, position) => {
            const selected = state.index === position;
            const icon = ICONS[name as keyof TabRoutes];
            const tone = selected ? 'accent' : 'inactive';
            return (
              <Touchable
                key={key}
                role="tab"
                label={name}
                aria-selected={selected}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                  navigation.navigate(name);
                }}
                style={[styles.tab, position === state.routes.length / 2 && styles.afterDisc]}
              >
                <Icon name={selected ? icon : `${icon}-outline`} size="tab" tone={tone} />
                <Text variant="smallLabel" tone={tone} maxFontSizeMultiplier={1.2}>
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <View style={styles.disc}>
          <RecordDisc />
        </View>
      </View>
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
    backgroundColor: palette.page,
  },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, height: 76, justifyContent: 'center' },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  afterDisc: { marginLeft: DISC_SLOT },
  disc: { position: 'absolute', alignSelf: 'center' },
}));
