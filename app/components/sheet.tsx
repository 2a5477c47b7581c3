import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, RADIUS, SPACE, TARGET } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { IconButton } from './button';
import { useCoverPage } from './coveringSheets';
import { Text } from './text';
import { useAndroidBack } from './useAndroidBack';

export interface SheetProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** Leaves the page behind it in view and in use. */
  withoutScrim?: boolean;
  /** Told how much of the page it covers. */
  onHeight?: (height: number) => void;
  children?: ReactNode;
}

/** A page that stays in use must stay in reach, however large the text. */
const MOST_OF_PAGE_IN_USE = 0.55;

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />
);

function OpenSheet({ title, onDismiss, withoutScrim, onHeight, children }: SheetProps): ReactElement {
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const tallest = withoutScrim ? height * MOST_OF_PAGE_IN_USE : undefined;

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onDismiss);
  useCoverPage(!withoutScrim);

  // The library's own container, handle and background each pose as a slider, hiding the rows from a screen reader.
  return (
    <BottomSheet
      enablePanDownToClose
      enableOverDrag={false}
      onClose={onDismiss}
      topInset={insets.top + TARGET}
      maxDynamicContentSize={tallest}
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
          onAccessibilityEscape={onDismiss}
          onLayout={({ nativeEvent }) => onHeight?.(Math.min(nativeEvent.layout.height, tallest ?? height))}
          style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <View style={styles.grip} />
          <View style={layout.row}>
            <Text
              variant="serifSubtitle"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={layout.fill}
            >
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

/** A portal draws outside the screen, where it would have no stack to push on, and would stay over the next screen. */
function OverItsScreen(props: SheetProps): ReactElement | null {
  const navigation = use(NavigationContext);
  return useIsFocused() ? (
    <Portal>
      <NavigationContext value={navigation}>
        <OpenSheet {...props} />
      </NavigationContext>
    </Portal>
  ) : null;
}

/** As tall as its content, scrolling past the screen's height. Typing belongs in a dialog, not here. */
export const Sheet = (props: SheetProps): ReactElement | null =>
  props.visible ? <OverItsScreen {...props} /> : null;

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
