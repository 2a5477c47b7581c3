import { type ReactElement, useEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { TARGET } from '../constants/layout';

const DOUBLE_TAP_MS = 400;

const useLastTap = create<{ left: number; top: number } | null>(() => null);

/** A press from a keyboard has no place, and needs no shield. */
export function shieldTap(event?: GestureResponderEvent): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) useLastTap.setState({ left: pageX - TARGET / 2, top: pageY - TARGET / 2 }, true);
}

/**
 * Covers the spot of the last tap for a moment. The rest of a double tap would otherwise press whatever
 * the first brought under the finger, such as a dialog's Delete. It goes last in each window.
 */
export function TapShield(): ReactElement | null {
  const spot = useLastTap();
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useLastTap.setState(null, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return spot && <View style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  // On Android, gestures pass through a view that has no color at all.
  shield: { position: 'absolute', width: TARGET, height: TARGET, backgroundColor: '#80808001' },
});
