import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, RADIUS, SPACE, TARGET } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { IconButton } from './button';
import { Text } from './text';
import { useAndroidBack } from './useAndroidBack';

export interface SheetProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** Leaves the page behind it in view and in use. */
  withoutScrim?: boolean;
  children?: ReactNode;
}

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />
);

function OpenSheet({ title, onDismiss, withoutScrim, children }: SheetProps): ReactElement {
  const styles = useSheet();
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onDismiss);

  // The library's own container, handle and background each pose as a slider, hiding the rows from a screen reader.
  return (
    <BottomSheet
      enablePanDownToClose
      enableOverDrag={false}
      onClose={onDismiss}
      topInset={insets.top + TARGET}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={withoutScrim ? undefined : Backdrop}
      style={styles.sheet}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          aria-modal={!withoutScrim}
          style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <View style={styles.grip} />
          <View style={layout.row}>
            <Text variant="serifSubtitle" role="heading" numberOfLines={2} style={layout.fill}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onDismiss} style={styles.close} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** As tall as its content, scrolling past the screen's height. Typing belongs in a dialog, not here. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  ) : null;
}

const useSheet = themedSheet((palette) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.mark,
    backgroundColor: palette.line,
  },
  close: { marginRight: -SPACE.md },
}));
