import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { Button } from './button';
import { TapShield } from './tapShield';
import { Text } from './text';

interface DialogProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** Set while it holds typed text, so that only Cancel discards it, and not a stray tap or Back. */
  holdsInput?: boolean;
  actions: ReactNode;
  children?: ReactNode;
}

/** On the system's own modal, which keeps focus and a screen reader inside it. */
export function Dialog({
  visible,
  title,
  onDismiss,
  holdsInput,
  actions,
  children,
}: DialogProps): ReactElement | null {
  const styles = useSheet();
  const { top, bottom } = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState(0);
  const [shownHeight, setShownHeight] = useState(Infinity);
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={holdsInput ? () => Keyboard.dismiss() : onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {!holdsInput && (
          <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.dialog, { marginTop: top + SPACE.gutter, marginBottom: bottom + SPACE.gutter }]}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            <Text variant="title" role="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={[layout.wrap, styles.actions, contentHeight > shownHeight + 1 && styles.overMore]}>
            {actions}
          </View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

interface ConfirmProps extends Omit<DialogProps, 'actions'> {
  /** The consequence. */
  message?: string;
  /** A verb that says what will happen. */
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
}

export function ConfirmDialog(props: ConfirmProps): ReactElement {
  const { message, confirmLabel, onConfirm, destructive, busy, children, ...dialog } = props;
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button kind="text" tone="text" label="Cancel" onPress={dialog.onDismiss} />
          <Button
            label={confirmLabel}
            onPress={onConfirm}
            busy={busy}
            {...(destructive && { tone: 'danger', icon: 'trash-outline' })}
          />
        </>
      }
    >
      {message ? <Text tone="hint">{message}</Text> : null}
      {children}
    </Dialog>
  );
}

const useSheet = themedSheet((palette) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    borderRadius: RADIUS.feature,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  scroller: { outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: SPACE.sm },
  actions: {
    justifyContent: 'flex-end',
    padding: SPACE.lg,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  overMore: { borderTopColor: palette.line },
}));
