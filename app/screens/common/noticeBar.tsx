import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { useKeyboardHeight } from '../../components/useKeyboardHeight';
import { CONTENT_WIDTH, RADIUS, SPACE } from '../../constants/layout';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';

/** Clear of the tab bar and of docked controls. */
const LIFT = 104;

/** Long enough to read it, and to reach its action. */
const durationOf = (message: string, hasAction: boolean): number =>
  Math.max(hasAction ? 7000 : 3000, message.length * 70);

export function NoticeBar(): ReactElement | null {
  const { notices } = useServices();
  const notice = useStore(notices.store, ({ current }) => current);
  const act = useAction(async () => {
    notices.dismiss();
    await notice?.action?.run();
  });
  const bottom = LIFT + useKeyboardHeight();
  if (!notice) return null;

  const { id, message, action } = notice;
  return (
    <Portal key={id}>
      <Snackbar
        visible
        duration={durationOf(message, Boolean(action))}
        onDismiss={notices.dismiss}
        wrapperStyle={[styles.place, { bottom }]}
        style={styles.bar}
      >
        <View style={layout.row}>
          <Text variant="secondary" tone="onNotice" role="alert" style={layout.fill}>
            {message}
          </Text>
          {action && (
            <Button
              kind="text"
              tone="onNotice"
              label={action.label}
              onPress={act.run}
              style={styles.action}
            />
          )}
        </View>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'center', maxWidth: CONTENT_WIDTH },
  bar: { marginHorizontal: SPACE.gutter, borderRadius: RADIUS.card },
  action: { marginVertical: -SPACE.md, marginRight: -SPACE.md },
});
