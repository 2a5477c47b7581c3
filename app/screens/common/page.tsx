import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/button';
import { Text } from '../../components/text';
import { CONTENT_WIDTH, SPACE } from '../../constants/layout';
import { layout, themedSheet } from '../../styles';
import { RecordingBar } from '../record/recordingBar';
import { useRouter } from './routes';

interface Props {
  /** Null for a screen that draws its own header. */
  title: string | null;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** Controls docked at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does; it then brings its own gutter. */
  scroll?: boolean;
  children: ReactNode;
}

/** The frame of every screen: clear of the notch, the home bar and the keyboard, and showing a running recording. */
export function Page({ title, actions, footer, scroll = true, children }: Props): ReactElement {
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = isTab ? 0 : insets.bottom;

  // The keyboard covers the home bar, so the room kept for that is taken back while it is open.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={styles.page}>
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: homeBar }]}>
        <RecordingBar />
        {title !== null && (
          <View style={[styles.header, isTab && styles.tabHeader]}>
            {!isTab && <IconButton label="Back" icon="chevron-back" onPress={() => router.goBack()} />}
            <Text
              variant={isTab ? 'serifTitle' : 'subtitle'}
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </Text>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useSheet = themedSheet((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.sm,
  },
  title: { flex: 1, minWidth: 0 },
  tabHeader: { paddingLeft: SPACE.gutter },
  content: {
    flexGrow: 1,
    gap: SPACE.xl,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.section,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
  },
}));
